import { getRef } from '@/functions/src/firestore';
import { setIdleWorkersOffline } from '@/functions/src/workers/set-idle-workers-offline';
import {
  backendServices,
  CENTER,
  createActiveTask,
  createOnlineWorker,
  createTask,
  findById,
  getPushMessages,
  readById,
  runScheduledJob,
  setUpBackend,
  waitForTriggers,
} from '@/test/support';
import { runBeforeNextWrite } from '@/test/support/interleavings';

import { moveWorker, waitForOfferedTaskIds } from './offer-helpers';

setUpBackend();

const LOCATION_TIME = new Date('2026-01-05T10:00:00.000Z');
const TWO_HOURS_LATER = new Date('2026-01-05T12:00:00.000Z');

function createIdleWorker() {
  return createOnlineWorker({
    lastLocation: { ...CENTER, at: LOCATION_TIME },
    pushToken: 'worker-token',
  });
}

test('a worker whose location is two hours old is set offline', async () => {
  const worker = await createIdleWorker();

  await runScheduledJob('setIdleWorkersOffline', TWO_HOURS_LATER);

  expect(await readById('workers', worker.id)).toMatchObject({
    online: false,
    idleOfflineAt: TWO_HOURS_LATER,
  });
});

test('a worker stays online 1 ms before the two hours end', async () => {
  const worker = await createIdleWorker();

  await runScheduledJob('setIdleWorkersOffline', new Date('2026-01-05T11:59:59.999Z'));

  expect(await readById('workers', worker.id)).toMatchObject({ online: true });
});

test('an idle worker gets one push when the job runs twice', async () => {
  await createIdleWorker();

  await runScheduledJob('setIdleWorkersOffline', TWO_HOURS_LATER);
  await runScheduledJob('setIdleWorkersOffline', TWO_HOURS_LATER);

  expect(await getPushMessages()).toMatchObject([
    { token: 'worker-token', data: { event: 'set_offline' } },
  ]);
});

test("an idle worker's offers are deleted", async () => {
  const worker = await createIdleWorker();
  await createTask();
  await waitForTriggers();

  await runScheduledJob('setIdleWorkersOffline', TWO_HOURS_LATER);

  expect(await waitForOfferedTaskIds(worker)).toEqual([]);
});

test('an idle worker keeps the active task', async () => {
  const worker = await createIdleWorker();
  const task = await createActiveTask(worker);

  await runScheduledJob('setIdleWorkersOffline', TWO_HOURS_LATER);

  expect(await readById('workers', worker.id)).toMatchObject({
    online: false,
    activeTaskId: task.id,
  });
});

test("a worker who reports a location between the job's read and its write stays online", async () => {
  const worker = await createIdleWorker();
  runBeforeNextWrite(() => moveWorker(worker, 1));

  await setIdleWorkersOffline(TWO_HOURS_LATER, backendServices);

  expect(await readById('workers', worker.id)).toMatchObject({ online: true });
  expect(await getPushMessages()).toEqual([]);
});

test("a worker who is deleted between the job's read and its write stays deleted", async () => {
  const worker = await createIdleWorker();
  runBeforeNextWrite(() => getRef('workers', worker.id).delete());

  await setIdleWorkersOffline(TWO_HOURS_LATER, backendServices);

  expect(await findById('workers', worker.id)).toBeNull();
});
