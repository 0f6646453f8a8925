import { GrpcStatus } from 'firebase-admin/firestore';

import { isTaskAvailable, matchOffer } from '@/domain/matching';
import type { Task } from '@/domain/task';
import { addMilliseconds, DAY_MS } from '@/domain/time';

import {
  findDocument,
  getCollection,
  getRef,
  queryOffersByTask,
  readDocuments,
} from '../firestore';
import { hasErrorCode } from '../has-error-code';
import { announceTask } from '../push/announce-task';
import type { BackendServices } from '../services';

import { queryCandidateWorkers } from './candidate-queries';
import type { DocumentChange } from './document-change';
import { type Match, reconcileOffers } from './reconcile-offers';

// A failed event is retried for up to 24 hours.
const ANNOUNCEMENT_TTL_MS = 2 * DAY_MS;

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

/** Offers the task to exactly the eligible workers, and resolves to the matches. */
export function reconcileTaskOffers(taskId: string): Promise<Match[]> {
  return reconcileOffers(queryOffersByTask(taskId), () => findTaskMatches(taskId));
}

/** Resolves to false when an earlier delivery of the task's creation event made the claim. */
async function claimAnnouncement(taskId: string): Promise<boolean> {
  const expiresAt = addMilliseconds(new Date(), ANNOUNCEMENT_TTL_MS);
  try {
    await getRef('taskAnnouncements', taskId).create({ expiresAt });
    return true;
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}

export async function handleTaskWritten(
  { pushSender }: BackendServices,
  { id, before, after }: DocumentChange<Task>,
): Promise<void> {
  // Every other input of `matchOffer` is fixed when the task is posted.
  if ((before?.status === 'open') === (after?.status === 'open')) return;

  const matches = await reconcileTaskOffers(id);
  if (before === null && after !== null && (await claimAnnouncement(id))) {
    const workers = matches.map(({ worker }) => worker);
    await announceTask(pushSender, after, workers);
  }
}
