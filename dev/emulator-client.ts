import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient } from '@/lib/firebase';
import type { FirebaseClient } from '@/lib/services';

import { BACKEND_PORTS, PROJECT_ID } from './environment';

export function createEmulatorClient(host: string, persistence: Persistence): FirebaseClient {
  const client = createFirebaseClient(
    { projectId: PROJECT_ID, apiKey: 'dev-api-key' },
    persistence,
  );
  connectAuthEmulator(client.auth, `http://${host}:${BACKEND_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, BACKEND_PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, BACKEND_PORTS.functions);
  return client;
}
