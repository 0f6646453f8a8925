import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { SECOND_MS } from '@/domain/time';
import type { PermissionStatus } from '@/lib/services';

import { usePermission } from './use-permission';

// Quick settings switch location on and off without moving the app to the background.
const POLL_INTERVAL_MS = 3 * SECOND_MS;

export type LocationAccess = PermissionStatus | 'switched_off' | 'loading';

export function useLocationAccess(): LocationAccess {
  const { location } = useServices();
  const { status } = usePermission('location');
  const { data: isEnabled } = useQuery({
    queryKey: ['isLocationEnabled'],
    queryFn: () => location.isEnabled(),
    refetchInterval: POLL_INTERVAL_MS,
  });

  if (status === undefined || isEnabled === undefined) return 'loading';
  // iOS reports the permission as denied while location services are off.
  return isEnabled ? status : 'switched_off';
}
