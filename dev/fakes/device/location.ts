import { SEED_CENTER } from '@/dev/seed/city';
import type { DevicePosition } from '@/domain/geo';
import { getTaskPoint } from '@/domain/task';
import type { LocationService } from '@/lib/services';

import type { ActiveTaskStore } from './active-task';
import { createFakePermission, deviceSettings } from './settings';

/** Reports the proof's point while a task is active, and the seed's center otherwise. */
export function createFakeLocation(activeTaskStore: ActiveTaskStore): LocationService {
  function computePosition(): DevicePosition {
    const { task } = activeTaskStore.getState();
    const { lat, lng } = task ? getTaskPoint(task, 'drop') : SEED_CENTER;
    return { lat, lng, isMocked: false };
  }

  return {
    ...createFakePermission('locationPermission'),
    isApproximate: async () => deviceSettings.getState().isLocationApproximate,
    isEnabled: async () => deviceSettings.getState().isLocationEnabled,
    getPosition: async () => computePosition(),
    async watchPosition(_distanceMeters, onPosition) {
      return activeTaskStore.subscribe(({ task }, previous) => {
        if (task?.id !== previous.task?.id) onPosition(computePosition());
      });
    },
  };
}
