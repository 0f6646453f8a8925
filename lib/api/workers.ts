import {
  doc,
  type FieldValue,
  type Firestore,
  getDocsFromServer,
  limit,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';

import { AppError } from '@/domain/errors';
import { type Coordinates, roundCoordinates } from '@/domain/geo';
import { SECOND_MS } from '@/domain/time';
import type { Worker } from '@/domain/worker';

import { getCollection } from './firestore';

type LocationUpdate = Coordinates & { at: FieldValue };

/** The fields that the security rules let a worker write. */
export type WorkerUpdate = Partial<
  Pick<
    Worker,
    'name' | 'dob' | 'city' | 'skills' | 'vehicle' | 'language' | 'pushToken' | 'online'
  > & { lastLocation: LocationUpdate }
>;

const WRITE_TIMEOUT_MS = 15 * SECOND_MS;

export function createLocationUpdate(position: Coordinates): LocationUpdate {
  return { ...roundCoordinates(position), at: serverTimestamp() };
}

/** After a timeout, Firestore still sends the write if the connection returns while the app runs. */
export function updateWorker(
  firestore: Firestore,
  workerId: string,
  update: WorkerUpdate,
): Promise<void> {
  return pTimeout(updateDoc(doc(firestore, 'workers', workerId), update), {
    milliseconds: WRITE_TIMEOUT_MS,
    message: new AppError(
      'network_unavailable',
      `workers/${workerId} was not written in ${WRITE_TIMEOUT_MS} ms`,
    ),
  });
}

export async function fetchWorkerIdByPhone(firestore: Firestore, phone: string): Promise<string> {
  const workers = getCollection(firestore, 'workers');
  const [worker] = (await getDocsFromServer(query(workers, where('phone', '==', phone), limit(1))))
    .docs;
  if (!worker) throw new AppError('worker_not_found', 'no worker has the given phone');
  return worker.id;
}
