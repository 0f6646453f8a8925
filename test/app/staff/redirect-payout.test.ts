import { screen } from '@testing-library/react-native';

import {
  createUnpaidDeactivatedWorker,
  runDeletionJob,
} from '@/test/functions/deletion/deletion-helpers';
import { addBalance, createApprovedWorker, createReviewer, payoutGateway } from '@/test/support';
import { findText, loseNextResponse, pressControl, setUpApp } from '@/test/support/app';

import {
  BANK_DETAILS,
  createWithdrawal,
  enterBankDetails,
  findDetail,
  findErrorTexts,
} from '../screen-helpers';

import { startStaffApp, submitReason } from './staff-flows';

setUpApp();

const SECOND_REVIEWER_TEXT = 'You entered this account, so another reviewer must pay it.';

describe('from the ticket of an unpaid balance', () => {
  beforeEach(async () => {
    await createUnpaidDeactivatedWorker(5_000);
    await startStaffApp('/staff/tickets');
    await pressControl('A deleted account is still owed money.');
    await findText('Your reply');
    await pressControl('Deleted account');
    await pressControl('Pay to another account');
    await enterBankDetails();
    await pressControl('Identity checked by email', 'radio');
  });

  test('the new withdrawal opens, and its author cannot lock it', async () => {
    await pressControl('Send ₹50 for payment');

    expect(await findText(SECOND_REVIEWER_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Lock and show details' })).not.toBeOnTheScreen();
  });

  test('a withdrawal that the job opens is reported, and the input stays', async () => {
    await runDeletionJob(31);

    expect(await findText(/^A withdrawal is open/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Account number')).toHaveDisplayValue('0012 3456 7890');
  });

  test('after a lost response, the form links to the new withdrawal', async () => {
    loseNextResponse('redirectPayout');

    await pressControl('Send ₹50 for payment');
    await pressControl('View withdrawal');

    expect(await findText(SECOND_REVIEWER_TEXT)).toBeOnTheScreen();
  });

  test('a refused account shows the cause and keeps the input', async () => {
    await payoutGateway.configure({ isMethodValid: false });

    await pressControl('Send ₹50 for payment');

    expect(await findErrorTexts()).toEqual([
      'These details could not be verified. Check them and try again.',
    ]);
    expect(screen.getByLabelText('Account number')).toHaveDisplayValue('0012 3456 7890');
  });
});

async function createRedirectedWithdrawal() {
  const worker = await createUnpaidDeactivatedWorker(5_000);
  const firstReviewer = await createReviewer();
  const { withdrawalId } = await firstReviewer.api.redirectPayout({
    requestId: 'request-1',
    workerId: worker.id,
    details: BANK_DETAILS,
    reason: 'identified_by_email',
  });
  return withdrawalId;
}

test('a settlement does not open a redirected withdrawal next', async () => {
  await createRedirectedWithdrawal();
  const withdrawalId = await createWithdrawal(await createApprovedWorker(), 20_000);
  await createWithdrawal(await createApprovedWorker(), 30_000);
  await startStaffApp(`/staff/withdrawals/${withdrawalId}`);
  await pressControl('Lock and show details');

  await submitReason('Mark as failed', 'Account or UPI ID is not valid', 'Record failure');
  await findText('₹300');

  expect(screen.getByRole('button', { name: 'Lock and show details' })).toBeEnabled();
});

test('a second reviewer gets the details with a warning that staff entered them', async () => {
  await startStaffApp(`/staff/withdrawals/${await createRedirectedWithdrawal()}`);

  await pressControl('Lock and show details');

  expect(await findDetail('Account number')).toBe('001234567890');
  expect(
    screen.getByText(/^Another reviewer entered .* Identity checked by email$/),
  ).toBeOnTheScreen();
});

test('a worker who has an account has no "Pay to another account" button', async () => {
  const worker = await createApprovedWorker();
  await addBalance(worker, 15_000);

  await startStaffApp(`/staff/workers/${worker.id}`);
  await findText('Balance');

  expect(screen.queryByRole('button', { name: 'Pay to another account' })).not.toBeOnTheScreen();
});
