import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { isTaskCancellable } from '@/domain/task';
import { closeTask } from '@/domain/task-transitions';

import { defineCallable } from '../callable';
import { getRef, readDocument, runTransaction } from '../firestore';
import { notifyWorker } from '../push/notify-worker';
import { idSchema, shortTextSchema } from '../schemas';

import { clearActiveTask, writeTask } from './task-documents';

export const cancelTask = defineCallable({
  name: 'cancelTask',
  roles: ['reviewer'],
  schema: z.object({ taskId: idSchema, reason: shortTextSchema }),
  async handle({ taskId, reason }, { callerId, services, now }) {
    const affectedWorkerId = await runTransaction(async (transaction) => {
      const task = await readDocument(getRef('tasks', taskId), transaction);
      if (task.status === 'cancelled') return null;
      if (!isTaskCancellable(task)) {
        throw new AppError(
          'task_not_cancellable',
          `task ${taskId} has status "${task.status}", expected an open or active task`,
        );
      }

      // `assignedWorkerId` is retained, so that the worker can read the reason.
      const cancellation = { reviewerId: callerId, at: now, reason };
      writeTask(transaction, { ...closeTask(task, 'cancelled', now), cancellation });
      if (task.assignedWorkerId !== null) clearActiveTask(transaction, task.assignedWorkerId);
      return task.assignedWorkerId;
    });

    if (affectedWorkerId !== null) {
      await notifyWorker(services.pushSender, affectedWorkerId, {
        event: 'task_cancelled',
        subjectId: taskId,
      });
    }
    return null;
  },
});
