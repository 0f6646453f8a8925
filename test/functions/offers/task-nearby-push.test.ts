import { getRef } from '@/functions/src/firestore';
import { handleTaskWritten } from '@/functions/src/offers/reconcile-task-offers';
import { reconcileWorkerOffers } from '@/functions/src/offers/reconcile-worker-offers';
import { getTaskPushLimit } from '@/functions/src/push/announce-task';
import {
  backendServices,
  createActiveTask,
  createOnlineWorker,
  createTask,
  getPushMessages,
  pauseTriggers,
  setGatewayFailure,
  setUpBackend,
  waitForTriggers,
} from '@/test/support';
import { runBeforeNextWrite } from '@/test/support/interleavings';

import { cancelTask, skipTask } from '../tasks/requests';

import { moveWorker, waitForOfferedTaskIds } from './offer-helpers';

setUpBackend();

async function createSubscribedWorker(fields = {}) {
  const worker = await createOnlineWorker({ pushToken: 'worker-token', ...fields });
  await waitForTriggers();
  return worker;
}

function setLastPushAge(worker, ageMs) {
  const eventTimes = [new Date(Date.now() - ageMs)];
  return getRef('rateLimits', getTaskPushLimit(worker.id).id).update({ eventTimes });
}

function deliverCreationEvent(task) {
  return handleTaskWritten(backendServices, { id: task.id, before: null, after: task });
}

async function waitForPushedTaskIds() {
  await waitForTriggers();
  return (await getPushMessages('task_nearby')).map(({ data }) => data.subjectId);
}

test.each([
  ['en', 'New task near you: ₹150'],
  ['hi', 'आस-पास नया काम: ₹150'],
  ['hinglish', 'Aas-paas naya task: ₹150'],
])('a new task is pushed with its pay in the language %s', async (language, title) => {
  await createSubscribedWorker({ language });

  await createTask({ id: 'task-1' });

  await waitForTriggers();
  expect(await getPushMessages()).toMatchObject([
    { token: 'worker-token', title, data: { event: 'task_nearby', subjectId: 'task-1' } },
  ]);
});

test('a new task is pushed to exactly the eligible workers who have a token', async () => {
  await createSubscribedWorker({ pushToken: 'first-token' });
  await createSubscribedWorker({ pushToken: 'second-token' });
  await createSubscribedWorker({ pushToken: 'offline-token', online: false });
  await createSubscribedWorker({ pushToken: null });

  await createTask();

  await waitForTriggers();
  const tokens = (await getPushMessages()).map(({ token }) => token);
  expect(tokens.sort()).toEqual(['first-token', 'second-token']);
});

test.each([
  [30_000, ['task-1']],
  [60_000, ['task-1', 'task-2']],
])(
  'with a second task %i ms after a push, the pushed tasks are %j',
  async (ageMs, expectedTaskIds) => {
    const worker = await createSubscribedWorker();
    await createTask({ id: 'task-1' });
    await waitForTriggers();
    await setLastPushAge(worker, ageMs);

    await createTask({ id: 'task-2' });

    expect(await waitForPushedTaskIds()).toEqual(expectedTaskIds);
    expect(await waitForOfferedTaskIds(worker)).toEqual(['task-1', 'task-2']);
  },
);

test('a duplicate creation event after the minute has passed sends no further push', async () => {
  const worker = await createSubscribedWorker();
  const task = await createTask({ id: 'task-1' });
  await waitForTriggers();
  await setLastPushAge(worker, 120_000);

  await deliverCreationEvent(task);

  expect(await waitForPushedTaskIds()).toEqual(['task-1']);
});

test('a duplicate creation event during fan-out sends no further push', async () => {
  await createSubscribedWorker();
  await pauseTriggers();
  const task = await createTask({ id: 'task-1' });
  runBeforeNextWrite(() => deliverCreationEvent(task));

  await deliverCreationEvent(task);

  expect(await waitForPushedTaskIds()).toEqual(['task-1']);
});

test('a duplicate creation event sends no push to a worker who has since moved into range', async () => {
  const worker = await createSubscribedWorker();
  const task = await createTask({ distanceKm: 6 });
  await pauseTriggers();
  await moveWorker(worker, 2);

  await deliverCreationEvent(task);

  expect(await waitForPushedTaskIds()).toEqual([]);
});

test("a new task is pushed when the worker's reconciler wrote the offer first", async () => {
  const worker = await createSubscribedWorker();
  await pauseTriggers();
  await createTask({ id: 'task-1' });

  await reconcileWorkerOffers(worker.id);

  expect(await waitForPushedTaskIds()).toEqual(['task-1']);
});

test('moving into range creates the offer and sends no push', async () => {
  const worker = await createSubscribedWorker();
  await createTask({ id: 'task-1', distanceKm: 6 });
  await waitForTriggers();

  await moveWorker(worker, 2);

  expect(await waitForOfferedTaskIds(worker)).toEqual(['task-1']);
  expect(await waitForPushedTaskIds()).toEqual([]);
});

test('a task that reopens after a skip sends no push', async () => {
  const assignedWorker = await createOnlineWorker();
  const task = await createActiveTask(assignedWorker);
  await createSubscribedWorker();

  await skipTask(assignedWorker, task);

  expect(await waitForPushedTaskIds()).toEqual([]);
});

test('a task that is cancelled before its creation event sends no push', async () => {
  await createSubscribedWorker();
  await pauseTriggers();

  await cancelTask(await createTask());

  expect(await waitForPushedTaskIds()).toEqual([]);
});

test('a task is offered when its push fails', async () => {
  const worker = await createSubscribedWorker();
  await setGatewayFailure('push.send');

  await createTask({ id: 'task-1' });

  expect(await waitForOfferedTaskIds(worker)).toEqual(['task-1']);
});
