import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/time';
import { createTicket } from '@/lib/api/support';
import {
  createActiveTask,
  createApprovedWorker,
  createReviewer,
  readCollection,
} from '@/test/support';
import {
  advanceTime,
  device,
  deviceServices,
  enterText,
  findRole,
  findText,
  pressControl,
  setAirplaneMode,
  setFirestoreConnected,
  setUpApp,
  startApp,
} from '@/test/support/app';

import {
  findDetail,
  findErrorTexts,
  NETWORK_ERROR_TEXT,
  pressHardwareBack,
} from '../screen-helpers';

setUpApp();

async function openSupport() {
  const worker = await createApprovedWorker();
  await startApp({ user: worker, url: '/profile' });
  await pressControl('Help and support');
  return worker;
}

async function sendMessage(message) {
  await enterText('Your message', message);
  await pressControl('Send');
  await findRole('heading', 'Message sent');
}

test('a message from Profile opens a ticket with no task', async () => {
  const worker = await openSupport();
  await pressControl('Write to us');

  await sendMessage(' मेरे पैसे कब आएँगे?\n');

  expect(await readCollection('supportTickets')).toMatchObject([
    { workerId: worker.id, taskId: null, message: 'मेरे पैसे कब आएँगे?', status: 'open' },
  ]);
});

test('a message from the active task has the task attached', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker);
  await startApp({ user: worker, url: '/tasks/active' });
  await pressControl('Support');
  await findText('Your task is attached to this message.');

  await sendMessage('The gate is locked');

  expect(await readCollection('supportTickets')).toMatchObject([{ taskId: task.id }]);
});

test('a reply appears under its message while the list is open', async () => {
  const reviewer = await createReviewer();
  await openSupport();
  await pressControl('Write to us');
  await sendMessage('Where is my pay?');
  await pressControl('View your messages');
  await findText('Waiting for reply');
  const [ticket] = await readCollection('supportTickets');

  await reviewer.api.closeTicket({ ticketId: ticket.id, reply: 'It is in your wallet.' });

  expect(await findDetail('Reply from support')).toBe('It is in your wallet.');
  expect(await findDetail('Answered')).toBe('Where is my pay?');
});

test('the list omits the tickets of other workers', async () => {
  const { firestore, id: workerId } = await createApprovedWorker();
  await createTicket(firestore, { workerId, taskId: null, message: 'Where is my pay?' });
  await openSupport();

  await pressControl('Your messages');

  expect(await findText('Messages that you send us will appear here.')).toBeOnTheScreen();
});

test('a message over the limit is refused with the limit', async () => {
  await openSupport();
  await pressControl('Write to us');
  await enterText('Your message', 'a'.repeat(2001));

  await pressControl('Send');

  expect(await findErrorTexts()).toEqual(['A message can have up to 2000 characters.']);
});

test('the hardware back button asks before it discards a message', async () => {
  await openSupport();
  await pressControl('Write to us');
  await enterText('Your message', 'Where is');

  pressHardwareBack();
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Where is');
});

test('a retry after a timeout sends no second ticket', async () => {
  await openSupport();
  await pressControl('Write to us');
  await enterText('Your message', 'Where is my pay?');
  await setFirestoreConnected(false);
  await pressControl('Send');
  await findRole('button', 'Send', { busy: true });
  advanceTime(15 * SECOND_MS);
  await findRole('alert', NETWORK_ERROR_TEXT);

  await pressControl('Send');
  await setFirestoreConnected(true);
  await findRole('heading', 'Message sent');

  expect(await readCollection('supportTickets')).toHaveLength(1);
});

test('Send is disabled with no network', async () => {
  await openSupport();
  await pressControl('Write to us');

  await setAirplaneMode(true);

  expect(await findRole('button', 'Send')).toBeDisabled();
});

test('a common question expands to its answer, with the payout time of the operator', async () => {
  deviceServices.operator.payoutWorkingDays = 3;
  await openSupport();

  await pressControl('When do I get paid?');

  expect(await findText(/^Pay reaches your wallet/)).toHaveTextContent(
    /Withdraw ₹100 or more, and it reaches your account within 3 working days/,
  );
  expect(screen.queryByText(/never asks you for money/)).not.toBeOnTheScreen();
});

test('the contact rows open the dialer and the mail app', async () => {
  Object.assign(deviceServices.operator, {
    supportPhone: '+911100000000',
    supportEmail: 'help@example.com',
  });
  await openSupport();

  await pressControl('Call us');
  await pressControl('Email us');

  expect(device.openedUrls).toEqual(['tel:+911100000000', 'mailto:help@example.com']);
});
