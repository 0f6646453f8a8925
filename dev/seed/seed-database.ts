import { addMilliseconds, DAY_MS } from '@/domain/time';

import {
  APPLICANT,
  APPLICANT_WITH_HINDI_NAME,
  APPLICANT_WITH_REUSED_ID,
  EXPERIENCED_WORKER,
  NEW_WORKER,
  OVERDUE_WORKER,
  REVIEWER,
  SECOND_REVIEWER,
} from './accounts';
import { postTask } from './actions';
import type { Actor } from './actor';
import { createApplicant, createApprovedWorker, createReviewer } from './create-accounts';
import { getRecentInstant, type OpenItems, seedHistory, seedOverdueTask } from './history';
import { OPEN_TASKS } from './tasks';

export interface QueueSeed extends OpenItems {
  secondReviewer: Actor;
  experiencedWorker: Actor;
  overdueTaskId: string;
}

const APPROVED_AT = addMilliseconds(new Date(), -8 * DAY_MS);

/** Seeds empty emulators with a reviewer, a worker and the open tasks. Resolves to the reviewer. */
export async function seedBaseData(): Promise<Actor> {
  const reviewer = await createReviewer(REVIEWER.phone);
  await createApprovedWorker(NEW_WORKER, reviewer, APPROVED_AT);
  for (const task of Object.values(OPEN_TASKS)) await postTask(reviewer, task);
  return reviewer;
}

/** Adds the other accounts and their history, which puts an item in every staff queue. */
export async function seedQueues(reviewer: Actor): Promise<QueueSeed> {
  const secondReviewer = await createReviewer(SECOND_REVIEWER.phone);

  const experiencedWorker = await createApprovedWorker(EXPERIENCED_WORKER, reviewer, APPROVED_AT);
  const openItems = await seedHistory({ reviewer, worker: experiencedWorker });

  const overdueWorker = await createApprovedWorker(OVERDUE_WORKER, reviewer, APPROVED_AT);
  const overdueTaskId = await seedOverdueTask({ reviewer, worker: overdueWorker });

  await createApplicant(APPLICANT, getRecentInstant(190));
  await createApplicant(APPLICANT_WITH_REUSED_ID, getRecentInstant(75));
  await createApplicant(APPLICANT_WITH_HINDI_NAME, getRecentInstant(12));
  return { ...openItems, secondReviewer, experiencedWorker, overdueTaskId };
}
