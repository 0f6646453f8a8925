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
import { AppError } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';
import { createDocumentListener, type Listener } from '@/lib/api/listeners';

import type { QueryState } from './query-state';

const SNAPSHOT_TIMEOUT_MS = 10 * SECOND_MS;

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

  const startSubscription = useEffectEvent(() => {
    // The listener stays open after this timeout, and its first snapshot clears the error.
    const timer = setTimeout(
      () =>
        reportError(
          new AppError('network_unavailable', `no snapshot in ${SNAPSHOT_TIMEOUT_MS} ms`),
        ),
      SNAPSHOT_TIMEOUT_MS,
    );

    function storeData(snapshotData: T): void {
      clearTimeout(timer);
      queryClient.setQueryData(listener.key, snapshotData);
      setFailure(null);
    }

    function reportError(error: Error): void {
      clearTimeout(timer);
      setFailure({ subscriptionId, error });
    }

    const unsubscribe = listener.subscribe(firestore, storeData, reportError);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });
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
