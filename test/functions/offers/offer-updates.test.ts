import {
  createOnlineWorker,
  createTask,
  createTaskAwaitingProof,
  readOffers,
  runScheduledJob,
  setUpBackend,
  submitPhoto,
  waitForTriggers,
} from '@/test/support';

import { cancelTask, skipTask } from '../tasks/requests';

import {
  buildLocationAtKm,
  moveWorker,
  updateWorker,
  waitForOfferedTaskIds,
} from './offer-helpers';

setUpBackend();

async function createOffer() {
  const worker = await createOnlineWorker();
  const task = await createTask({ id: 'task-1', distanceKm: 2 });
  expect(await waitForOfferedTaskIds(worker)).toEqual(['task-1']);
  return { worker, task };
}

test.each([
  ['goes offline', { online: false }],
  ['moves out of range', { lastLocation: buildLocationAtKm(-3.1) }],
  ['removes the skill', { skills: ['queue'] }],
  ['changes city', { city: 'mumbai' }],
])('the offer is deleted when the worker %s', async (_description, fields) => {
  const { worker } = await createOffer();

  await updateWorker(worker, fields);

  expect(await waitForOfferedTaskIds(worker)).toEqual([]);
});

test.each<[string, object, object]>([
  ['goes online', { online: false }, { online: true, lastLocation: buildLocationAtKm(0) }],
  [
    'moves into range',
    { lastLocation: { lat: 28.5, lng: 77.2, at: new Date() } },
    { lastLocation: buildLocationAtKm(0) },
  ],
  ['adds the skill', { skills: ['queue'] }, { skills: ['queue', 'delivery'] }],
])('the offer is created when the worker %s', async (_description, initialFields, fields) => {
  const worker = await createOnlineWorker(initialFields);
  await createTask({ id: 'task-1' });
  await waitForTriggers();

  await updateWorker(worker, fields);

  expect(await waitForOfferedTaskIds(worker)).toEqual(['task-1']);
});

test('distanceKm follows the worker', async () => {
  const { worker } = await createOffer();

  await moveWorker(worker, 1.5);

  await waitForTriggers();
  expect(await readOffers(worker)).toMatchObject([{ distanceKm: expect.closeTo(0.5) }]);
});

test.each([
  ['cancelled', cancelTask],
  ['expired', (task) => runScheduledJob('expireTasks', task.expiresAt)],
])('the offer is deleted when the task is %s', async (_status, closeTask) => {
  const { worker, task } = await createOffer();

  await closeTask(task);

  expect(await waitForOfferedTaskIds(worker)).toEqual([]);
});

test("an acceptance deletes every offer of the task and all of the winner's offers", async () => {
  const { worker } = await createOffer();
  const otherWorker = await createOnlineWorker();
  await createTask({ id: 'task-2' });
  await waitForTriggers();

  await worker.api.acceptTask({ taskId: 'task-1' });

  expect(await waitForOfferedTaskIds(worker)).toEqual([]);
  expect(await waitForOfferedTaskIds(otherWorker)).toEqual(['task-2']);
});

test('a skip hides only that task, and only from that worker', async () => {
  const { worker, task } = await createOffer();
  const otherWorker = await createOnlineWorker();
  await createTask({ id: 'task-2' });
  await waitForTriggers();

  await skipTask(worker, task, 'unsafe');

  expect(await waitForOfferedTaskIds(worker)).toEqual(['task-2']);
  expect(await waitForOfferedTaskIds(otherWorker)).toEqual(['task-1', 'task-2']);
});

test('a skipped task stays hidden when the worker moves', async () => {
  const { worker, task } = await createOffer();
  await skipTask(worker, task);

  await moveWorker(worker, 1);

  expect(await waitForOfferedTaskIds(worker)).toEqual([]);
});

test('a task that is skipped after acceptance is offered to the other workers again', async () => {
  const { worker, task } = await createOffer();
  const otherWorker = await createOnlineWorker();
  await worker.api.acceptTask({ taskId: task.id });
  await waitForTriggers();

  await skipTask(worker, task, 'unsafe');

  expect(await waitForOfferedTaskIds(worker)).toEqual([]);
  expect(await waitForOfferedTaskIds(otherWorker)).toEqual(['task-1']);
});

test.each([
  ['completed', submitPhoto],
  ['submitted', (worker, task) => submitPhoto(worker, task, { position: null })],
  ['skipped', skipTask],
  ['cancelled', (_worker, task) => cancelTask(task)],
])('offers return when the active task is %s', async (_outcome, endTask) => {
  const { worker } = await createOffer();
  const activeTask = await createTaskAwaitingProof(worker);
  await waitForTriggers();

  await endTask(worker, activeTask);

  expect(await waitForOfferedTaskIds(worker)).toEqual(['task-1']);
});
