import { getWorkerMatchKey, isWorkerAvailable, matchOffer } from '@/domain/matching';
import type { Worker } from '@/domain/worker';

import {
  findDocument,
  getOffersCollection,
  getRef,
  queryByWorker,
  readDocuments,
} from '../firestore';

import { queryCandidateTasks } from './candidate-queries';
import type { DocumentChange } from './document-change';
import { type Match, reconcileOffers } from './reconcile-offers';

async function findWorkerMatches(workerId: string): Promise<Match[]> {
  const now = new Date();
  const worker = await findDocument(getRef('workers', workerId));
  if (worker === null || !isWorkerAvailable(worker) || worker.skills.length === 0) return [];

  const [tasks, skips] = await Promise.all([
    readDocuments(queryCandidateTasks(worker)),
    readDocuments(queryByWorker('skips', workerId).where('taskExpiresAt', '>', now)),
  ]);
  const skippedTaskIds = new Set(skips.map((skip) => skip.taskId));
  return tasks.flatMap((task) => {
    const offer = matchOffer({ worker, task, hasSkipped: skippedTaskIds.has(task.id), now });
    return offer ? [{ worker, offer }] : [];
  });
}

/** Offers exactly the eligible tasks to the worker. */
export async function reconcileWorkerOffers(workerId: string): Promise<void> {
  await reconcileOffers(getOffersCollection(workerId), () => findWorkerMatches(workerId));
}

export async function handleWorkerWritten({
  id,
  before,
  after,
}: DocumentChange<Worker>): Promise<void> {
  if (before && after && getWorkerMatchKey(before) === getWorkerMatchKey(after)) return;
  await reconcileWorkerOffers(id);
}
