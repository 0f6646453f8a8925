import firebaseConfig from '@/firebase.dev.json';

import { createEmulatorTarget } from './emulators/target';

export const PROJECT_ID = 'demo-paaskaam';
export const DEV_EMULATORS = createEmulatorTarget(PROJECT_ID, firebaseConfig.emulators);
export const HOST = DEV_EMULATORS.host;
/** The address at which an Android emulator reaches `HOST`. */
export const ANDROID_EMULATOR_HOST = '10.0.2.2';

/** The emulators that the app connects to. */
export const BACKEND_PORTS = DEV_EMULATORS.ports;

/** The Metro port of each Expo project, by its directory under dev/. */
export const EXPO_PORTS = { phone: 8081, preview: 8082 };
export const FAKE_SERVER_PORT = 9700;

export const FAKE_SERVER_URL = `http://${HOST}:${FAKE_SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${EXPO_PORTS.preview}`;
