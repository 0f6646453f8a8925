import { z } from 'zod';

import { AppError } from '@/domain/errors';

import { defineCallable } from '../callable';
import { getRef, readBatch, runTransaction } from '../firestore';
import { notifyWorker } from '../push/notify-worker';
import { dateTimeSchema, idSchema, reviewDecisionSchema } from '../schemas';

export const reviewWorker = defineCallable({
  name: 'reviewWorker',
  roles: ['reviewer'],
  schema: z.object({ workerId: idSchema, submittedAt: dateTimeSchema }).and(reviewDecisionSchema),
  async handle(request, { callerId, services, now }) {
    const { workerId, submittedAt } = request;
    const workerRef = getRef('workers', workerId);
    const verificationRef = getRef('verifications', workerId);
    const status = request.decision === 'approve' ? 'approved' : 'rejected';
    const rejectReason = request.decision === 'reject' ? request.reason : null;

    const reviewedWorker = await runTransaction(async (transaction) => {
      const [worker, verification] = await readBatch(transaction, [workerRef, verificationRef]);
      // Another reviewer can reject, and the worker resubmit, while this reviewer's screen is open.
      if (verification.submittedAt.getTime() !== submittedAt.getTime()) {
        throw new AppError(
          'already_reviewed',
          `submittedAt is ${submittedAt.toISOString()}, expected ${verification.submittedAt.toISOString()}`,
        );
      }
      const isRepeat =
        worker.status === status &&
        worker.rejectReason === rejectReason &&
        verification.reviewedBy === callerId;
      if (isRepeat) return null;
      if (worker.status !== 'pending_review') {
        throw new AppError(
          'already_reviewed',
          `worker ${workerId} has status "${worker.status}", expected "pending_review"`,
        );
      }

      transaction.update(workerRef, { status, rejectReason });
      transaction.update(verificationRef, { reviewedBy: callerId, reviewedAt: now });
      return worker;
    });

    if (reviewedWorker) {
      await notifyWorker(services.pushSender, reviewedWorker, {
        event: `profile_${status}`,
        subjectId: workerId,
      });
    }
    return null;
  },
});
