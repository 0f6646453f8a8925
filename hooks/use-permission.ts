import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import type { PermissionStatus } from '@/lib/services';

export interface Permission {
  /** Undefined until the first read. It is read again on return from the system settings. */
  status: PermissionStatus | undefined;
  requestPermission(): void;
  /** Android reports an expired one-time permission as denied, although it can prompt again. */
  requestOrOpenSettings(): void;
}

export function usePermission(serviceName: 'location' | 'camera' | 'push'): Permission {
  const { [serviceName]: service, links } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', serviceName];
  const { data: status } = useQuery({ queryKey, queryFn: () => service.getPermission() });
  const { mutate } = useMutation({
    mutationFn: () => service.requestPermission(),
    onSuccess: (newStatus) => queryClient.setQueryData(queryKey, newStatus),
  });

  function requestOrOpenSettings(): void {
    mutate(undefined, {
      onSuccess(newStatus) {
        if (newStatus !== 'granted') void links.openAppSettings();
      },
    });
  }

  return { status, requestPermission: mutate, requestOrOpenSettings };
}
