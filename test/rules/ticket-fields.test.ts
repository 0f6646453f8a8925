import { randomUUID } from 'node:crypto';

import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { MAX_MESSAGE_LENGTH } from '@/domain/parsers';
import { idSchema } from '@/functions/src/schemas';

import { getDecision, setUpRulesEnvironment } from './environment';

const { clients, seedDocuments } = setUpRulesEnvironment();

function buildTicket(fields) {
  return {
    id: randomUUID(),
    workerId: 'worker-1',
    taskId: null,
    topic: 'worker_message',
    message: 'पैसे नहीं आए',
    status: 'open',
    reply: null,
    createdAt: serverTimestamp(),
    ...fields,
  };
}

function writeTicket(ticket, { client = clients.owner, documentId = ticket.id } = {}) {
  return getDecision(setDoc(doc(client, 'supportTickets', documentId), ticket));
}

beforeAll(() =>
  seedDocuments({
    'workers/worker-1': { status: 'suspended' },
    'workers/reviewer': { status: 'draft' },
  }),
);

test.each([
  ['message', 'Hindi text at the length limit', 'allowed', 'कि'.repeat(MAX_MESSAGE_LENGTH / 2)],
  ['message', 'emoji at the length limit', 'allowed', '🙏'.repeat(MAX_MESSAGE_LENGTH / 2)],
  ['message', 'text with line breaks', 'allowed', 'Line 1\nLine 2'],
  ['message', 'text above the length limit', 'denied', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
  ['message', 'whitespace', 'denied', ' \n'],
  ['message', 'a number', 'denied', 1],
  ['taskId', 'null', 'allowed', null],
  ['taskId', 'a document ID', 'allowed', 'task-1'],
  ['taskId', 'a path', 'denied', 'tasks/task-1'],
  ['taskId', 'an empty string', 'denied', ''],
  ['taskId', 'a number', 'denied', 1],
  ['workerId', "the caller's ID", 'allowed', 'worker-1'],
  ['workerId', "another worker's ID", 'denied', 'worker-2'],
  ['topic', 'worker_message', 'allowed', 'worker_message'],
  ['topic', "one of the server's", 'denied', 'unpaid_balance'],
  ['status', 'open', 'allowed', 'open'],
  ['status', 'closed', 'denied', 'closed'],
  ['reply', 'null', 'allowed', null],
  ['reply', 'a reply', 'denied', { text: 'Paid', reviewerId: 'reviewer' }],
  ['createdAt', "the server's time", 'allowed', serverTimestamp()],
  ['createdAt', "the client's time", 'denied', new Date('2025-01-01')],
  ['priority', 'an undeclared field', 'denied', 'high'],
])('%s: %s is %s', async (field, _description, decision, value) => {
  expect(await writeTicket(buildTicket({ [field]: value }))).toBe(decision);
});

test.each(Object.keys(buildTicket()))('a ticket without %s is denied', async (field) => {
  const ticket = buildTicket();
  const documentId = ticket.id;
  delete ticket[field];

  expect(await writeTicket(ticket, { documentId })).toBe('denied');
});

test('an id that differs from the document ID is denied', async () => {
  expect(await writeTicket(buildTicket(), { documentId: 'another-id' })).toBe('denied');
});

test.each([
  ['letters, digits and separators', 'Ab1_-', true],
  ['200 characters', 'a'.repeat(200), true],
  ['201 characters', 'a'.repeat(201), false],
  ['a space', 'ticket 1', false],
  ['a leading underscore', '_ticket', false],
  ['Hindi letters', 'टिकट', false],
])('the rules and the callables agree on an ID with %s', async (_description, id, isValid) => {
  const decision = await writeTicket(buildTicket({ id }));

  expect({ rules: decision === 'allowed', callables: idSchema.safeParse(id).success }).toEqual({
    rules: isValid,
    callables: isValid,
  });
});

test('the owner cannot overwrite a ticket', async () => {
  const ticket = buildTicket();
  await seedDocuments({ [`supportTickets/${ticket.id}`]: ticket });

  expect(await writeTicket({ ...ticket, message: 'Edited' })).toBe('denied');
});

test('a deleted worker whose token is still valid cannot create a ticket', async () => {
  const ticket = buildTicket({ workerId: 'worker-2' });

  expect(await writeTicket(ticket, { client: clients.otherWorker })).toBe('denied');
});

test('a reviewer cannot create a ticket under their own ID', async () => {
  const ticket = buildTicket({ workerId: 'reviewer' });

  expect(await writeTicket(ticket, { client: clients.reviewer })).toBe('denied');
});
