import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { getAdjustmentEntryId, getAdjustmentError } from '@/domain/wallet';

import { defineCallable } from '../callable';
import {
  allowMissing,
  getRef,
  queryByWorker,
  readBatch,
  readDocuments,
  runTransaction,
} from '../firestore';
import { idSchema, shortTextSchema } from '../schemas';
import { assertTaskAssigned, getSkipRef } from '../tasks/task-documents';

import { recordAdjustment } from './ledger';

export const adjustBalance = defineCallable({
  name: 'adjustBalance',
  roles: ['reviewer'],
  schema: z.object({
    requestId: idSchema,
    taskId: idSchema,
    workerId: idSchema,
    amountPaise: z.int(),
    reason: shortTextSchema,
  }),
  async handle({ requestId, taskId, workerId, amountPaise, reason }, { callerId, now }) {
    await runTransaction(async (transaction) => {
      const [wallet, worker, task, skip, earlierEntry] = await readBatch(transaction, [
        getRef('wallets', workerId),
        allowMissing(getRef('workers', workerId)),
        getRef('tasks', taskId),
        allowMissing(getSkipRef(workerId, taskId)),
        allowMissing(getRef('ledgerEntries', getAdjustmentEntryId(requestId))),
      ]);
      const isRepeat = earlierEntry?.workerId === workerId && earlierEntry.taskId === taskId;
      if (isRepeat) return;
      if (earlierEntry) {
        throw new AppError(
          'invalid_request',
          `requestId ${requestId} was used for another task or worker`,
        );
      }

      if (worker === null)
        throw new AppError('worker_not_found', `worker ${workerId} is deactivated`);
      // A worker who accepted the task and then left it can still be paid for the trip.
      if (!skip?.wasAccepted) assertTaskAssigned(task, workerId);
      const taskEntries = await readDocuments(
        queryByWorker('ledgerEntries', workerId).where('taskId', '==', taskId),
        transaction,
      );
      const errorCode = getAdjustmentError(taskEntries, amountPaise);
      if (errorCode)
        throw new AppError(errorCode, `amountPaise ${amountPaise} was refused with "${errorCode}"`);

      recordAdjustment(transaction, wallet, {
        requestId,
        task,
        amountPaise,
        reason,
        reviewerId: callerId,
        at: now,
      });
    });
    return null;
  },
});
