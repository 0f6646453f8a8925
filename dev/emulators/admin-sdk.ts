import { initializeApp } from 'firebase-admin/app';

import { clearRemoteMaps } from '../fakes/backend/remote-map';

import type { EmulatorTarget } from './target';

// The Firestore emulator returns status 500 once for each listener that closed during its setup.
const MAX_CLEAR_ATTEMPTS = 20;

export function connectAdminSdk({ projectId, host, ports }: EmulatorTarget): void {
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    GCLOUD_PROJECT: projectId,
    METADATA_SERVER_DETECTION: 'none',
  });
  initializeApp({ projectId });
}

async function deleteResource(url: string, attemptNumber = 1): Promise<void> {
  const response = await fetch(url, { method: 'DELETE' });
  const body = await response.text();
  if (response.ok) return;
  if (attemptNumber < MAX_CLEAR_ATTEMPTS) return deleteResource(url, attemptNumber + 1);
  throw new Error(`DELETE ${url} returned status ${response.status}: ${body}`);
}

/** Deletes every document, account, file, message and configured gateway failure. */
export async function clearBackend(
  { projectId, host, ports }: EmulatorTarget,
  fakeServerUrl: string,
): Promise<void> {
  const projectPath = `emulator/v1/projects/${projectId}`;
  await Promise.all([
    deleteResource(
      `http://${host}:${ports.firestore}/${projectPath}/databases/(default)/documents`,
    ),
    deleteResource(`http://${host}:${ports.auth}/${projectPath}/accounts`),
    clearRemoteMaps(fakeServerUrl),
  ]);
}
