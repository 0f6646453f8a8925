import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import { useWorker } from '@/context/worker-session';
import { openPushScreen } from '@/lib/routes';

import { usePermission } from './use-permission';
import { useUpdateWorker } from './use-update-worker';

const TOKEN_QUERY_KEY = ['pushToken'];

/** Returns this phone's token, null when the permission is denied, or undefined when unknown. */
function useDeviceToken(): string | null | undefined {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { status } = usePermission('push');
  const { data: token } = useQuery({
    queryKey: TOKEN_QUERY_KEY,
    queryFn: () => push.getToken(),
    enabled: status === 'granted',
    staleTime: Infinity,
  });
  useEffect(
    () => push.watchToken((newToken) => queryClient.setQueryData(TOKEN_QUERY_KEY, newToken)),
    [push, queryClient],
  );

  if (status === 'denied') return null;
  return status === 'granted' ? token : undefined;
}

/** Creates the channel, keeps `pushToken` current, and opens the screen of a tapped push. */
export function usePush(): void {
  const { t } = useTranslation();
  const { push } = useServices();
  const worker = useWorker();
  const updateWorker = useUpdateWorker();
  const pushToken = useDeviceToken();
  const channelName = t('home.pushChannel');

  // A change of the profile does not run this: it would restore the token that sign-out clears.
  const storeToken = useEffectEvent(() => {
    if (pushToken !== undefined && pushToken !== worker.pushToken)
      updateWorker.mutate({ pushToken });
  });
  useEffect(() => storeToken(), [pushToken]);
  useEffect(() => void push.createChannel(channelName), [push, channelName]);
  useEffect(() => push.watchTaps(openPushScreen), [push]);
}
