import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { clearBackend, connectAdminSdk } from '@/dev/emulators/admin-sdk';

import { deleteClients } from './clients';
import { FAKE_SERVER_URL, TEST_EMULATORS } from './environment';
import { waitForTriggers } from './triggers';

export async function resetBackend() {
  // A trigger that is still running would write to the cleared database.
  await waitForTriggers();
  await clearBackend(TEST_EMULATORS, FAKE_SERVER_URL);
  // Clearing fires a delete event for each document.
  await waitForTriggers();
}

/** Connects the Admin SDK to the test emulators, and resets the backend before each test. */
export function setUpBackend() {
  connectAdminSdk(TEST_EMULATORS);

  beforeEach(resetBackend);
  afterEach(deleteClients);
  afterAll(async () => {
    await waitForTriggers();
    await getFirestore().terminate();
    await deleteApp(getApp());
  });
}
