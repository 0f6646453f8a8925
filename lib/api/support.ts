import {
  doc,
  type Firestore,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import type { SupportTicket } from '@/domain/support-ticket';

import { getCollection } from './firestore';
import type { ListQuery } from './listeners';

export function queryWorkerTickets(workerId: string): ListQuery<SupportTicket> {
  return {
    key: ['workerTickets', workerId],
    build: (firestore) =>
      query(
        getCollection(firestore, 'supportTickets'),
        where('workerId', '==', workerId),
        orderBy('createdAt', 'desc'),
      ),
  };
}

export function createTicket(
  firestore: Firestore,
  ticket: Pick<SupportTicket, 'workerId' | 'taskId' | 'message'>,
): Promise<void> {
  const ticketRef = doc(getCollection(firestore, 'supportTickets'));
  return setDoc(ticketRef, {
    ...ticket,
    id: ticketRef.id,
    topic: 'worker_message',
    status: 'open',
    reply: null,
    createdAt: serverTimestamp(),
  });
}
