import { screen } from '@testing-library/react-native';

import { createUnpaidDeactivatedWorker } from '@/test/functions/deletion/deletion-helpers';
import { addBalance, createApprovedWorker, createReviewer, payoutGateway } from '@/test/support';
import { findText, loseNextResponse, pressControl, setUpApp } from '@/test/support/app';

import { BANK_DETAILS, enterBankDetails, findDetail, findErrorTexts } from '../screen-helpers';

import { startStaffApp } from './staff-flows';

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

  test('the withdrawal opens when the response is lost', async () => {
    loseNextResponse('redirectPayout');

    await pressControl('Send ₹50 for payment');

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

test('a second reviewer gets the details with a warning that staff entered them', async () => {
  const worker = await createUnpaidDeactivatedWorker(5_000);
  const firstReviewer = await createReviewer();
  const { withdrawalId } = await firstReviewer.api.redirectPayout({
    requestId: 'request-1',
    workerId: worker.id,
    details: BANK_DETAILS,
    reason: 'identified_by_email',
  });
  await startStaffApp(`/staff/withdrawals/${withdrawalId}`);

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
