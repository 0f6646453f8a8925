import type { ServerTicketTopic, SupportTicket } from '@/domain/support-ticket';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../firestore';

type ServerTicket = Pick<SupportTicket, 'workerId' | 'taskId' | 'createdAt'> & {
  topic: ServerTicketTopic;
};

/** The caller's transaction also records the cause, so a repeated request opens no second ticket. */
export function openServerTicket(transaction: Transaction, ticket: ServerTicket): void {
  const ticketRef = getCollection('supportTickets').doc();
  transaction.create(ticketRef, {
    ...ticket,
    id: ticketRef.id,
    message: '',
    status: 'open',
    reply: null,
  });
}
