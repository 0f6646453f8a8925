import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { isTaskActive, mayHoldGoods, SKIP_REASONS, type Task } from '@/domain/task';
import { reopenTask } from '@/domain/task-transitions';
import { isVerified } from '@/domain/worker';

import { defineCallable } from '../callable';
import { allowMissing, getOffersCollection, getRef, readBatch, runTransaction } from '../firestore';
import { dateTimeSchema, idSchema } from '../schemas';
import { openServerTicket } from '../support/server-tickets';

import { clearActiveTask, getSkipRef, writeTask } from './task-documents';

function releaseTask(transaction: Transaction, task: Task, workerId: string): void {
  writeTask(transaction, reopenTask(task));
  clearActiveTask(transaction, workerId);
  if (task.proofType === 'code') {
    transaction.update(getRef('taskSecrets', task.id), { wrongRequestIds: [] });
  }
}

/** A skip that was queued offline can arrive after staff cancelled the task. */
function isTaskUnfinished(task: Task): boolean {
  return isTaskActive(task) || task.status === 'cancelled';
}

export const skipTask = defineCallable({
  name: 'skipTask',
  roles: ['worker'],
  schema: z.object({ taskId: idSchema, reason: z.enum(SKIP_REASONS), at: dateTimeSchema }),
  async handle({ taskId, reason, at }, { callerId: workerId, now }) {
    const taskRef = getRef('tasks', taskId);
    const skipRef = getSkipRef(workerId, taskId);

    await runTransaction(async (transaction) => {
      const [task, worker, earlierSkip] = await readBatch(transaction, [
        taskRef,
        getRef('workers', workerId),
        allowMissing(skipRef),
      ]);
      if (earlierSkip) return;
      if (!isVerified(worker)) {
        throw new AppError(
          'worker_not_approved',
          `worker ${workerId} has status "${worker.status}"`,
        );
      }

      const wasAccepted = task.assignedWorkerId === workerId;
      transaction.create(skipRef, {
        workerId,
        taskId,
        reason,
        wasAccepted,
        at,
        receivedAt: now,
        taskExpiresAt: task.expiresAt,
      });
      transaction.delete(getOffersCollection(workerId).doc(taskId));
      if (wasAccepted && isTaskActive(task)) releaseTask(transaction, task, workerId);
      if (wasAccepted && isTaskUnfinished(task) && mayHoldGoods(task)) {
        openServerTicket(transaction, {
          topic: 'skip_after_action',
          workerId,
          taskId,
          createdAt: now,
        });
      }
      // A late skip of a task that another worker holds leaves that task unchanged.
      if (reason === 'unsafe' && (wasAccepted || task.assignedWorkerId === null)) {
        transaction.update(taskRef, { unsafeSkipCount: task.unsafeSkipCount + 1 });
      }
    });
    return null;
  },
});
