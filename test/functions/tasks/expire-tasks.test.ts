import { expireTasks } from '@/functions/src/tasks/expire-tasks';
import {
  createActiveTask,
  createOnlineWorker,
  createTask,
  readById,
  readCollection,
  runScheduledJob,
  setUpBackend,
} from '@/test/support';
import { runBeforeNextWrite } from '@/test/support/interleavings';

import { skipTask } from './requests';

setUpBackend();

test("expireTasks expires each open task from expiresAt on, and removes the recipient's number", async () => {
  await createTask({ expiresInMinutes: 10 });
  const task = await createTask({ expiresInMinutes: 20, recipientPhone: '9876543210' });

  await runScheduledJob('expireTasks', task.expiresAt);

  expect(await readCollection('tasks')).toMatchObject([
    { status: 'expired', recipientPhone: null },
    { status: 'expired', recipientPhone: null },
  ]);
});

test('expireTasks leaves a task open 1 ms before expiresAt', async () => {
  const task = await createTask({ expiresAt: new Date('2099-01-01T10:00:00.000Z') });

  await runScheduledJob('expireTasks', new Date('2099-01-01T09:59:59.999Z'));

  expect(await readById('tasks', task.id)).toEqual(task);
});

test.each([0, 2])(
  'expireTasks leaves an accepted task with %i steps done unchanged',
  async (doneStepCount) => {
    const task = await createActiveTask(await createOnlineWorker(), { doneStepCount });

    await runScheduledJob('expireTasks', task.expiresAt);

    expect(await readById('tasks', task.id)).toEqual(task);
  },
);

test('expireTasks expires a task that was skipped after its expiry', async () => {
  const worker = await createOnlineWorker();
  const task = await createActiveTask(worker, { expiresInMinutes: -1 });
  await skipTask(worker, task);

  await runScheduledJob('expireTasks');

  expect(await readById('tasks', task.id)).toMatchObject({ status: 'expired' });
});

test('expireTasks does not expire a task that is accepted between its read and its write', async () => {
  const worker = await createOnlineWorker();
  const task = await createTask();
  runBeforeNextWrite(() => worker.api.acceptTask({ taskId: task.id }));

  await expireTasks(task.expiresAt);

  expect(await readById('tasks', task.id)).toMatchObject({
    status: 'accepted',
    assignedWorkerId: worker.id,
  });
});
