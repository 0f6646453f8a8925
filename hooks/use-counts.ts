import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';

import { useServices } from '@/context/services';
import type { Task } from '@/domain/task';
import { SECOND_MS } from '@/domain/time';
import { fetchOfferCount } from '@/lib/api/offers';
import { fetchQueueCount, type QueueName } from '@/lib/api/queues';

import type { QueryState } from './query-state';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Firestore has no listener for a count, so it is polled while its screen is focused. */
function useCount(
  queryKey: string[],
  fetchCount: (firestore: Firestore) => Promise<number>,
  isEnabled = true,
): QueryState<number> {
  const { firestore } = useServices().firebase;
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => fetchCount(firestore),
    enabled: isFocused && isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useQueueCount(name: QueueName): QueryState<number> {
  return useCount(['queueCount', name], (firestore) => fetchQueueCount(firestore, name));
}

export function useOfferCount({ id, status }: Task): QueryState<number> {
  return useCount(
    ['offerCount', id],
    (firestore) => fetchOfferCount(firestore, id),
    status === 'open',
  );
}
