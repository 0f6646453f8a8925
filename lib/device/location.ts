import * as Location from 'expo-location';

import type { DevicePosition } from '@/domain/geo';
import { SECOND_MS } from '@/domain/time';
import type { LocationService } from '@/lib/services';

/** Android reports a position once both the interval and the distance have passed. */
const MIN_WATCH_INTERVAL_MS = 10 * SECOND_MS;

// By default, each request opens a system dialog on an Android phone that uses GPS only.
const NO_SETTINGS_DIALOG = { mayShowUserSettingsDialog: false };

function toDevicePosition({ coords, mocked }: Location.LocationObject): DevicePosition {
  return { lat: coords.latitude, lng: coords.longitude, isMocked: mocked === true };
}

export const location: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  isEnabled: () => Location.hasServicesEnabledAsync(),

  async isApproximate() {
    const { android, ios } = await Location.getForegroundPermissionsAsync();
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  },

  async getPosition() {
    // Lower accuracies do without GPS, so they give no position to a proof taken with no network.
    const options = { ...NO_SETTINGS_DIALOG, accuracy: Location.Accuracy.High };
    return toDevicePosition(await Location.getCurrentPositionAsync(options));
  },

  async watchPosition(distanceMeters, onPosition) {
    const subscription = await Location.watchPositionAsync(
      {
        ...NO_SETTINGS_DIALOG,
        accuracy: Location.Accuracy.Balanced,
        distanceInterval: distanceMeters,
        timeInterval: MIN_WATCH_INTERVAL_MS,
      },
      (position) => onPosition(toDevicePosition(position)),
    );
    return () => subscription.remove();
  },
};
