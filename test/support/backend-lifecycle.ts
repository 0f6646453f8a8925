import { deleteApp, getApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { clearRemoteMaps } from '@/dev/fakes/backend/remote-map';

import { deleteClients } from './clients';
import { AUTH_HOST, FAKE_SERVER_URL, FIRESTORE_HOST, PROJECT_ID } from './environment';
import { waitForTriggers } from './triggers';
import { waitUntil } from './wait-until';

async function clearEmulator(host: string, resource: string) {
  const url = `http://${host}/emulator/v1/projects/${PROJECT_ID}/${resource}`;
  // The Firestore emulator answers 500 once for each listener whose stream closed during its setup.
  await waitUntil(async () => {
    const response = await fetch(url, { method: 'DELETE' });
    await response.text();
    return response.ok;
  });
}

/** Deletes every document, account, file, message and configured failure. */
export async function resetBackend() {
  // A trigger that is still running would write to the cleared database.
  await waitForTriggers();
  await Promise.all([
    clearEmulator(FIRESTORE_HOST, 'databases/(default)/documents'),
    clearEmulator(AUTH_HOST, 'accounts'),
    clearRemoteMaps(FAKE_SERVER_URL),
  ]);
  // Clearing fires a delete event for each document.
  await waitForTriggers();
}

/** Connects the Admin SDK to the test emulators, and resets the backend before each test. */
export function setUpBackend() {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: FIRESTORE_HOST,
    FIREBASE_AUTH_EMULATOR_HOST: AUTH_HOST,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  });
  initializeApp({ projectId: PROJECT_ID });

  beforeEach(resetBackend);
  afterEach(deleteClients);
  afterAll(async () => {
    await waitForTriggers();
    await getFirestore().terminate();
    await deleteApp(getApp());
  });
}
