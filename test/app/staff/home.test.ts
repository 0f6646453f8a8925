import { within } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createTicket } from '@/lib/api/support';
import {
  createActiveTask,
  createApprovedWorker,
  createDraftWorker,
  createPendingWorker,
  createTaskInReview,
} from '@/test/support';
import {
  advanceTime,
  findRole,
  findText,
  openRoute,
  pressControl,
  setUpApp,
  startApp,
  waitForScreen,
} from '@/test/support/app';

import { createWithdrawal, getMatchingTexts } from '../screen-helpers';

import { startStaffApp } from './staff-flows';

setUpApp();

async function findQueueCount(title) {
  const row = await findRole('button', title);
  return waitForScreen(() => Number(within(row).getByText(/^\d+$/).props.children));
}

function createTaskAcceptedBefore(worker, minutes) {
  return createActiveTask(worker, {
    estMinutes: 30,
    payPaise: 100 * minutes,
    acceptedAt: new Date(Date.now() - minutes * MINUTE_MS),
  });
}

test('a reviewer lands on the queues, each with its count', async () => {
  const worker = await createApprovedWorker();
  await Promise.all([createPendingWorker(), createPendingWorker(), createDraftWorker()]);
  await createTaskInReview(worker);
  await createWithdrawal(worker, 20_000, 'paid');
  await createWithdrawal(worker, 20_000);
  await Promise.all(
    ['First', 'Second', 'Third'].map((message) =>
      createTicket(worker.firestore, { workerId: worker.id, taskId: null, message }),
    ),
  );
  await createActiveTask(worker);

  await startStaffApp();

  expect(await findQueueCount('Review queue')).toBe(2);
  expect(await findQueueCount('Proof review')).toBe(1);
  expect(await findQueueCount('Withdrawals')).toBe(1);
  expect(await findQueueCount('Tickets')).toBe(3);
  expect(await findQueueCount('Overdue tasks')).toBe(0);
});

test('a count is refreshed after 15 s', async () => {
  await startStaffApp();
  await findQueueCount('Review queue');
  await createPendingWorker();

  advanceTime(15 * SECOND_MS);

  expect(await findRole('button', '1')).toHaveTextContent(/Review queue/);
});

test('a count is refreshed on return from its queue', async () => {
  await startStaffApp();
  await findQueueCount('Review queue');
  await pressControl('Review queue');
  await findText('No profiles are waiting.');
  await createPendingWorker();

  await pressControl('Back');

  expect(await findRole('button', '1')).toHaveTextContent(/Review queue/);
});

test('the overdue queue lists only an active task past twice its estimate', async () => {
  await createTaskAcceptedBefore(await createApprovedWorker(), 55);
  await createTaskAcceptedBefore(await createApprovedWorker(), 61);
  await startStaffApp();

  await pressControl('Overdue tasks');
  await findText(/^₹/);

  expect(getMatchingTexts(/^₹/)).toEqual(['₹61']);
});

test.each(['/staff', '/staff/tasks/new', '/staff/withdrawals/withdrawal-1'])(
  'a worker who starts the app at %s is sent Home',
  async (url) => {
    await startApp({ user: await createApprovedWorker(), url });

    expect(await findRole('heading', 'Hello, Ravi Kumar')).toBeOnTheScreen();
  },
);

test('a worker who follows a staff link while the app runs is sent Home', async () => {
  await startApp({ user: await createApprovedWorker(), url: '/wallet' });
  await findText('Transactions');

  openRoute('/staff/profiles');

  expect(await findRole('heading', 'Hello, Ravi Kumar')).toBeOnTheScreen();
});

test('a signed-out user who opens a staff link sees Sign-in', async () => {
  await startApp({ url: '/staff/profiles' });

  expect(await findRole('button', 'Send code')).toBeOnTheScreen();
});

test('a reviewer who opens a worker link is sent to the queues', async () => {
  await startStaffApp('/wallet');

  expect(await findRole('heading', 'Waiting for you')).toBeOnTheScreen();
});

test('a link to a missing item shows not_found, and Back opens the queues', async () => {
  await startStaffApp('/staff/tasks/missing');
  await findText('This is no longer available.');

  await pressControl('Back');

  expect(await findRole('heading', 'Waiting for you')).toBeOnTheScreen();
});

test('a reviewer can sign out', async () => {
  await startStaffApp();

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expect(await findRole('button', 'Send code')).toBeOnTheScreen();
});
