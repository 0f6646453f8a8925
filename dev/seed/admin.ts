import { initializeApp } from 'firebase-admin/app';

import { BACKEND_PORTS, FAKE_SERVER_URL, HOST, PROJECT_ID } from '../environment';
import { clearRemoteMaps } from '../fakes/backend/remote-map';

const AUTH_HOST = `${HOST}:${BACKEND_PORTS.auth}`;
const FIRESTORE_HOST = `${HOST}:${BACKEND_PORTS.firestore}`;

export function connectAdminSdk(): void {
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: AUTH_HOST,
    FIRESTORE_EMULATOR_HOST: FIRESTORE_HOST,
    METADATA_SERVER_DETECTION: 'none',
  });
  initializeApp({ projectId: PROJECT_ID });
}

async function clearEmulator(host: string, resource: string): Promise<void> {
  const url = `http://${host}/emulator/v1/projects/${PROJECT_ID}/${resource}`;
  const { ok, status } = await fetch(url, { method: 'DELETE' });
  if (!ok) throw new Error(`DELETE ${url} returned status ${status}`);
}

/** Deletes every document, account, file, message and configured gateway failure. */
export async function clearBackend(): Promise<void> {
  await Promise.all([
    clearEmulator(FIRESTORE_HOST, 'databases/(default)/documents'),
    clearEmulator(AUTH_HOST, 'accounts'),
    clearRemoteMaps(FAKE_SERVER_URL),
  ]);
}
