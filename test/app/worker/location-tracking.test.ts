import { createOnlineWorker, createTask, getPointAtKm, readById } from '@/test/support';
import {
  advanceTime,
  deviceServices,
  findRole,
  findText,
  moveDevice,
  moveToBackground,
  pressControl,
  returnToForeground,
  setAirplaneMode,
  setUpApp,
  signOut,
  startApp,
  waitForScreen,
  waitForTextRemoval,
} from '@/test/support/app';

import { START_POINT, startTracking, TIMEOUT_TEXT, waitForLatitude } from './location-helpers';
import { stallPositionRequests } from './task-screens';

setUpApp();

test('a move of 222 m is stored at once', async () => {
  const worker = await startTracking();

  moveDevice({ lat: 28.652, lng: 77.2 });

  expect(await waitForLatitude(worker, 28.652)).toMatchObject({ lng: 77.2 });
});

test('one watcher reports moves of 200 m', async () => {
  const watchPosition = jest.spyOn(deviceServices.location, 'watchPosition');

  await startTracking();

  expect(watchPosition.mock.calls).toEqual([[200, expect.any(Function)]]);
});

test('the position is stored after 60 s', async () => {
  const worker = await startTracking();
  moveDevice({ lat: 28.651, lng: 77.2 });

  advanceTime(60_000);

  expect(await waitForLatitude(worker, 28.651)).toMatchObject({ lng: 77.2 });
});

test('moving into range of a task adds its offer', async () => {
  const task = await createTask({ distanceKm: 12 });
  await startTracking();
  await findText('No tasks near you right now.');

  moveDevice(getPointAtKm(-1, task.pickup));

  expect(await findText('approx. 1.0 km')).toBeOnTheScreen();
});

test('an offline worker’s position is neither requested nor stored', async () => {
  const worker = await startTracking();
  await pressControl('Online', 'switch');
  await findRole('switch', 'Online', { checked: false, busy: false });
  const getPosition = jest.spyOn(deviceServices.location, 'getPosition');

  moveDevice({ lat: 28.7, lng: 77.2 });
  advanceTime(60_000);
  await signOut();

  expect(getPosition).not.toHaveBeenCalled();
  expect(await readById('workers', worker.id)).toMatchObject({ lastLocation: START_POINT });
});

test('the position is stored on return to the foreground', async () => {
  const worker = await startTracking();
  moveToBackground();
  moveDevice({ lat: 28.651, lng: 77.2 });

  returnToForeground();

  expect(await waitForLatitude(worker, 28.651)).toMatchObject({ lng: 77.2 });
});

test('the position is stored on reconnect', async () => {
  const worker = await startTracking();
  await setAirplaneMode(true);
  moveDevice({ lat: 28.651, lng: 77.2 });

  await setAirplaneMode(false);

  expect(await waitForLatitude(worker, 28.651)).toMatchObject({ lng: 77.2 });
});

test('a periodic request that times out is reported until the next one succeeds', async () => {
  const getPosition = stallPositionRequests();
  await startApp({ user: await createOnlineWorker() });
  await waitForScreen(() => expect(getPosition).toHaveBeenCalled());

  advanceTime(15_000);

  expect(await findRole('alert', TIMEOUT_TEXT)).toBeOnTheScreen();
  getPosition.mockRestore();
  advanceTime(60_000);
  await waitForTextRemoval(TIMEOUT_TEXT);
});
