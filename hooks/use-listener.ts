import {
  hashKey,
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/services';
import type { ClientCollections } from '@/domain/collections';
import { createDocumentListener, type Listener } from '@/lib/api/listeners';

import type { QueryState } from './query-state';

/** Subscribes while the component is mounted, and writes each snapshot to the query cache. */
export function useListener<T>(
  listener: Listener<T>,
  { keepsPreviousData = false } = {},
): QueryState<T> {
  const { firestore } = useServices().firebase;
  const queryClient = useQueryClient();
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<{ subscriptionId: string; error: Error } | null>(null);
  const subscriptionId = hashKey([listener.key, retryCount]);

  const { data } = useQuery<T>({
    queryKey: listener.key,
    queryFn: skipToken,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });

  const startSubscription = useEffectEvent(() =>
    listener.subscribe(
      firestore,
      (snapshotData) => {
        queryClient.setQueryData(listener.key, snapshotData);
        setFailure(null);
      },
      (error) => setFailure({ subscriptionId, error }),
    ),
  );
  useEffect(() => startSubscription(), [subscriptionId]);

  return {
    data,
    error: failure?.subscriptionId === subscriptionId ? failure.error : null,
    refetch: () => setRetryCount(retryCount + 1),
  };
}

/** `data` is null when the document does not exist. */
export function useDocument<Name extends keyof ClientCollections>(
  name: Name,
  id: string,
): QueryState<ClientCollections[Name] | null> {
  return useListener(createDocumentListener(name, id));
}
