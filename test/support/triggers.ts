/**
 * The Firestore emulator delivers events one at a time, in commit order. When the trigger of a
 * barrier document runs, every earlier trigger has finished, and no later one has started.
 */

import { getFirestore } from 'firebase-admin/firestore';

import { waitUntil } from './wait-until';

export const BARRIER_COLLECTION = 'triggerBarriers';
const PAUSE_BARRIER_ID = 'pause';
const MAX_PAUSE_MS = 55_000;

function getBarriers() {
  return getFirestore().collection(BARRIER_COLLECTION);
}

async function isBarrierDeleted(barrierId: string) {
  return !(await getBarriers().doc(barrierId).get()).exists;
}

/** Runs in the Functions emulator. */
export async function handleBarrierCreated(barrierId: string) {
  if (barrierId === PAUSE_BARRIER_ID) {
    await waitUntil(() => isBarrierDeleted(barrierId), MAX_PAUSE_MS);
  } else {
    await getBarriers().doc(barrierId).delete();
  }
}

/** Resolves when the triggers of all earlier writes have finished. Ends a pause. */
export async function waitForTriggers() {
  const barrierRef = getBarriers().doc();
  await getFirestore()
    .batch()
    .delete(getBarriers().doc(PAUSE_BARRIER_ID))
    .create(barrierRef, {})
    .commit();
  await waitUntil(() => isBarrierDeleted(barrierRef.id));
}

/** Waits for the pending triggers, then queues all later ones until `waitForTriggers`. */
export async function pauseTriggers() {
  await waitForTriggers();
  await getBarriers().doc(PAUSE_BARRIER_ID).create({});
}
