import { doc, getDoc, Timestamp } from 'firebase/firestore';

import {
  createDraftWorker,
  createReviewer,
  getPushMessages,
  getRefusalCode,
  readById,
  setUpBackend,
  type TestUser,
} from '@/test/support';

import { getOutcome } from '../call-outcomes';

import { createTicket } from './tickets';

setUpBackend();

const reply = 'पैसे कल आ जाएँगे।';
let worker: TestUser;
let reviewer: TestUser;
let ticketId: string;

beforeEach(async () => {
  [worker, reviewer] = await Promise.all([
    createDraftWorker({ pushToken: 'token' }),
    createReviewer(),
  ]);
  ticketId = await createTicket(worker, 'पैसे कब आएँगे?');
});

test('the worker reads the reply with their message', async () => {
  await reviewer.api.closeTicket({ ticketId, reply });

  const ticket = await getDoc(doc(worker.firestore, 'supportTickets', ticketId));
  expect(ticket.data()).toMatchObject({
    status: 'closed',
    message: 'पैसे कब आएँगे?',
    reply: { text: reply, reviewerId: reviewer.id, at: expect.any(Timestamp) },
  });
});

test('a repeated request succeeds and sends no second push', async () => {
  await reviewer.api.closeTicket({ ticketId, reply });

  await reviewer.api.closeTicket({ ticketId, reply });

  expect(await getPushMessages()).toHaveLength(1);
});

test("a second reviewer's reply is refused and does not replace the first", async () => {
  const otherReviewer = await createReviewer();
  await reviewer.api.closeTicket({ ticketId, reply });

  const call = otherReviewer.api.closeTicket({ ticketId, reply: 'Next week.' });

  expect(await getRefusalCode(call)).toBe('already_reviewed');
  expect(await readById('supportTickets', ticketId)).toMatchObject({ reply: { text: reply } });
});

test.each([
  [0, 'field_required'],
  [2000, 'ok'],
  [2001, 'message_too_long'],
])('a reply of %d characters has the outcome %s', async (length, expected) => {
  expect(await getOutcome(reviewer.api.closeTicket({ ticketId, reply: 'क'.repeat(length) }))).toBe(
    expected,
  );
});

test('an unknown ticket is not found', async () => {
  expect(await getRefusalCode(reviewer.api.closeTicket({ ticketId: 'unknown', reply }))).toBe(
    'not_found',
  );
});
