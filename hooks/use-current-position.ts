import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import type { DevicePosition } from '@/domain/geo';
import { requestPosition } from '@/lib/location';

import type { Mutation } from './use-callable';

/** Asks for the location permission, then for one position. */
export function useCurrentPosition(): Mutation<void, DevicePosition> {
  const { location } = useServices();
  return useMutation({
    async mutationFn() {
      await location.requestPermission();
      return requestPosition(location);
    },
  });
}
