import { randomUUID } from 'node:crypto';

import type { RequestOf } from '@/domain/callables';
import type { Evidence, UnfinishedReason } from '@/domain/proof';
import type { Task } from '@/domain/task';

import { createJpeg } from './jpeg';
import { createTaskAwaitingProof, hashProofCode, type TaskOptions } from './task-factories';
import type { TestUser } from './user-factories';

type ProofFields = Partial<RequestOf<'submitProof'>>;

/** Uploads a new JPEG and resolves to its media key. */
export async function uploadPhoto(worker: TestUser) {
  const { key } = await worker.api.uploadMedia({ base64: createJpeg().toString('base64') });
  return key;
}

/** Returns a request with a new `requestId` and a position at the task point. */
export function buildProofRequest(
  task: Task,
  evidence: Evidence,
  fields: ProofFields = {},
): RequestOf<'submitProof'> {
  const { lat, lng } = task.drop ?? task.pickup;
  return {
    requestId: randomUUID(),
    taskId: task.id,
    evidence,
    position: { lat, lng, isMocked: false },
    capturedAt: new Date().toISOString(),
    ...fields,
  };
}

export function submitCode(worker: TestUser, task: Task, code: string, fields: ProofFields = {}) {
  const codeHash = hashProofCode(task.id, code);
  return worker.api.submitProof(buildProofRequest(task, { kind: 'code', codeHash }, fields));
}

export async function submitPhoto(
  worker: TestUser,
  task: Task,
  options: ProofFields & { unfinishedReason?: UnfinishedReason } = {},
) {
  const { unfinishedReason = null, ...fields } = options;
  const evidence = {
    kind: 'photo',
    photoKey: await uploadPhoto(worker),
    unfinishedReason,
  } as const;
  return worker.api.submitProof(buildProofRequest(task, evidence, fields));
}

/** Creates a task whose photo awaits review with the flag `no_location`. */
export async function createTaskInReview(worker: TestUser, options: TaskOptions = {}) {
  const task = await createTaskAwaitingProof(worker, options);
  await submitPhoto(worker, task, { position: null });
  return task;
}
