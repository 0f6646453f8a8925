import { createEmulatorTarget } from '@/dev/emulators/target';
import firebaseConfig from '@/firebase.test.json';

export const PROJECT_ID = 'demo-paaskaam-test';
export const TEST_EMULATORS = createEmulatorTarget(PROJECT_ID, firebaseConfig.emulators);
export const EMULATOR_HOST = TEST_EMULATORS.host;
export const PORTS = { ...TEST_EMULATORS.ports, fakeServer: 19700 };

export const AUTH_HOST = `${EMULATOR_HOST}:${PORTS.auth}`;
export const FIRESTORE_HOST = `${EMULATOR_HOST}:${PORTS.firestore}`;
export const FAKE_SERVER_URL = `http://${EMULATOR_HOST}:${PORTS.fakeServer}`;

export const EMULATOR_OPTIONS = {
  configPath: 'firebase.test.json',
  entryPoint: 'test/support/functions/index.ts',
  projectId: PROJECT_ID,
} as const;
