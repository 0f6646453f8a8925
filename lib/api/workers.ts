import {
  doc,
  type FieldValue,
  type Firestore,
  getDocFromCache,
  getDocsFromServer,
  limit,
  query,
  serverTimestamp,
  type Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { AppError } from '@/domain/errors';
import { type Coordinates, roundCoordinates, suppressJitter } from '@/domain/geo';
import { SECOND_MS } from '@/domain/time';
import type { Worker } from '@/domain/worker';

import { getCollection, waitForWrite } from './firestore';
import { createDocumentListener, waitForData } from './listeners';

type LocationUpdate = Coordinates & { at: FieldValue };

/** The fields that the security rules let a worker write. */
export type WorkerUpdate = Partial<
  Pick<
    Worker,
    'name' | 'dob' | 'city' | 'skills' | 'vehicle' | 'language' | 'pushToken' | 'online'
  > & { lastLocation: LocationUpdate }
>;

const SYNC_TIMEOUT_MS = 15 * SECOND_MS;
const CLOCK_OFFSET_PRECISION_MS = 10 * SECOND_MS;

export function createLocationUpdate(position: Coordinates): LocationUpdate {
  return { ...roundCoordinates(position), at: serverTimestamp() };
}

export function updateWorker(
  firestore: Firestore,
  workerId: string,
  update: WorkerUpdate,
): Promise<void> {
  return waitForWrite(updateDoc(doc(firestore, 'workers', workerId), update));
}

/**
 * Waits for a connection, where `getDocFromServer` would reject. It shares the session's listener
 * on the worker, so it costs no read.
 */
export async function fetchIsOnline(firestore: Firestore, workerId: string): Promise<boolean> {
  const listener = createDocumentListener('workers', workerId);
  return (await waitForData(firestore, listener, SYNC_TIMEOUT_MS))?.online === true;
}

/** Stores `position`, and resolves to the server's time of that write minus the phone's time. */
export async function storeLocation(
  firestore: Firestore,
  { id, lastLocation }: Worker,
  position: Coordinates,
): Promise<number> {
  await updateWorker(firestore, id, {
    lastLocation: createLocationUpdate(suppressJitter(position, lastLocation)),
  });

  const snapshot = await getDocFromCache(doc(firestore, 'workers', id));
  const storedAt: Timestamp = snapshot.get('lastLocation.at', { serverTimestamps: 'previous' });
  // Rounding removes the network latency, so that a correct clock has no offset.
  return (
    Math.round((storedAt.toMillis() - Date.now()) / CLOCK_OFFSET_PRECISION_MS) *
    CLOCK_OFFSET_PRECISION_MS
  );
}

export async function fetchWorkerIdByPhone(firestore: Firestore, phone: string): Promise<string> {
  const workers = getCollection(firestore, 'workers');
  const [worker] = (await getDocsFromServer(query(workers, where('phone', '==', phone), limit(1))))
    .docs;
  if (!worker) throw new AppError('worker_not_found', 'no worker has the given phone');
  return worker.id;
}
