import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

import { AppError, type ErrorCode } from '@/domain/errors';
import { matchOffer } from '@/domain/matching';
import { assignTask } from '@/domain/task-transitions';
import { getWorkError, type Worker } from '@/domain/worker';

import { type CallerContext, defineCallable } from '../callable';
import { allowMissing, getRef, readBatch, readDocument, runTransaction } from '../firestore';
import { hasErrorCode } from '../has-error-code';
import { idSchema } from '../schemas';

import { getSkipRef, writeTask } from './task-documents';

function getAcceptError(worker: Worker): ErrorCode | null {
  if (worker.activeTaskId !== null) return 'active_task_exists';
  return getWorkError(worker) ?? (worker.online ? null : 'worker_offline');
}

function assignIfEligible(
  taskId: string,
  { callerId, now }: CallerContext,
): Promise<'accepted' | 'taken'> {
  const workerRef = getRef('workers', callerId);
  return runTransaction(async (transaction) => {
    const [task, worker, skip] = await readBatch(transaction, [
      allowMissing(getRef('tasks', taskId)),
      workerRef,
      allowMissing(getSkipRef(callerId, taskId)),
    ]);
    if (task?.assignedWorkerId === callerId) return 'accepted';

    const errorCode = getAcceptError(worker);
    if (errorCode) {
      throw new AppError(errorCode, `worker ${callerId} cannot accept a task: ${errorCode}`);
    }
    if (!task || !matchOffer({ worker, task, hasSkipped: skip !== null, now })) return 'taken';

    writeTask(transaction, assignTask(task, callerId, now));
    transaction.update(workerRef, { activeTaskId: taskId });
    return 'accepted';
  });
}

export const acceptTask = defineCallable({
  name: 'acceptTask',
  roles: ['worker'],
  schema: z.object({ taskId: idSchema }),
  async handle({ taskId }, context) {
    try {
      return { status: await assignIfEligible(taskId, context) };
    } catch (error) {
      if (!hasErrorCode(error, GrpcStatus.ABORTED)) throw error;
      // Under contention, a transaction can exhaust its retries while another one wins the task.
      const task = await readDocument(getRef('tasks', taskId));
      if (task.status === 'open') throw error;
      return { status: task.assignedWorkerId === context.callerId ? 'accepted' : 'taken' };
    }
  },
});
