import { useQuery } from '@tanstack/react-query';

import { useWorker } from '@/context/worker-session';
import { getCacheKey, openPersistedStore, type PersistedStore } from '@/lib/storage';

import type { QueryState } from './query-state';

/** Opens state of the signed-in worker that survives a restart and that sign-out deletes. */
export function usePersistedStore<State extends object>(
  name: string,
  defaultState: State,
): QueryState<PersistedStore<State>> {
  const key = getCacheKey(useWorker().id, name);
  return useQuery({
    queryKey: ['store', key],
    queryFn: () => openPersistedStore(key, defaultState),
    staleTime: Infinity,
  });
}
