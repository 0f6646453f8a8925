import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createApprovedWorker, createReviewer, readById, runScheduledJob } from '@/test/support';
import {
  advanceTime,
  deviceServices,
  findRole,
  findText,
  holdNextRequest,
  moveDevice,
  pressControl,
  setUpApp,
  signOut,
  startApp,
  stopApp,
  waitForScreen,
} from '@/test/support/app';

import { START_POINT, startTracking, TIMEOUT_TEXT, waitForLatitude } from './location-helpers';
import { stallPositionRequests } from './task-screens';

setUpApp();

const IDLE_TEXT = 'We set you offline because we had no location from you for 2 hours.';

function setIdleWorkersOffline() {
  return runScheduledJob('setIdleWorkersOffline', new Date(Date.now() + 2 * HOUR_MS + MINUTE_MS));
}

test('going online stores the position, rounded to three decimals', async () => {
  const worker = await createApprovedWorker();
  moveDevice({ lat: 28.65049, lng: 77.20051 });
  await startApp({ user: worker });

  await pressControl('Online', 'switch');

  expect(await waitForLatitude(worker, 28.65)).toMatchObject({ lng: 77.201 });
  expect(await findText('You are online')).toBeOnTheScreen();
});

test('a location request that never resolves times out, and the worker stays offline', async () => {
  const getPosition = stallPositionRequests();
  await startApp({ user: await createApprovedWorker() });
  await pressControl('Online', 'switch');
  await waitForScreen(() => expect(getPosition).toHaveBeenCalled());

  advanceTime(15_000);

  expect(await findRole('alert', TIMEOUT_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Online', checked: false })).toBeEnabled();
});

test('a worker who was set offline as idle sees the idle notice until they go online', async () => {
  await startTracking();

  await setIdleWorkersOffline();

  expect(await findText(IDLE_TEXT)).toBeOnTheScreen();
  await pressControl('Online', 'switch');
  await findText('You are online');
  expect(screen.queryByText(IDLE_TEXT)).toBeNull();
});

test('a worker who was set offline while the app was closed sees the idle notice, and is not tracked', async () => {
  const worker = await startTracking();
  await stopApp();
  await setIdleWorkersOffline();
  moveDevice({ lat: 28.7, lng: 77.2 });
  const getPosition = jest.spyOn(deviceServices.location, 'getPosition');
  // Until Auth has its response, the app has only the cached profile, which is online.
  const authRequest = holdNextRequest('accounts:lookup');

  await startApp();
  await waitForScreen(() => expect(getPosition).toHaveBeenCalled());
  authRequest.release();

  expect(await findText(IDLE_TEXT)).toBeOnTheScreen();
  await signOut();
  expect(await readById('workers', worker.id)).toMatchObject({ lastLocation: START_POINT });
});

test('a suspension sets the worker offline, disables the toggle and shows the reason', async () => {
  const reviewer = await createReviewer();
  const worker = await startTracking();

  await reviewer.api.setWorkerSuspension({
    workerId: worker.id,
    isSuspended: true,
    reason: 'false_proof',
  });

  expect(await findText(/Reason: False proof/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Online', checked: false })).toBeDisabled();
});
