import { randomUUID } from 'node:crypto';

import type { Coordinates } from '@/domain/geo';
import { getTaskPoint } from '@/domain/task';
import { describeDraft } from '@/domain/task-draft';
import { addMilliseconds, MINUTE_MS } from '@/domain/time';
import type { Settlement } from '@/domain/withdrawal';
import { getCollection, getRef } from '@/functions/src/firestore';

import { renderShopfront } from '../photos/shopfront';

import type { Actor } from './actor';
import { SEED_CENTER } from './city';
import { uploadPhoto } from './create-accounts';
import type { SeedTask } from './tasks';

export interface Participants {
  reviewer: Actor;
  worker: Actor;
}

const PROOF_PHOTO = renderShopfront();

export async function setOnline(worker: Actor, online: boolean): Promise<void> {
  await getRef('workers', worker.id).update({
    online,
    lastLocation: { ...SEED_CENTER, at: new Date() },
  });
}

/** Resolves to the task's ID. */
export async function postTask(reviewer: Actor, task: SeedTask, now?: Date): Promise<string> {
  const { taskId } = await reviewer.call('postTask', { ...task, requestId: randomUUID() }, now);
  return taskId;
}

/** Takes a photo-proof task from posting to its proof at `submittedAt`. Resolves to its ID. */
export async function performTask(
  { reviewer, worker }: Participants,
  task: SeedTask,
  submittedAt: Date,
  capturePoint: Coordinates = getTaskPoint(describeDraft(task), 'drop'),
): Promise<string> {
  const { steps } = describeDraft(task);
  const durationMs = task.estMinutes * MINUTE_MS;
  const acceptedAt = addMilliseconds(submittedAt, -durationMs);
  const taskId = await postTask(reviewer, task, addMilliseconds(acceptedAt, -4 * MINUTE_MS));
  await worker.call('acceptTask', { taskId }, acceptedAt);

  for (const { index } of steps.slice(0, -1)) {
    const doneAt = addMilliseconds(acceptedAt, (durationMs * (index + 1)) / steps.length);
    await worker.call(
      'completeStep',
      { taskId, stepIndex: index, doneAt: doneAt.toISOString() },
      doneAt,
    );
  }

  const photoKey = await uploadPhoto(worker, PROOF_PHOTO, submittedAt);
  await worker.call(
    'submitProof',
    {
      requestId: randomUUID(),
      taskId,
      evidence: { kind: 'photo', photoKey, unfinishedReason: null },
      position: { lat: capturePoint.lat, lng: capturePoint.lng, isMocked: false },
      capturedAt: submittedAt.toISOString(),
    },
    submittedAt,
  );
  return taskId;
}

/** Resolves to the withdrawal's ID. */
export async function requestWithdrawal(
  worker: Actor,
  amountPaise: number,
  now: Date,
): Promise<string> {
  const { withdrawalId } = await worker.call(
    'requestWithdrawal',
    { requestId: randomUUID(), amountPaise },
    now,
  );
  return withdrawalId;
}

export async function settleWithdrawal(
  reviewer: Actor,
  withdrawalId: string,
  settlement: Settlement,
  now?: Date,
): Promise<void> {
  await reviewer.call('lockWithdrawal', { withdrawalId, checkedUnlockCount: 0 }, now);
  await reviewer.call('settleWithdrawal', { withdrawalId, settlement }, now);
}

/** Writes the document that the app writes. Resolves to the ticket's ID. */
export async function openTicket(
  worker: Actor,
  ticket: { taskId: string | null; message: string; createdAt: Date },
): Promise<string> {
  const ticketRef = getCollection('supportTickets').doc();
  await ticketRef.create({
    ...ticket,
    id: ticketRef.id,
    workerId: worker.id,
    topic: 'worker_message',
    status: 'open',
    reply: null,
  });
  return ticketRef.id;
}
