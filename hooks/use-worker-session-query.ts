import { useQuery } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import { useEffect } from 'react';

import { useServices } from '@/context/services';
import type { WorkerSession } from '@/context/worker-session';
import { createStartupListeners } from '@/lib/api/startup';
import { openOutbox } from '@/lib/outbox/store';

import { combineQueries, type QueryState, requireData } from './query-state';
import { useListener } from './use-listener';

export function useWorkerSessionQuery(workerId: string): QueryState<WorkerSession> {
  const { auth } = useServices().firebase;
  const listeners = createStartupListeners(workerId);
  const worker = useListener(listeners.worker);
  const wallet = useListener(listeners.wallet);
  const latestTask = useListener(listeners.latestTask);
  const outbox = useQuery({
    queryKey: ['outbox', workerId],
    queryFn: () => openOutbox(workerId),
    staleTime: Infinity,
  });

  // The account was deactivated or became a reviewer's, and its ID token has yet to expire.
  const isWorkerDeleted = worker.data === null;
  useEffect(() => {
    if (isWorkerDeleted) void signOut(auth);
  }, [auth, isWorkerDeleted]);

  return combineQueries<WorkerSession>({
    worker: requireData(worker),
    wallet: requireData(wallet),
    latestTask,
    outbox,
  });
}
