import { screen } from '@testing-library/react-native';

import { createApprovedWorker } from '@/test/support';
import {
  advanceTime,
  device,
  deviceServices,
  findRole,
  findText,
  getDeviceSettings,
  moveToBackground,
  pressControl,
  returnToForeground,
  setDeviceSettings,
  setUpApp,
  startApp,
  waitForTextRemoval,
} from '@/test/support/app';

import { startTracking } from './location-helpers';

setUpApp();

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
