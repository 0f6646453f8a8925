import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { addMilliseconds, DAY_MS, getWeekDates, MINUTE_MS } from '@/domain/time';
import { getRef } from '@/functions/src/firestore';
import { buildEntry } from '@/test/domain/fixtures';
import {
  addBalance,
  createActiveTask,
  createApprovedWorker,
  createReviewer,
  createTaskInReview,
} from '@/test/support';
import {
  findRole,
  findText,
  pressControl,
  setUpApp,
  startApp,
  waitForTextRemoval,
} from '@/test/support/app';

import { createWithdrawal, findDetail, getMatchingTexts } from '../screen-helpers';

setUpApp();

const SIGNED_AMOUNT = /^[+−]₹/;

function openWallet(worker) {
  return startApp({ user: worker, url: '/wallet' });
}

/** Stores entries of ₹1, ₹2 and so on, each a minute older than the one before. */
function storeEntries(workerId, entryCount) {
  const entries = Array.from({ length: entryCount }, (_, index) =>
    buildEntry({
      id: `earning_${index}`,
      workerId,
      amountPaise: 100 * (index + 1),
      at: new Date(Date.now() - index * MINUTE_MS),
    }),
  );
  return Promise.all(entries.map((entry) => getRef('ledgerEntries', entry.id).create(entry)));
}

test('an empty wallet shows the empty state', async () => {
  await openWallet(await createApprovedWorker());

  expect(await findText('Complete a task, and your pay will appear here.')).toBeOnTheScreen();
});

test('a proof in review counts as pending, not as balance', async () => {
  const worker = await createApprovedWorker();
  await addBalance(worker, 12_500_050);
  await createTaskInReview(worker, { payPaise: 15_000 });

  await openWallet(worker);

  expect(await findDetail('Balance')).toBe('₹1,25,000.50');
  expect(screen.getByText('Pending: ₹150')).toBeOnTheScreen();
  expect(await findRole('button', '+₹150')).toHaveTextContent(/In review/);
});

test('the chart shows the earnings of this week by day in Asia/Kolkata', async () => {
  const worker = await createApprovedWorker();
  const weekStart = new Date(`${getWeekDates(new Date())[0]}T00:00:00+05:30`);
  await addBalance(worker, 90_000, addMilliseconds(weekStart, -1));
  await addBalance(worker, 10_000, weekStart);
  await addBalance(worker, 5_000, addMilliseconds(weekStart, DAY_MS - 1));
  await addBalance(worker, 30_000, addMilliseconds(weekStart, DAY_MS));

  await openWallet(worker);

  expect(await findDetail('Earned this week')).toBe('₹450');
  expect(screen.getAllByRole('img').map((bar) => bar.props['aria-label'])).toEqual([
    'Mon: ₹150',
    'Tue: ₹300',
    'Wed: ₹0',
    'Thu: ₹0',
    'Fri: ₹0',
    'Sat: ₹0',
    'Sun: ₹0',
  ]);
});

test('a new earning appears at the top of the ledger', async () => {
  const worker = await createApprovedWorker();
  await addBalance(worker, 10_000);
  await openWallet(worker);
  await findText('+₹100');

  await addBalance(worker, 25_000);
  await findText('+₹250');

  expect(getMatchingTexts(SIGNED_AMOUNT)).toEqual(['+₹250', '+₹100']);
});

test('the ledger loads 20 entries, and Show more loads the rest', async () => {
  const worker = await createApprovedWorker();
  await storeEntries(worker.id, 25);
  await openWallet(worker);
  await findText('Show more');
  // The list mounts only the rows near its viewport, so the loaded rows are counted in its data.
  const getRowCount = () => screen.UNSAFE_getByType(FlatList).props.data.length;
  expect(getRowCount()).toBe(20);

  await pressControl('Show more');
  await waitForTextRemoval('Show more');

  expect(getRowCount()).toBe(25);
});

test('an earning opens its task', async () => {
  const worker = await createApprovedWorker();
  await addBalance(worker, 15_000);
  await openWallet(worker);

  await pressControl('+₹150');

  expect(await findRole('heading', 'You earned ₹150')).toBeOnTheScreen();
  expect(screen.getByText('Sharma Store, Paharganj')).toBeOnTheScreen();
});

test.each(['Withdrawal', 'Withdrawal returned'])(
  'the row "%s" opens its withdrawal',
  async (title) => {
    const worker = await createApprovedWorker();
    const withdrawalId = await createWithdrawal(worker, 20_000, 'failed');
    await openWallet(worker);

    await pressControl(title);

    expect(await findDetail('Transfer remark')).toBe(withdrawalId);
    expect(await findDetail('Reason')).toBe('Account closed');
  },
);

test('an adjustment for a task that the worker left shows its reason and opens an explanation', async () => {
  const [worker, reviewer] = await Promise.all([createApprovedWorker(), createReviewer()]);
  const { id: taskId } = await createActiveTask(worker);
  await worker.api.skipTask({ taskId, reason: 'unsafe', at: new Date().toISOString() });
  await reviewer.api.adjustBalance({
    requestId: randomUUID(),
    taskId,
    workerId: worker.id,
    amountPaise: 4_000,
    reason: 'dispute_settled',
  });
  await openWallet(worker);

  await pressControl(/Dispute settled/);

  expect(
    await findText('You left this task, so its details are no longer shown.'),
  ).toBeOnTheScreen();
});
