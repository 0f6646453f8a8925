import type { SkipReason, Task } from '@/domain/task';
import { createReviewer, type TestUser } from '@/test/support';

/** A time from a device whose clock is years behind the server's. */
export const DEVICE_TIME = '2020-03-01T04:30:00.000Z';

export function skipTask(worker: TestUser, task: Task, reason: SkipReason = 'other') {
  return worker.api.skipTask({ taskId: task.id, reason, at: DEVICE_TIME });
}

export function completeStep(
  worker: TestUser,
  task: Task,
  stepIndex: number,
  doneAt = DEVICE_TIME,
) {
  return worker.api.completeStep({ taskId: task.id, stepIndex, doneAt });
}

export async function cancelTask(task: Task) {
  const reviewer = await createReviewer();
  await reviewer.api.cancelTask({ taskId: task.id, reason: 'customer_cancelled' });
}
