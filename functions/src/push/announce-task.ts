import type { Task } from '@/domain/task';
import { MINUTE_MS } from '@/domain/time';
import type { Worker } from '@/domain/worker';

import { runTransaction } from '../firestore';
import { type RateLimit, readRateLimit } from '../rate-limit';
import type { PushSender } from '../services';

import { notifyWorker } from './notify-worker';

export function getTaskPushLimit(workerId: string): RateLimit {
  return { id: `task_push_${workerId}`, maxCount: 1, windowMs: MINUTE_MS };
}

function consumePushQuota(workerId: string): Promise<boolean> {
  return runTransaction(async (transaction) => {
    const limit = await readRateLimit(transaction, getTaskPushLimit(workerId), new Date());
    if (limit.isExhausted) return false;
    limit.recordEvent();
    return true;
  });
}

/** Pushes a newly posted `task` to each of `workers` who had no such push in the last minute. */
export async function announceTask(
  pushSender: PushSender,
  task: Task,
  workers: Worker[],
): Promise<void> {
  await Promise.all(
    workers.map(async (worker) => {
      if (worker.pushToken === null || !(await consumePushQuota(worker.id))) return;
      await notifyWorker(pushSender, worker, {
        event: 'task_nearby',
        subjectId: task.id,
        amountPaise: task.payPaise,
      });
    }),
  );
}
