import { screen } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';

import { createApprovedWorker, createReviewer, readById } from '@/test/support';
import {
  device,
  enterText,
  findText,
  pressControl,
  restartApp,
  setUpApp,
  waitForTextRemoval,
} from '@/test/support/app';

import {
  BANK_DETAILS,
  createWithdrawal,
  findDetail,
  findErrorTexts,
  getMatchingTexts,
} from '../screen-helpers';

import { startStaffApp, submitReason } from './staff-flows';

setUpApp();

const METHOD_CHANGED_TEXT = 'The payout method was changed after the profile was submitted.';

async function lockAsOtherReviewer(withdrawalId) {
  const otherReviewer = await createReviewer({ phone: '9812345678' });
  await otherReviewer.api.lockWithdrawal({ withdrawalId, checkedUnlockCount: 0 });
  return otherReviewer;
}

async function openWithdrawal() {
  const worker = await createApprovedWorker();
  const withdrawalId = await createWithdrawal(worker, 125_050);
  const reviewer = await startStaffApp(`/staff/withdrawals/${withdrawalId}`);
  return { worker, withdrawalId, reviewer };
}

async function copyField(label) {
  await pressControl(`Copy ${label}`);
  return device.clipboardText;
}

async function recordPayment(reference) {
  await pressControl('Lock and show details');
  await pressControl('Mark as paid');
  await enterText('Bank reference', reference);
  await pressControl('Record payment');
}

test('the queue lists the open withdrawals oldest first and marks a locked one', async () => {
  const worker = await createApprovedWorker();
  await createWithdrawal(worker, 10_000, 'paid');
  await lockAsOtherReviewer(await createWithdrawal(worker, 30_000));
  await createWithdrawal(await createApprovedWorker(), 20_000);

  await startStaffApp('/staff/withdrawals');
  await findText(/^₹/);

  expect(getMatchingTexts(/^₹|^Locked$/)).toEqual(['₹300', 'Locked', '₹200']);
});

test('the payout details appear only after the lock is taken', async () => {
  const { withdrawalId, reviewer } = await openWithdrawal();
  await findText('₹1,250.50');
  expect(screen.queryByText('ravi@okbank')).not.toBeOnTheScreen();

  await pressControl('Lock and show details');

  expect(await findDetail('UPI ID')).toBe('ravi@okbank');
  expect(getMatchingTexts(/was changed|may have paid/)).toEqual([]);
  expect(await readById('withdrawals', withdrawalId)).toMatchObject({
    lock: { reviewerId: reviewer.id },
  });
});

describe('to a bank account that was added after approval', () => {
  async function lockBankWithdrawal() {
    const worker = await createApprovedWorker();
    await worker.api.savePayoutMethod({ ...BANK_DETAILS, holderName: 'Sunita Devi' });
    const withdrawalId = await createWithdrawal(worker, 125_050);
    await startStaffApp(`/staff/withdrawals/${withdrawalId}`);
    await pressControl('Lock and show details');
    return withdrawalId;
  }

  test('the change and the different name are shown', async () => {
    await lockBankWithdrawal();

    expect(await findDetail('Name match')).toBe('Different');
    expect(screen.getByText(METHOD_CHANGED_TEXT)).toBeOnTheScreen();
  });

  test('Copy gives each detail as a bank app accepts it', async () => {
    const withdrawalId = await lockBankWithdrawal();

    expect(await copyField('Amount')).toBe('1250.50');
    expect(await copyField('Account number')).toBe('001234567890');
    expect(await copyField('IFSC')).toBe('SBIN0001234');
    expect(await copyField('Account holder')).toBe('Sunita Devi');
    expect(await copyField('Transfer remark')).toBe(withdrawalId);
  });
});

test('recording a payment opens the next withdrawal that nobody has locked', async () => {
  const { withdrawalId } = await openWithdrawal();
  await lockAsOtherReviewer(await createWithdrawal(await createApprovedWorker(), 20_000));
  await createWithdrawal(await createApprovedWorker(), 30_000);

  await recordPayment('utr 1234 5678');
  await findText('₹300');

  expect(screen.getByRole('button', { name: 'Lock and show details' })).toBeEnabled();
  expect(await readById('withdrawals', withdrawalId)).toMatchObject({
    status: 'paid',
    providerPayoutId: 'UTR12345678',
  });
});

test('a malformed bank reference is refused', async () => {
  await openWithdrawal();

  await recordPayment('123');

  expect(await findErrorTexts()).toEqual(['A bank reference has 6 to 40 letters and digits.']);
});

test('recording a failure returns the amount to the wallet', async () => {
  const { worker } = await openWithdrawal();
  await pressControl('Lock and show details');

  await submitReason('Mark as failed', 'Account is in another name', 'Record failure');
  await findText('No withdrawals are waiting.');

  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 125_050,
    openWithdrawalId: null,
  });
});

test('after a restart, the holder of the lock gets the details with a warning', async () => {
  await openWithdrawal();
  await pressControl('Lock and show details');
  await findText('ravi@okbank');

  await restartApp({ url: '/staff/withdrawals' });
  await pressControl('₹1,250.50');
  await pressControl('Show transfer details');

  expect(await findText(/^You locked this on .* may have paid it/)).toBeOnTheScreen();
  expect(await findDetail('UPI ID')).toBe('ravi@okbank');
});

test('the lock of another reviewer shows their number and no details', async () => {
  const { withdrawalId } = await openWithdrawal();
  await lockAsOtherReviewer(withdrawalId);

  await pressControl('See who locked it');

  expect(await findText(/has locked this withdrawal/)).toHaveTextContent(/^\+91 98123 45678/);
  expect(screen.queryByText('ravi@okbank')).not.toBeOnTheScreen();
});

test('the lock of a reviewer whose account is deleted shows "Another reviewer"', async () => {
  const { withdrawalId } = await openWithdrawal();
  const holder = await lockAsOtherReviewer(withdrawalId);
  await getAuth().deleteUser(holder.id);

  await pressControl('See who locked it');

  expect(await findText(/has locked this withdrawal/)).toHaveTextContent(/^Another reviewer/);
});

test('after an unlock, the details need a check of the bank statement', async () => {
  const { withdrawalId } = await openWithdrawal();
  await lockAsOtherReviewer(withdrawalId);
  await submitReason('Unlock', 'Reviewer is not available', 'Unlock withdrawal');

  await pressControl('Lock and show details');

  expect(await findText(/held this before/)).toHaveTextContent(
    /^\+91 98123 45678 .* Reviewer is not available$/,
  );
  expect(screen.queryByText('ravi@okbank')).not.toBeOnTheScreen();
  await pressControl('The statement shows no transfer');
  expect(await findDetail('UPI ID')).toBe('ravi@okbank');
});

test('the details disappear when another reviewer removes the lock', async () => {
  const otherReviewer = await createReviewer();
  const { withdrawalId, reviewer } = await openWithdrawal();
  await pressControl('Lock and show details');
  await findText('ravi@okbank');

  await otherReviewer.api.unlockWithdrawal({
    withdrawalId,
    holderId: reviewer.id,
    reason: 'locked_by_mistake',
  });
  await waitForTextRemoval('ravi@okbank');

  expect(screen.queryByRole('button', { name: 'Mark as paid' })).not.toBeOnTheScreen();
});

test('a paid withdrawal that the bank returns is marked as failed and reversed', async () => {
  const worker = await createApprovedWorker();
  await createWithdrawal(worker, 20_000, 'paid');
  await startStaffApp('/staff/withdrawals');
  await pressControl('Paid', 'radio');
  await pressControl('₹200');

  await submitReason('Mark as failed', 'The bank returned the money', 'Record failure');
  await waitForTextRemoval('Mark as failed');

  expect(await findDetail('Status')).toBe('Failed');
  expect(await findDetail('Reason')).toBe('The bank returned the money');
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 20_000 });
});
