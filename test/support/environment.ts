import firebaseConfig from '@/firebase.test.json';

const { auth, firestore, functions } = firebaseConfig.emulators;

export const PROJECT_ID = 'demo-paaskaam-test';
export const EMULATOR_HOST = firestore.host;
export const PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  fakeServer: 19700,
};

export const AUTH_HOST = `${EMULATOR_HOST}:${PORTS.auth}`;
export const FIRESTORE_HOST = `${EMULATOR_HOST}:${PORTS.firestore}`;
export const FAKE_SERVER_URL = `http://${EMULATOR_HOST}:${PORTS.fakeServer}`;

export const EMULATOR_OPTIONS = {
  configPath: 'firebase.test.json',
  entryPoint: 'test/support/functions/index.ts',
  projectId: PROJECT_ID,
} as const;
