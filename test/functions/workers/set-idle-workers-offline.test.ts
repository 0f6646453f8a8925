import {
  CENTER,
  createOnlineWorker,
  getPushMessages,
  readById,
  runScheduledJob,
  setUpBackend,
} from '@/test/support';

setUpBackend();

const lastLocation = { ...CENTER, at: new Date('2026-03-11T10:00:00+05:30') };
const TIMEOUT_AT = new Date('2026-03-11T12:00:00+05:30');

test.each([
  ['2026-03-11T11:59:59+05:30', { online: true, idleOfflineAt: null }],
  ['2026-03-11T12:00:00+05:30', { online: false, idleOfflineAt: TIMEOUT_AT }],
])('at %s, a worker last located at 10:00 has %j', async (now, expected) => {
  const worker = await createOnlineWorker({ lastLocation });

  await runScheduledJob('setIdleWorkersOffline', new Date(now));

  expect(await readById('workers', worker.id)).toMatchObject(expected);
});

test('a second run sends no second push', async () => {
  await createOnlineWorker({ lastLocation, pushToken: 'token' });
  await runScheduledJob('setIdleWorkersOffline', TIMEOUT_AT);

  await runScheduledJob('setIdleWorkersOffline', TIMEOUT_AT);

  expect(await getPushMessages()).toHaveLength(1);
});
