import {
  createActiveTask,
  createApprovedWorker,
  createReviewer,
  createTask,
  getPushMessages,
  getRefusalCode,
  readById,
  setUpBackend,
} from '@/test/support';

import { cancelTask } from './requests';

setUpBackend();

test("cancelTask records the reviewer and the reason, and removes the recipient's number", async () => {
  const reviewer = await createReviewer();
  const task = await createTask({ recipientPhone: '9876543210' });

  await reviewer.api.cancelTask({ taskId: task.id, reason: 'Shop moved' });

  expect(await readById('tasks', task.id)).toMatchObject({
    status: 'cancelled',
    recipientPhone: null,
    cancellation: { reviewerId: reviewer.id, reason: 'Shop moved', at: expect.any(Date) },
  });
});

test.each([0, 4])(
  'a cancellation after %i steps frees the worker and keeps assignedWorkerId',
  async (doneStepCount) => {
    const worker = await createApprovedWorker();
    const task = await createActiveTask(worker, { doneStepCount });

    await cancelTask(task);

    expect(await readById('tasks', task.id)).toMatchObject({
      status: 'cancelled',
      assignedWorkerId: worker.id,
    });
    expect(await readById('workers', worker.id)).toMatchObject({ activeTaskId: null });
  },
);

test('a cancellation is pushed to the assigned worker once', async () => {
  const worker = await createApprovedWorker({ pushToken: 'worker-token' });
  const task = await createActiveTask(worker);

  await cancelTask(task);
  await cancelTask(task);

  expect(await getPushMessages()).toMatchObject([
    { token: 'worker-token', data: { event: 'task_cancelled', subjectId: task.id } },
  ]);
});

test("a repeated cancellation leaves the worker's next task active", async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker);
  await cancelTask(task);
  const nextTask = await createActiveTask(worker);

  await cancelTask(task);

  expect(await readById('workers', worker.id)).toMatchObject({ activeTaskId: nextTask.id });
});

test.each(['submitted', 'completed', 'rejected', 'expired'] as const)(
  'cancelTask refuses a task that is %s',
  async (status) => {
    const task = await createTask({ status });

    const errorCode = await getRefusalCode(cancelTask(task));

    expect(errorCode).toBe('task_not_cancellable');
  },
);

test.each([
  ['a blank reason', 'field_required', { reason: ' ' }],
  ['a reason of 501 characters', 'text_too_long', { reason: 'a'.repeat(501) }],
  ['a task that does not exist', 'not_found', { reason: 'Shop moved', taskId: 'missing' }],
])('cancelTask refuses %s with %s', async (_description, expectedCode, fields) => {
  const reviewer = await createReviewer();
  const task = await createTask();

  const errorCode = await getRefusalCode(reviewer.api.cancelTask({ taskId: task.id, ...fields }));

  expect(errorCode).toBe(expectedCode);
});
