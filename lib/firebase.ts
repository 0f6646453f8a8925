import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/callables';

import type { FirebaseClient } from './services';

/** Each client in one process needs its own `appName`, which is part of the stored session's key. */
export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
