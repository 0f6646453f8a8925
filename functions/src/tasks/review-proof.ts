import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { closeTask } from '@/domain/task-transitions';

import { defineCallable } from '../callable';
import { getRef, readBatch, readDocument, runTransaction } from '../firestore';
import { notifyWorker } from '../push/notify-worker';
import { idSchema, reviewDecisionSchema } from '../schemas';
import { releasePendingEarning, removePendingEarning } from '../wallet/ledger';

import { writeTask } from './task-documents';

export const reviewProof = defineCallable({
  name: 'reviewProof',
  roles: ['reviewer'],
  schema: z.object({ taskId: idSchema }).and(reviewDecisionSchema),
  async handle(request, { callerId, services, now }) {
    const { taskId } = request;
    const proofRef = getRef('proofs', taskId);
    const status = request.decision === 'approve' ? 'accepted' : 'rejected';
    const reason = request.decision === 'reject' ? request.reason : null;

    const review = await runTransaction(async (transaction) => {
      const [task, proof] = await readBatch(transaction, [getRef('tasks', taskId), proofRef]);
      const isRepeat = proof.status === status && proof.reviewedBy === callerId;
      if (isRepeat) return null;
      if (task.status !== 'submitted') {
        throw new AppError(
          'already_reviewed',
          `task ${taskId} has status "${task.status}", expected "submitted"`,
        );
      }

      const wallet = await readDocument(getRef('wallets', proof.workerId), transaction);
      transaction.update(proofRef, { status, reason, reviewedBy: callerId, reviewedAt: now });
      if (status === 'accepted') {
        writeTask(transaction, closeTask(task, 'completed', now));
        releasePendingEarning(transaction, wallet, task, now);
      } else {
        writeTask(transaction, { ...closeTask(task, 'rejected', now), rejectReason: reason });
        removePendingEarning(transaction, wallet, task);
      }
      return { workerId: proof.workerId, amountPaise: task.payPaise };
    });

    if (review) {
      await notifyWorker(services.pushSender, review.workerId, {
        event: `proof_${status}`,
        subjectId: taskId,
        amountPaise: review.amountPaise,
      });
    }
    return null;
  },
});
