import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { useWorker } from '@/context/worker-session';
import { updateWorker, type WorkerUpdate } from '@/lib/api/workers';

import type { Mutation } from './use-callable';

export function useUpdateWorker(): Mutation<WorkerUpdate> {
  const { firestore } = useServices().firebase;
  const { id } = useWorker();
  return useMutation({ mutationFn: (update) => updateWorker(firestore, id, update) });
}
