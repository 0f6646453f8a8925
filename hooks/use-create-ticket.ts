import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '@/context/services';
import { useWorker } from '@/context/worker-session';
import { waitForWrite } from '@/lib/api/firestore';
import { createTicket } from '@/lib/api/support';

import type { Mutation } from './use-callable';

/** The mutation takes the ticket's message. */
export function useCreateTicket(taskId: string | null): Mutation<string> {
  const { firestore } = useServices().firebase;
  const workerId = useWorker().id;
  // A retry after a timeout waits for the write that Firestore still holds.
  const writesByMessage = useRef(new Map<string, Promise<void>>());

  return useMutation({
    mutationFn(message) {
      const writes = writesByMessage.current;
      const write = writes.get(message) ?? createTicket(firestore, { workerId, taskId, message });
      writes.set(message, write);
      write.catch(() => writes.delete(message));
      return waitForWrite(write);
    },
  });
}
