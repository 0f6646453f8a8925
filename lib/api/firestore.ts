import {
  collection,
  type CollectionReference,
  disableNetwork,
  type DocumentData,
  enableNetwork,
  type Firestore,
  type FirestoreDataConverter,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';

import { type ClientCollections, decodeDocument } from '@/domain/collections';
import { AppError } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';

const WRITE_TIMEOUT_MS = 15 * SECOND_MS;

export function createConverter<T>(): FirestoreDataConverter<T> {
  return {
    toFirestore: (document: unknown) => document as DocumentData,
    fromFirestore: (snapshot) => decodeDocument<T>(snapshot.data({ serverTimestamps: 'estimate' })),
  };
}

export function getCollection<Name extends keyof ClientCollections>(
  firestore: Firestore,
  name: Name,
): CollectionReference<ClientCollections[Name]> {
  return collection(firestore, name).withConverter(createConverter<ClientCollections[Name]>());
}

/** After a timeout, Firestore still sends `write` if the connection returns while the app runs. */
export function waitForWrite(write: Promise<void>): Promise<void> {
  return pTimeout(write, {
    milliseconds: WRITE_TIMEOUT_MS,
    message: new AppError(
      'network_unavailable',
      `write was not acknowledged in ${WRITE_TIMEOUT_MS} ms`,
    ),
  });
}

/** Ends the SDK's backoff of up to 90 s. By itself, it does that only on a browser's `online` event. */
export async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
