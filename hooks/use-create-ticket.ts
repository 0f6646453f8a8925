import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { useWorker } from '@/context/worker-session';
import { createTicket } from '@/lib/api/support';

import type { Mutation } from './use-callable';

/** The mutation takes the ticket's message. */
export function useCreateTicket(taskId: string | null): Mutation<string> {
  const { firestore } = useServices().firebase;
  const workerId = useWorker().id;
  return useMutation({
    mutationFn: (message) => createTicket(firestore, { workerId, taskId, message }),
  });
}
