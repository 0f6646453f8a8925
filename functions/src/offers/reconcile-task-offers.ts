import { isTaskAvailable, matchOffer } from '@/domain/matching';
import type { Task } from '@/domain/task';

import {
  findDocument,
  getCollection,
  getRef,
  queryOffersByTask,
  readDocuments,
} from '../firestore';
import { announceTask } from '../push/announce-task';
import type { BackendServices } from '../services';
import { queryCandidateWorkers } from './candidate-queries';
import type { DocumentChange } from './document-change';
import { type Match, reconcileOffers } from './reconcile-offers';

async function findTaskMatches(taskId: string): Promise<Match[]> {
  const now = new Date();
  const task = await findDocument(getRef('tasks', taskId));
  if (task === null || !isTaskAvailable(task, now)) return [];

  const [workers, skips] = await Promise.all([
    readDocuments(queryCandidateWorkers(task)),
    readDocuments(getCollection('skips').where('taskId', '==', taskId)),
  ]);
  const skippedWorkerIds = new Set(skips.map((skip) => skip.workerId));
  return workers.flatMap((worker) => {
    const offer = matchOffer({ worker, task, hasSkipped: skippedWorkerIds.has(worker.id), now });
    return offer ? [{ worker, offer }] : [];
  });
}

/** Offers the task to exactly the eligible workers, and resolves to the new matches. */
export function reconcileTaskOffers(taskId: string): Promise<Match[]> {
  return reconcileOffers(queryOffersByTask(taskId), () => findTaskMatches(taskId));
}

export async function handleTaskWritten(
  { pushSender }: BackendServices,
  { id, before, after }: DocumentChange<Task>,
): Promise<void> {
  // Every other input of `matchOffer` is fixed when the task is posted.
  if ((before?.status === 'open') === (after?.status === 'open')) return;

  const newMatches = await reconcileTaskOffers(id);
  if (before === null && after !== null) {
    const workers = newMatches.map(({ worker }) => worker);
    await announceTask(pushSender, after, workers);
  }
}
