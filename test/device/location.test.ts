import * as Location from 'expo-location';

import { location } from '@/lib/device/location';

jest.mock('expo-location');

const coords = { latitude: 28.6315, longitude: 77.2167 };

test.each(['granted', 'denied', 'undetermined'])('getPermission returns %s', async (status) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status });

  expect(await location.getPermission()).toBe(status);
});

test('requestPermission returns the foreground permission status', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ status: 'denied' });

  expect(await location.requestPermission()).toBe('denied');
});

test('isEnabled returns false when location services are off', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

  expect(await location.isEnabled()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [undefined, false],
])('getPosition maps mocked %s to isMocked %s', async (mocked, isMocked) => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords, mocked });

  expect(await location.getPosition()).toEqual({ lat: 28.6315, lng: 77.2167, isMocked });
});

test('getPosition uses GPS and opens no system dialog', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords });

  await location.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: 4,
    mayShowUserSettingsDialog: false,
  });
});

test('watchPosition reports positions at the given distance', async () => {
  const onPosition = jest.fn();
  await location.watchPosition(200, onPosition);
  const [options, emitPosition] = jest.mocked(Location.watchPositionAsync).mock.lastCall;

  emitPosition({ coords });

  expect(options).toMatchObject({ distanceInterval: 200, timeInterval: 10_000 });
  expect(onPosition).toHaveBeenCalledWith({ lat: 28.6315, lng: 77.2167, isMocked: false });
});

test('unsubscribing removes the position watcher', async () => {
  const remove = jest.fn();
  jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
  const unsubscribe = await location.watchPosition(200, jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  [{ android: { accuracy: 'coarse' } }, true],
  [{ android: { accuracy: 'fine' } }, false],
  [{ ios: { accuracy: 'reduced' } }, true],
  [{ ios: { accuracy: 'full' } }, false],
])('isApproximate maps %j to %s', async (permission, expected) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);

  expect(await location.isApproximate()).toBe(expected);
});
