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

export interface Seed extends OpenItems {
  reviewer: Actor;
  secondReviewer: Actor;
  experiencedWorker: Actor;
  overdueTaskId: string;
}

/** Expects empty Auth and Firestore emulators, and an Admin SDK app that is connected to them. */
export async function seedDatabase(): Promise<Seed> {
  const reviewer = await createReviewer(REVIEWER.phone);
  const secondReviewer = await createReviewer(SECOND_REVIEWER.phone);

  const approvedAt = addMilliseconds(new Date(), -8 * DAY_MS);
  await createApprovedWorker(NEW_WORKER, reviewer, approvedAt);
  const experiencedWorker = await createApprovedWorker(EXPERIENCED_WORKER, reviewer, approvedAt);
  const overdueWorker = await createApprovedWorker(OVERDUE_WORKER, reviewer, approvedAt);

  const [openItems, overdueTaskId] = await Promise.all([
    seedHistory({ reviewer, worker: experiencedWorker }),
    seedOverdueTask({ reviewer, worker: overdueWorker }),
    createApplicant(APPLICANT, getRecentInstant(190)),
    createApplicant(APPLICANT_WITH_REUSED_ID, getRecentInstant(75)),
    createApplicant(APPLICANT_WITH_HINDI_NAME, getRecentInstant(12)),
    ...Object.values(OPEN_TASKS).map((task) => postTask(reviewer, task)),
  ]);
  return { ...openItems, reviewer, secondReviewer, experiencedWorker, overdueTaskId };
}
