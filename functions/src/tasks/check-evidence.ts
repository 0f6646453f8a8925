import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import type { DevicePosition } from '@/domain/geo';
import {
  type Evidence,
  getPhotoFlag,
  isUnfinishedReport,
  MAX_CODE_ATTEMPTS,
  type ProofFlag,
} from '@/domain/proof';
import type { Task } from '@/domain/task';
import { getCurrentStep } from '@/domain/task-steps';

import { getRef, readDocument } from '../firestore';
import { assertOwnUploads } from '../media/uploads';

export interface Submission {
  requestId: string;
  workerId: string;
  evidence: Evidence;
  position: DevicePosition | null;
  capturedAt: Date;
  receivedAt: Date;
}

/** A final result ends the worker's part of the task. Its `flag` is null when no review is needed. */
export type EvidenceResult =
  { isFinal: true; flag: ProofFlag | null } | { isFinal: false; remainingAttemptCount: number };

/** A proof needs every earlier step. A report that the task cannot be finished needs the first. */
export function assertStepsDone(task: Task, evidence: Evidence): void {
  const currentStep = getCurrentStep(task.steps);
  const isReady = isUnfinishedReport(evidence)
    ? currentStep?.index !== 0
    : currentStep?.kind === 'proof';
  if (!isReady) {
    throw new AppError(
      'step_out_of_order',
      `step ${currentStep?.index} of task ${task.id} is not done`,
    );
  }
}

async function checkCode(
  transaction: Transaction,
  task: Task,
  codeHash: string,
  requestId: string,
): Promise<EvidenceResult> {
  const secretRef = getRef('taskSecrets', task.id);
  const secret = await readDocument(secretRef, transaction);
  const isRepeat = secret.wrongRequestIds.includes(requestId);
  // A repeat is not compared again: a reused `requestId` would otherwise allow unlimited guesses.
  if (!isRepeat && codeHash === secret.proofCodeHash) return { isFinal: true, flag: null };

  const wrongRequestIds = isRepeat
    ? secret.wrongRequestIds
    : [...secret.wrongRequestIds, requestId];
  const remainingAttemptCount = MAX_CODE_ATTEMPTS - wrongRequestIds.length;
  // The app offers no further attempt on a cancelled task.
  if (remainingAttemptCount === 0 || task.status === 'cancelled') {
    return { isFinal: true, flag: 'wrong_code' };
  }

  transaction.update(secretRef, { wrongRequestIds });
  return { isFinal: false, remainingAttemptCount };
}

/** Writes to `transaction` only when the result is not final. */
export async function checkEvidence(
  transaction: Transaction,
  task: Task,
  { evidence, position, requestId, workerId }: Submission,
): Promise<EvidenceResult> {
  if (evidence.kind !== task.proofType && !isUnfinishedReport(evidence)) {
    throw new AppError(
      'invalid_request',
      `evidence.kind is "${evidence.kind}", expected "${task.proofType}"`,
    );
  }
  if (evidence.kind === 'code') return checkCode(transaction, task, evidence.codeHash, requestId);

  await assertOwnUploads(transaction, [evidence.photoKey], workerId);
  return { isFinal: true, flag: evidence.unfinishedReason ?? getPhotoFlag(task, position) };
}
