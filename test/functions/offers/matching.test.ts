import {
  buildTask,
  createOnlineWorker,
  createTask,
  readOffers,
  setUpBackend,
  waitForTriggers,
} from '@/test/support';

import { waitForOfferedTaskIds } from './offer-helpers';

setUpBackend();

async function createWorkerThenTask(workerFields, taskOptions) {
  const worker = await createOnlineWorker(workerFields);
  await waitForTriggers();
  await createTask({ id: 'task-1', ...taskOptions });
  return worker;
}

async function createTaskThenWorker(workerFields, taskOptions) {
  await createTask({ id: 'task-1', ...taskOptions });
  await waitForTriggers();
  return createOnlineWorker(workerFields);
}

describe.each([
  ['reconcileTaskOffers', createWorkerThenTask],
  ['reconcileWorkerOffers', createTaskThenWorker],
])('%s', (_reconcilerName, createPair) => {
  test.each([
    ["at the worker's location", { distanceKm: 0 }],
    ['4.99 km north', { distanceKm: 4.99 }],
    ['4.99 km south', { distanceKm: -4.99 }],
    ['4.98 km east', { pickup: { lat: 28.6315, lng: 77.2677, label: 'Laxmi Nagar' } }],
  ])('offers a task whose pickup is %s', async (_description, taskOptions) => {
    const worker = await createPair({ skills: ['delivery'] }, taskOptions);

    expect(await waitForOfferedTaskIds(worker)).toEqual(['task-1']);
  });

  test.each([
    ['is 5.01 km away', { distanceKm: 5.01 }],
    [
      'is 4 km north and 4 km east',
      { pickup: { lat: 28.6675, lng: 77.2577, label: 'Shastri Park' } },
    ],
    ['has only its drop in range', { distanceKm: -5.5 }],
    ['is in another city', { city: 'jaipur' }],
    ['requires another skill', { type: 'queue' }],
    ['is past its expiry', { expiresInMinutes: -1 }],
  ])('does not offer a task that %s', async (_description, taskOptions) => {
    const worker = await createPair({ skills: ['delivery'] }, taskOptions);

    expect(await waitForOfferedTaskIds(worker)).toEqual([]);
  });

  test.each([
    ['is offline', { online: false }],
    ['is suspended', { status: 'suspended' }],
    ['requested deletion', { deletionRequestedAt: new Date() }],
    ['holds a task', { activeTaskId: 'task-2' }],
    ['has no location', { lastLocation: null }],
  ])('offers nothing to a worker who %s', async (_description, workerFields) => {
    const worker = await createPair(workerFields, {});

    expect(await waitForOfferedTaskIds(worker)).toEqual([]);
  });

  test("writes the task's details and the distance, without the recipient's number", async () => {
    const { pickup, drop, steps } = buildTask();
    const expiresAt = new Date('2099-01-01');
    const worker = await createPair({}, { expiresAt, recipientPhone: '9876543210' });

    await waitForTriggers();

    expect(await readOffers(worker)).toEqual([
      {
        taskId: 'task-1',
        workerId: worker.id,
        distanceKm: expect.closeTo(2),
        type: 'delivery',
        city: 'delhi_ncr',
        proofType: 'photo',
        payPaise: 15_000,
        estMinutes: 30,
        pickup,
        drop,
        steps,
        expiresAt,
      },
    ]);
  });
});
