import { randomUUID } from 'node:crypto';

import { addMilliseconds, DAY_MS, getIndiaDate, MINUTE_MS } from '@/domain/time';

import {
  openTicket,
  type Participants,
  performTask,
  postTask,
  requestWithdrawal,
  setOnline,
  settleWithdrawal,
} from './actions';
import { OVERDUE_TASK, PAST_TASKS, POINTS } from './tasks';

export const PAID_WITHDRAWAL_PAISE = 60_000;
export const OPEN_TICKET_MESSAGE =
  'Photo dukaan ke saamne se hi li thi, GPS galat jagah dikha raha tha. Please check kar lijiye.';

/** The documents that wait for a reviewer. */
export interface OpenItems {
  flaggedTaskId: string;
  openWithdrawalId: string;
}

/** Returns the instant of `clockTime` (HH:mm) in Asia/Kolkata, `dayCount` days ago. */
function getPastInstant(dayCount: number, clockTime: string): Date {
  const date = getIndiaDate(addMilliseconds(new Date(), -dayCount * DAY_MS));
  return new Date(`${date}T${clockTime}+05:30`);
}

export function getRecentInstant(minuteCount: number): Date {
  return addMilliseconds(new Date(), -minuteCount * MINUTE_MS);
}

async function seedPastDays(participants: Participants): Promise<void> {
  const { reviewer, worker } = participants;
  await performTask(participants, PAST_TASKS.documents, getPastInstant(6, '11:20'));
  await performTask(participants, PAST_TASKS.clothes, getPastInstant(4, '16:45'));

  const taskId = await performTask(
    participants,
    PAST_TASKS.passportQueue,
    getPastInstant(3, '12:10'),
  );
  const ticketId = await openTicket(worker, {
    taskId,
    message: 'The counter opened late, so I waited an extra hour.',
    createdAt: getPastInstant(3, '12:25'),
  });
  const repliedAt = getPastInstant(3, '14:05');
  await reviewer.call(
    'adjustBalance',
    {
      requestId: randomUUID(),
      taskId,
      workerId: worker.id,
      amountPaise: 8_000,
      reason: 'extra_waiting',
    },
    repliedAt,
  );
  await reviewer.call(
    'closeTicket',
    { ticketId, reply: 'Sorry about the wait. We have added ₹80 to your wallet.' },
    repliedAt,
  );

  const withdrawalId = await requestWithdrawal(
    worker,
    PAID_WITHDRAWAL_PAISE,
    getPastInstant(3, '19:30'),
  );
  await settleWithdrawal(
    reviewer,
    withdrawalId,
    { status: 'paid', providerPayoutId: '402817365920' },
    getPastInstant(2, '10:15'),
  );

  await performTask(participants, PAST_TASKS.books, getPastInstant(2, '15:35'));
  await performTask(participants, PAST_TASKS.documents, getPastInstant(1, '10:50'));
  await performTask(participants, PAST_TASKS.passportQueue, getPastInstant(1, '14:40'));
}

async function seedLastHours(participants: Participants): Promise<OpenItems> {
  const { worker } = participants;
  await performTask(participants, PAST_TASKS.clothes, getRecentInstant(70));
  const openWithdrawalId = await requestWithdrawal(worker, 50_000, getRecentInstant(60));
  const flaggedTaskId = await performTask(
    participants,
    PAST_TASKS.signboard,
    getRecentInstant(25),
    POINTS.lodhiRoad,
  );
  await openTicket(worker, {
    taskId: flaggedTaskId,
    message: OPEN_TICKET_MESSAGE,
    createdAt: getRecentInstant(20),
  });
  return { flaggedTaskId, openWithdrawalId };
}

/** Gives an approved worker a week of work, and leaves the worker offline. */
export async function seedHistory(participants: Participants): Promise<OpenItems> {
  await setOnline(participants.worker, true);
  await seedPastDays(participants);
  const openItems = await seedLastHours(participants);
  await setOnline(participants.worker, false);
  return openItems;
}

/** Resolves to the ID of a task whose item the worker picked up and did not deliver. */
export async function seedOverdueTask({ reviewer, worker }: Participants): Promise<string> {
  await setOnline(worker, true);
  const taskId = await postTask(reviewer, OVERDUE_TASK, getRecentInstant(110));
  await worker.call('acceptTask', { taskId }, getRecentInstant(105));
  const pickedUpAt = getRecentInstant(90);
  for (const stepIndex of [0, 1]) {
    await worker.call(
      'completeStep',
      { taskId, stepIndex, doneAt: pickedUpAt.toISOString() },
      pickedUpAt,
    );
  }
  await setOnline(worker, false);
  return taskId;
}
