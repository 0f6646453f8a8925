import { createStore } from 'zustand/vanilla';

import type { PermissionService, PermissionStatus } from '@/lib/services';

type PermissionName = 'locationPermission' | 'cameraPermission' | 'pushPermission';

/** The system settings of the fake device. */
export interface DeviceSettings extends Record<PermissionName, PermissionStatus> {
  isLocationEnabled: boolean;
  isLocationApproximate: boolean;
  isCameraAvailable: boolean;
  /** Makes the map view throw while it renders, which shows the crash screen. */
  simulatesCrash: boolean;
}

export const deviceSettings = createStore<DeviceSettings>(() => ({
  locationPermission: 'undetermined',
  cameraPermission: 'undetermined',
  pushPermission: 'undetermined',
  isLocationEnabled: true,
  isLocationApproximate: false,
  isCameraAvailable: true,
  simulatesCrash: false,
}));

/** A request grants the permission unless `deviceSettings` has it as denied. */
export function createFakePermission(name: PermissionName): PermissionService {
  const getStatus = (): PermissionStatus => deviceSettings.getState()[name];
  return {
    getPermission: async () => getStatus(),
    async requestPermission() {
      if (getStatus() === 'undetermined') deviceSettings.setState({ [name]: 'granted' });
      return getStatus();
    },
  };
}
