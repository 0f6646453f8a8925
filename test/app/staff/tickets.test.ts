import { screen } from '@testing-library/react-native';

import { createTicket } from '@/lib/api/support';
import {
  createActiveTask,
  createApprovedWorker,
  createReviewer,
  readById,
  readCollection,
} from '@/test/support';
import {
  enterText,
  failNextRequest,
  findRole,
  findText,
  pressControl,
  setUpApp,
} from '@/test/support/app';

import { findDetail, findErrorTexts, NETWORK_ERROR_TEXT } from '../screen-helpers';

import { startStaffApp } from './staff-flows';

setUpApp();

async function createWorkerTicket(message) {
  const { firestore, id: workerId } = await createApprovedWorker();
  await createTicket(firestore, { workerId, taskId: null, message });
  const [ticket] = (await readCollection('supportTickets')).filter(
    (stored) => stored.workerId === workerId,
  );
  return ticket;
}

test('the queue names the worker of each ticket', async () => {
  await createWorkerTicket('Where is my pay?');

  await startStaffApp('/staff/tickets');

  expect(await findRole('button', /^Ravi Kumar · /)).toHaveTextContent(/Where is my pay/);
});

test('a reply closes the ticket and opens the next one with an empty reply', async () => {
  const ticket = await createWorkerTicket('Where is my pay?');
  await createWorkerTicket('Can I change my city?');
  await startStaffApp('/staff/tickets');
  await pressControl('Where is my pay?');
  await enterText('Your reply', 'It is in your wallet.');

  await pressControl('Reply and close');
  await findText('Can I change my city?');

  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('');
  expect(await readById('supportTickets', ticket.id)).toMatchObject({
    status: 'closed',
    reply: { text: 'It is in your wallet.' },
  });
});

test('a ticket cannot be closed without a reply', async () => {
  const ticket = await createWorkerTicket('Where is my pay?');
  await startStaffApp(`/staff/tickets/${ticket.id}`);

  await pressControl('Reply and close');

  expect(await findErrorTexts()).toEqual(['Fill this in.']);
});

test('a reply that fails to send is kept', async () => {
  const ticket = await createWorkerTicket('Where is my pay?');
  await startStaffApp(`/staff/tickets/${ticket.id}`);
  await enterText('Your reply', 'It is in your wallet.');
  failNextRequest('closeTicket');

  await pressControl('Reply and close');

  expect(await findErrorTexts()).toEqual([NETWORK_ERROR_TEXT]);
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('It is in your wallet.');
});

test('the reply of another reviewer replaces the form', async () => {
  const ticket = await createWorkerTicket('Where is my pay?');
  const otherReviewer = await createReviewer();
  await startStaffApp(`/staff/tickets/${ticket.id}`);
  await findRole('button', 'Reply and close');

  await otherReviewer.api.closeTicket({ ticketId: ticket.id, reply: 'It was paid today.' });

  expect(await findDetail('Reply from support')).toBe('It was paid today.');
  expect(screen.queryByLabelText('Your reply')).not.toBeOnTheScreen();
});

test('a worker who left a task can be paid from the ticket that the server opened', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker, { doneStepCount: 2 });
  await worker.api.skipTask({ taskId: task.id, reason: 'unsafe', at: new Date().toISOString() });
  await startStaffApp('/staff/tickets');
  await pressControl(/^A task was left after work had started/);

  await pressControl('Adjust balance');
  await enterText('Amount to add', '60');
  await pressControl('Dispute settled', 'radio');
  await pressControl('Add to wallet');
  await findRole('heading', '₹60 added');

  expect(await readCollection('ledgerEntries')).toMatchObject([
    { workerId: worker.id, taskId: task.id, amountPaise: 6_000, reason: 'dispute_settled' },
  ]);
});
