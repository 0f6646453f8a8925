import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { hasDropPoint, isTaskActive, type Task } from '@/domain/task';
import { createOpenTask, type TaskDraft } from '@/domain/task-draft';
import { assignTask, closeTask, markStepDone, submitTask } from '@/domain/task-transitions';
import { getRef, readDocument, runTransaction } from '@/functions/src/firestore';
import { computeSha256 } from '@/functions/src/hashing';
import { recordEarning } from '@/functions/src/wallet/ledger';

import { getPointAtKm } from './locations';

/** The code of every code task that a factory creates. */
export const PROOF_CODE = '475939';

/** `distanceKm` is the pickup's distance north of `CENTER`. The drop is 1 km further north. */
type DraftOptions = Partial<TaskDraft> & { distanceKm?: number };
export type TaskOptions = DraftOptions & Partial<Task>;

export function hashProofCode(taskId: string, code: string) {
  return computeSha256(`${taskId}:${code}`);
}

export function buildTaskDraft({ distanceKm = 2, ...fields }: DraftOptions = {}): TaskDraft {
  const type = fields.type ?? 'delivery';
  const drop = { ...getPointAtKm(distanceKm + 1), label: 'Sadar Bazaar, Gate 2' };
  return {
    type,
    city: 'delhi_ncr',
    pickup: { ...getPointAtKm(distanceKm), label: 'Sharma Store, Paharganj' },
    drop: hasDropPoint(type) ? drop : null,
    customSteps: [],
    proofType: 'photo',
    payPaise: 15_000,
    estMinutes: 30,
    expiresInMinutes: 60,
    recipientPhone: null,
    ...fields,
  };
}

/** Returns an open task without storing it. */
export function buildTask(options: TaskOptions = {}): Task {
  const { distanceKm, customSteps, expiresInMinutes, ...taskFields } = options;
  const origin = { id: randomUUID(), createdBy: 'factory-reviewer', createdAt: new Date() };
  return { ...createOpenTask(buildTaskDraft(options), origin), ...taskFields };
}

async function storeTask(task: Task) {
  const batch = getFirestore().batch().create(getRef('tasks', task.id), task);
  if (task.proofType === 'code') {
    batch.create(getRef('taskSecrets', task.id), {
      proofCodeHash: hashProofCode(task.id, PROOF_CODE),
      wrongRequestIds: [],
      smsStatus: 'not_required',
    });
  }
  if (task.assignedWorkerId !== null && isTaskActive(task)) {
    batch.update(getRef('workers', task.assignedWorkerId), { activeTaskId: task.id });
  }
  await batch.commit();
  return task;
}

export function createTask(options: TaskOptions = {}) {
  return storeTask(buildTask(options));
}

function buildAssignedTask(workerId: string, options: TaskOptions, doneStepCount: number) {
  const now = new Date();
  const task = assignTask(buildTask(options), workerId, options.acceptedAt ?? now);
  return task.steps
    .slice(0, doneStepCount)
    .reduce(
      (result, { index }) => markStepDone(result, index, { doneAt: now, receivedAt: now }),
      task,
    );
}

/** Creates a task that `worker` holds, with the first `doneStepCount` steps done. */
export function createActiveTask(
  worker: { id: string },
  { doneStepCount = 0, ...options }: TaskOptions & { doneStepCount?: number } = {},
) {
  return storeTask(buildAssignedTask(worker.id, options, doneStepCount));
}

/** Creates a task that `worker` holds, with every step done except the proof. */
export function createTaskAwaitingProof(worker: { id: string }, options: TaskOptions = {}) {
  const doneStepCount = buildTask(options).steps.length - 1;
  return createActiveTask(worker, { ...options, doneStepCount });
}

/** Credits `worker` through the ledger, and resolves to the completed task that paid the amount. */
export async function addBalance(worker: { id: string }, payPaise: number, at = new Date()) {
  const finishedTask = buildAssignedTask(worker.id, { payPaise, acceptedAt: at }, Infinity);
  const task = closeTask(submitTask(finishedTask, at), 'completed', at);
  await runTransaction(async (transaction) => {
    const wallet = await readDocument(getRef('wallets', worker.id), transaction);
    transaction.create(getRef('tasks', task.id), task);
    recordEarning(transaction, wallet, { task, state: 'available', at });
  });
  return task;
}
