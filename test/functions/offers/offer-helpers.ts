import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import { getPointAtKm, readOffers, type TestUser, waitForTriggers } from '@/test/support';

/** Writes through the client SDK, as the app does. */
export function updateWorker(worker: TestUser, fields: object) {
  return updateDoc(doc(worker.firestore, 'workers', worker.id), fields);
}

export function buildLocationAtKm(distanceKm: number) {
  return { ...getPointAtKm(distanceKm), at: serverTimestamp() };
}

export function moveWorker(worker: TestUser, distanceKm: number) {
  return updateWorker(worker, { lastLocation: buildLocationAtKm(distanceKm) });
}

export async function readOfferedTaskIds(worker: TestUser) {
  return (await readOffers(worker)).map((offer) => offer.taskId);
}

export async function waitForOfferedTaskIds(worker: TestUser) {
  await waitForTriggers();
  return readOfferedTaskIds(worker);
}
