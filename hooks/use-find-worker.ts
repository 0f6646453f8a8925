import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { fetchWorkerIdByPhone } from '@/lib/api/workers';

import type { Mutation } from './use-callable';

/** The mutation takes a phone number and resolves to a worker ID. */
export function useFindWorker(): Mutation<string, string> {
  const { firestore } = useServices().firebase;
  return useMutation({ mutationFn: (phone) => fetchWorkerIdByPhone(firestore, phone) });
}
