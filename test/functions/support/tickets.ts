import { collection, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import type { TestUser } from '@/test/support';

/** Creates a ticket as the app does, and resolves to its ID. */
export async function createTicket(worker: TestUser, message = 'When will I be paid?') {
  const ticketRef = doc(collection(worker.firestore, 'supportTickets'));
  await setDoc(ticketRef, {
    id: ticketRef.id,
    workerId: worker.id,
    taskId: null,
    topic: 'worker_message',
    message,
    status: 'open',
    reply: null,
    createdAt: serverTimestamp(),
  });
  return ticketRef.id;
}
