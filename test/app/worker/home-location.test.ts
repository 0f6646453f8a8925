import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import {
  createApprovedWorker,
  createOnlineWorker,
  createReviewer,
  createTask,
  getPointAtKm,
  readById,
  runScheduledJob,
  waitUntil,
} from '@/test/support';
import {
  advanceTime,
  device,
  deviceServices,
  findRole,
  findText,
  getDeviceSettings,
  holdNextRequest,
  moveDevice,
  moveToBackground,
  pressControl,
  returnToForeground,
  setAirplaneMode,
  setDeviceSettings,
  setUpApp,
  signOut,
  startApp,
  stopApp,
  waitForScreen,
  waitForTextRemoval,
} from '@/test/support/app';

import { stallPositionRequests } from './task-screens';

setUpApp();

const TIMEOUT_TEXT = /Finding your location took too long/;
const IDLE_TEXT = 'We set you offline because we had no location from you for 2 hours.';
const START_POINT = { lat: 28.65, lng: 77.2 };

function waitForLatitude(worker, latitude: number) {
  return waitUntil(async () => {
    const { lastLocation } = await readById('workers', worker.id);
    return lastLocation?.lat === latitude ? lastLocation : null;
  });
}

/** Resolves once the app has stored `START_POINT` and watches the position. */
async function startTracking() {
  const worker = await createOnlineWorker();
  moveDevice(START_POINT);
  await startApp({ user: worker });
  await waitForLatitude(worker, START_POINT.lat);
  return worker;
}

function setIdleWorkersOffline() {
  return runScheduledJob('setIdleWorkersOffline', new Date(Date.now() + 2 * HOUR_MS + MINUTE_MS));
}

describe('the toggle', () => {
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
});

describe('tracking', () => {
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
});

describe('location access', () => {
  test('the permission is requested only after its explanation', async () => {
    setDeviceSettings({ locationPermission: 'undetermined' });
    await startApp({ user: await createApprovedWorker() });
    await findText(/We need your location/);
    expect(getDeviceSettings().locationPermission).toBe('undetermined');

    await pressControl('Allow location');
    await waitForTextRemoval(/We need your location/);

    expect(screen.getByRole('switch', { name: 'Online' })).toBeEnabled();
  });

  test('a permission that is granted in the settings is noticed on return', async () => {
    setDeviceSettings({ locationPermission: 'denied' });
    await startApp({ user: await createApprovedWorker() });
    await pressControl('Open settings');

    moveToBackground();
    setDeviceSettings({ locationPermission: 'granted' });
    returnToForeground();
    await waitForTextRemoval(/Location is not allowed/);

    expect(screen.getByRole('switch', { name: 'Online' })).toBeEnabled();
  });

  test('an expired one-time permission is requested again instead of opening the settings', async () => {
    setDeviceSettings({ locationPermission: 'denied' });
    jest.spyOn(deviceServices.location, 'requestPermission').mockResolvedValue('granted');
    await startApp({ user: await createApprovedWorker() });

    await pressControl('Open settings');
    await findRole('switch', 'Online', { disabled: false });

    expect(device.openedSettings).toEqual([]);
  });

  test('an approximate location is explained, and the worker can go online', async () => {
    setDeviceSettings({ isLocationApproximate: true });
    await startApp({ user: await createApprovedWorker() });
    await findText(/Your location is only approximate/);

    await pressControl('Online', 'switch');

    expect(await findRole('switch', 'Online', { checked: true, busy: false })).toBeEnabled();
  });

  test('location services that are switched off have their own message and settings screen', async () => {
    setDeviceSettings({ isLocationEnabled: false });
    await startApp({ user: await createApprovedWorker() });

    await pressControl('Open settings');

    expect(screen.getByText(/location is switched off/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Online' })).toBeDisabled();
    expect(device.openedSettings).toEqual(['location']);
  });

  test('an online worker who switches location off sees a notice, and can still go offline', async () => {
    await startTracking();

    setDeviceSettings({ isLocationEnabled: false });
    advanceTime(30_000);

    expect(await findText(/location is switched off/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Online', checked: true })).toBeEnabled();
  });
});
