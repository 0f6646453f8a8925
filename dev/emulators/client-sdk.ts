import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient } from '@/lib/firebase';
import type { FirebaseClient } from '@/lib/services';

import type { EmulatorTarget } from './target';

export function createEmulatorClient(
  { projectId, host, ports }: EmulatorTarget,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const client = createFirebaseClient({ projectId, apiKey: 'emulator' }, persistence, appName);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
