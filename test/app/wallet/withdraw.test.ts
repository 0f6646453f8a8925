import { screen } from '@testing-library/react-native';

import {
  addBalance,
  createApprovedWorker,
  createReviewer,
  payoutGateway,
  readById,
  readCollection,
  waitForTriggers,
} from '@/test/support';
import {
  enterText,
  findRole,
  findText,
  holdNextRequest,
  loseNextResponse,
  pressControl,
  restartApp,
  setAirplaneMode,
  setUpApp,
  startApp,
} from '@/test/support/app';

import { findDetail, findErrorTexts, NETWORK_ERROR_TEXT } from '../screen-helpers';

setUpApp();

async function openWithdrawForm(balancePaise) {
  const worker = await createApprovedWorker();
  await addBalance(worker, balancePaise);
  await payoutGateway.configure({ outcome: 'processing' });
  await startApp({ user: worker, url: '/wallet' });
  await pressControl('Withdraw');
  await findText('ravi@okbank');
  return worker;
}

async function confirmAmount(amount) {
  await enterText('Amount', amount);
  await pressControl('Continue');
  await pressControl('Confirm');
}

test.each([
  [125_050, '₹1,250.50', 125_050],
  [12_500_000, '₹1,00,000', 10_000_000],
])('Withdraw all of %d paise withdraws %s', async (balancePaise, amountText, amountPaise) => {
  await openWithdrawForm(balancePaise);

  await pressControl('Withdraw all');
  await pressControl('Continue');
  await findRole('heading', `Withdraw ${amountText}?`);
  await pressControl('Confirm');
  await findRole('heading', `${amountText} is on its way`);

  expect(await readCollection('withdrawals')).toMatchObject([{ amountPaise }]);
});

test('an amount above the balance is refused before the confirmation', async () => {
  await openWithdrawForm(50_000);
  await enterText('Amount', '500.01');

  await pressControl('Continue');

  expect(await findErrorTexts()).toEqual(['This is more than your balance.']);
  expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
});

test('pay that arrives while the form is open can be withdrawn', async () => {
  const worker = await openWithdrawForm(20_000);
  await addBalance(worker, 30_000);
  await findText('₹500');

  await confirmAmount('५००');

  expect(await findRole('heading', '₹500 is on its way')).toBeOnTheScreen();
});

test('the status changes from the payout time to the bank reference when staff pay', async () => {
  const reviewer = await createReviewer();
  await openWithdrawForm(50_000);
  await confirmAmount('200');
  const withdrawalId = await findDetail('Transfer remark');
  await findText('It will reach your account within one working day.');

  await reviewer.api.lockWithdrawal({ withdrawalId, checkedUnlockCount: 0 });
  await reviewer.api.settleWithdrawal({
    withdrawalId,
    settlement: { status: 'paid', providerPayoutId: 'UTR123456' },
  });

  expect(await findDetail('Bank reference')).toBe('UTR123456');
  expect(screen.getByRole('heading', { name: '₹200 paid' })).toBeOnTheScreen();
});

test('the wallet tracks an open withdrawal instead of offering another', async () => {
  await openWithdrawForm(50_000);
  await confirmAmount('200');

  await pressControl('Back to wallet');
  await findRole('button', 'Track your withdrawal');

  expect(await findDetail('Balance')).toBe('₹300');
  expect(screen.queryByRole('button', { name: 'Withdraw' })).not.toBeOnTheScreen();
});

test('after a start with no network, the wallet shows the balance and disables Withdraw', async () => {
  await openWithdrawForm(50_000);
  await setAirplaneMode(true);

  await restartApp({ url: '/wallet' });

  expect(await findDetail('Balance')).toBe('₹500');
  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
  expect(await findText(NETWORK_ERROR_TEXT)).toBeOnTheScreen();
});

test('the ledger loads without Retry when the network returns', async () => {
  await openWithdrawForm(50_000);
  await setAirplaneMode(true);
  await restartApp({ url: '/wallet' });
  await findText(NETWORK_ERROR_TEXT);

  await setAirplaneMode(false);

  expect(await findText('+₹500')).toBeOnTheScreen();
});

test('losing the network disables Confirm', async () => {
  await openWithdrawForm(50_000);
  await pressControl('Withdraw all');
  await pressControl('Continue');

  await setAirplaneMode(true);

  expect(await findRole('button', 'Confirm')).toBeDisabled();
});

test('Confirm cannot be pressed again during a slow request', async () => {
  await openWithdrawForm(50_000);
  holdNextRequest('requestWithdrawal');

  await confirmAmount('200');

  expect(await findRole('button', 'Confirm', { busy: true })).toBeDisabled();
});

test('the confirmation cannot be closed during its request', async () => {
  await openWithdrawForm(50_000);
  const request = holdNextRequest('requestWithdrawal');
  await confirmAmount('200');
  await findRole('button', 'Confirm', { busy: true });

  await pressControl('Close');
  request.release();

  expect(await findRole('heading', '₹200 is on its way')).toBeOnTheScreen();
});

test('a retry after a lost response opens the paid withdrawal and makes no second one', async () => {
  const worker = await openWithdrawForm(50_000);
  await payoutGateway.configure({ outcome: 'paid' });
  loseNextResponse('requestWithdrawal');
  await confirmAmount('200');
  await findRole('alert', NETWORK_ERROR_TEXT);
  await waitForTriggers();

  await pressControl('Confirm');
  await findRole('heading', '₹200 paid');

  expect(await readCollection('withdrawals')).toHaveLength(1);
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 30_000 });
});
