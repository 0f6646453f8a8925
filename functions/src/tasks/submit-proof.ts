import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ProofResult } from '@/domain/callables';
import { isUnfinishedReport, type Proof, type ProofFlag, UNFINISHED_REASONS } from '@/domain/proof';
import type { Task } from '@/domain/task';
import { closeTask, markStepDone, submitTask } from '@/domain/task-transitions';

import { defineCallable } from '../callable';
import { allowMissing, getRef, readBatch, runTransaction } from '../firestore';
import { coordinatesSchema, dateTimeSchema, idSchema } from '../schemas';
import { openServerTicket } from '../support/server-tickets';
import { recordEarning } from '../wallet/ledger';

import { assertStepsDone, checkEvidence, type Submission } from './check-evidence';
import { assertTaskActive, assertTaskAssigned, clearActiveTask, writeTask } from './task-documents';

const schema = z.object({
  requestId: idSchema,
  taskId: idSchema,
  evidence: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('code'), codeHash: z.hash('sha256').toLowerCase() }),
    z.object({
      kind: z.literal('photo'),
      photoKey: idSchema,
      unfinishedReason: z.enum(UNFINISHED_REASONS).nullable(),
    }),
  ]),
  position: coordinatesSchema.extend({ isMocked: z.boolean() }).nullable(),
  capturedAt: dateTimeSchema,
});

function getProofResult(task: Task, flag: ProofFlag | null): ProofResult {
  if (task.status === 'cancelled') return { status: 'cancelled' };
  return { status: flag === null ? 'completed' : 'in_review' };
}

function createProof(task: Task, submission: Submission, flag: ProofFlag | null): Proof {
  const { workerId, evidence, position, capturedAt, receivedAt } = submission;
  return {
    taskId: task.id,
    workerId,
    photoKey: evidence.kind === 'photo' ? evidence.photoKey : null,
    codeEntered: evidence.kind === 'code',
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    capturedAt,
    receivedAt,
    flag,
    status: getProofResult(task, flag).status === 'completed' ? 'accepted' : 'pending',
    reason: null,
    reviewedBy: null,
    reviewedAt: null,
  };
}

function applySubmission(task: Task, submission: Submission, flag: ProofFlag | null): Task {
  const { evidence, capturedAt, receivedAt } = submission;
  const provenTask = isUnfinishedReport(evidence)
    ? task
    : markStepDone(task, task.steps.length - 1, { doneAt: capturedAt, receivedAt });
  const submittedTask = submitTask(provenTask, receivedAt);
  return flag === null ? closeTask(submittedTask, 'completed', receivedAt) : submittedTask;
}

async function storeProof(
  transaction: Transaction,
  taskId: string,
  submission: Submission,
): Promise<ProofResult> {
  const { workerId, evidence, receivedAt } = submission;
  const proofRef = getRef('proofs', taskId);
  const [task, earlierProof, wallet] = await readBatch(transaction, [
    getRef('tasks', taskId),
    allowMissing(proofRef),
    getRef('wallets', workerId),
  ]);
  assertTaskAssigned(task, workerId);
  if (earlierProof) return getProofResult(task, earlierProof.flag);
  if (task.status !== 'cancelled') {
    assertTaskActive(task);
    assertStepsDone(task, evidence);
  }

  const result = await checkEvidence(transaction, task, submission);
  if (!result.isFinal) {
    return { status: 'wrong_code', remainingAttemptCount: result.remainingAttemptCount };
  }

  transaction.create(proofRef, createProof(task, submission, result.flag));
  if (task.status === 'cancelled') {
    openServerTicket(transaction, {
      topic: 'proof_after_cancellation',
      workerId,
      taskId,
      createdAt: receivedAt,
    });
  } else {
    writeTask(transaction, applySubmission(task, submission, result.flag));
    clearActiveTask(transaction, workerId);
    const state = result.flag === null ? 'available' : 'pending';
    recordEarning(transaction, wallet, { task, state, at: receivedAt });
  }
  return getProofResult(task, result.flag);
}

export const submitProof = defineCallable({
  name: 'submitProof',
  roles: ['worker'],
  schema,
  handle({ taskId, ...request }, { callerId, now }) {
    const submission = { ...request, workerId: callerId, receivedAt: now };
    return runTransaction((transaction) => storeProof(transaction, taskId, submission));
  },
});
