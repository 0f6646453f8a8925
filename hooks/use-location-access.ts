import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { PermissionStatus } from '@/lib/services';

import { usePermission } from './use-permission';

// Quick settings switch location on and off without moving the app to the background.
const POLL_INTERVAL_WHILE_OFF_MS = 3 * SECOND_MS;
const POLL_INTERVAL_WHILE_ON_MS = MINUTE_MS / 2;

export type LocationAccess = PermissionStatus | 'approximate' | 'switched_off' | 'loading';

export function canReadLocation(access: LocationAccess): boolean {
  return access === 'granted' || access === 'approximate';
}

export function useLocationAccess(): LocationAccess {
  const { location } = useServices();
  const { status } = usePermission('location');
  const { data: isEnabled } = useQuery({
    queryKey: ['isLocationEnabled'],
    queryFn: () => location.isEnabled(),
    refetchInterval: ({ state }) =>
      state.data ? POLL_INTERVAL_WHILE_ON_MS : POLL_INTERVAL_WHILE_OFF_MS,
  });
  const { data: isApproximate } = useQuery({
    queryKey: ['isLocationApproximate', status],
    queryFn: () => location.isApproximate(),
  });

  if (status === undefined || isEnabled === undefined) return 'loading';
  // iOS reports the permission as denied while location services are off.
  if (!isEnabled) return 'switched_off';
  return status === 'granted' && isApproximate ? 'approximate' : status;
}
