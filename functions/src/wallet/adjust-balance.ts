import { AppError } from '@/domain/errors';
import { getAdjustmentError } from '@/domain/wallet';
import { z } from 'zod';

import { defineCallable } from '../callable';
import {
  findDocument,
  getRef,
  queryByWorker,
  readDocument,
  readDocuments,
  runTransaction,
} from '../firestore';
import { idSchema, shortTextSchema } from '../schemas';
import { getAdjustmentEntryId, recordAdjustment } from './ledger';
import { assertTaskAssigned, getSkipRef } from '../tasks/task-documents';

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
      const [wallet, worker, task, skip, earlierEntry, taskEntries] = await Promise.all([
        readDocument(getRef('wallets', workerId), transaction),
        findDocument(getRef('workers', workerId), transaction),
        readDocument(getRef('tasks', taskId), transaction),
        findDocument(getSkipRef(workerId, taskId), transaction),
        findDocument(getRef('ledgerEntries', getAdjustmentEntryId(requestId)), transaction),
        readDocuments(
          queryByWorker('ledgerEntries', workerId).where('taskId', '==', taskId),
          transaction,
        ),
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
