import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { parseMessage } from '@/domain/parsers';

import { defineCallable } from '../callable';
import { getRef, readDocument, runTransaction } from '../firestore';
import { notifyWorker } from '../push/notify-worker';
import { createParsedSchema, idSchema } from '../schemas';

export const closeTicket = defineCallable({
  name: 'closeTicket',
  roles: ['reviewer'],
  schema: z.object({ ticketId: idSchema, reply: createParsedSchema(parseMessage) }),
  async handle({ ticketId, reply }, { callerId, services, now }) {
    const ticketRef = getRef('supportTickets', ticketId);
    const closedTicket = await runTransaction(async (transaction) => {
      const ticket = await readDocument(ticketRef, transaction);
      const isRepeat = ticket.reply?.reviewerId === callerId && ticket.reply.text === reply;
      if (isRepeat) return null;
      if (ticket.status !== 'open')
        throw new AppError('already_reviewed', `ticket ${ticketId} is closed`);

      transaction.update(ticketRef, {
        status: 'closed',
        reply: { text: reply, reviewerId: callerId, at: now },
      });
      return ticket;
    });

    if (closedTicket) {
      await notifyWorker(services.pushSender, closedTicket.workerId, {
        event: 'support_reply',
        subjectId: ticketId,
      });
    }
    return null;
  },
});
