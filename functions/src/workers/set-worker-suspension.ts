import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { isVerified } from '@/domain/worker';

import { defineCallable } from '../callable';
import { getRef, readDocument, runTransaction } from '../firestore';
import { idSchema, shortTextSchema } from '../schemas';

export const setWorkerSuspension = defineCallable({
  name: 'setWorkerSuspension',
  roles: ['reviewer'],
  schema: z.object({ workerId: idSchema, isSuspended: z.boolean(), reason: shortTextSchema }),
  async handle({ workerId, isSuspended, reason }, { callerId, now }) {
    const workerRef = getRef('workers', workerId);
    const status = isSuspended ? 'suspended' : 'approved';

    await runTransaction(async (transaction) => {
      const worker = await readDocument(workerRef, transaction);
      if (worker.status === status) return;
      // Otherwise a reinstatement would approve a profile that nobody reviewed.
      if (!isVerified(worker)) {
        throw new AppError(
          'worker_not_approved',
          `worker ${workerId} has status "${worker.status}", expected "approved" or "suspended"`,
        );
      }

      const change = { isSuspended, reason, reviewerId: callerId, at: now };
      transaction.update(workerRef, {
        status,
        online: false,
        suspensionHistory: [...worker.suspensionHistory, change],
      });
    });
    return null;
  },
});
