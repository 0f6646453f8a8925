import type { Transaction } from 'firebase-admin/firestore';

import type { ServerTicketTopic, SupportTicket } from '@/domain/support-ticket';

import { getCollection, queryByWorker, readDocuments } from '../firestore';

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

/** Opens an `unpaid_balance` ticket unless one is open. It reads, so it precedes other writes. */
export async function ensureUnpaidBalanceTicket(
  transaction: Transaction,
  workerId: string,
  createdAt: Date,
): Promise<void> {
  const tickets = await readDocuments(queryByWorker('supportTickets', workerId), transaction);
  if (tickets.some(({ topic, status }) => topic === 'unpaid_balance' && status === 'open')) return;
  openServerTicket(transaction, { topic: 'unpaid_balance', workerId, taskId: null, createdAt });
}
