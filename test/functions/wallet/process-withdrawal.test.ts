import { processWithdrawal } from '@/functions/src/wallet/process-withdrawal';
import {
  backendServices,
  createReviewer,
  getPushMessages,
  pauseTriggers,
  payoutGateway,
  readById,
  setUpBackend,
  type TestUser,
  waitForTriggers,
} from '@/test/support';

import { BANK_DETAILS } from '../workers/applicants';

import {
  acquireLock,
  createFundedWorker,
  FAILURE,
  PAYMENT,
  readLedger,
  runWithdrawalRetry,
  withdrawAmount,
} from './withdrawals';

setUpBackend();

const DEBITED_LEDGER = [
  ['task_earning', 50_000],
  ['withdrawal', -50_000],
];
const REVERSED_LEDGER = [...DEBITED_LEDGER, ['reversal', 50_000]];
let worker: TestUser;

beforeEach(async () => {
  worker = await createFundedWorker(50_000);
});

test('a payment stores the bank reference and closes the withdrawal', async () => {
  const withdrawalId = await withdrawAmount(worker, 50_000);

  expect(await readById('withdrawals', withdrawalId)).toMatchObject({
    status: 'paid',
    providerPayoutId: `UTR${withdrawalId}`,
  });
  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 0,
    openWithdrawalId: null,
  });
  expect(await readLedger(worker)).toEqual(DEBITED_LEDGER);
});

test('a payment goes to the most recently saved method', async () => {
  await worker.api.savePayoutMethod(BANK_DETAILS);

  await withdrawAmount(worker, 50_000);

  const [payment] = await payoutGateway.getPayments();
  expect(await readById('fundAccounts', payment!.providerFundAccountId)).toMatchObject({
    details: BANK_DETAILS,
  });
});

test('a failure stores the reason and restores the balance with a reversal', async () => {
  await payoutGateway.configure({ outcome: 'failed', failureReason: 'Account closed' });

  const withdrawalId = await withdrawAmount(worker, 50_000);

  expect(await readById('withdrawals', withdrawalId)).toMatchObject({
    status: 'failed',
    failureReason: 'Account closed',
  });
  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 50_000,
    openWithdrawalId: null,
  });
  expect(await readLedger(worker)).toEqual(REVERSED_LEDGER);
});

test.each(['processing', 'error_before_payment', 'timeout_after_payment'] as const)(
  'the outcome %s leaves the withdrawal processing with no reversal',
  async (outcome) => {
    await payoutGateway.configure({ outcome });

    const withdrawalId = await withdrawAmount(worker, 50_000);

    expect(await readById('withdrawals', withdrawalId)).toMatchObject({ status: 'processing' });
    expect(await readLedger(worker)).toEqual(DEBITED_LEDGER);
  },
);

test('a timeout after the payment leads to one payment and no reversal', async () => {
  await payoutGateway.configure({ outcome: 'timeout_after_payment' });
  const withdrawalId = await withdrawAmount(worker, 50_000);

  await runWithdrawalRetry();

  expect(await readById('withdrawals', withdrawalId)).toMatchObject({ status: 'paid' });
  expect(await payoutGateway.getPayCalls()).toEqual([withdrawalId, withdrawalId]);
  expect(await payoutGateway.getPayments()).toHaveLength(1);
  expect(await readLedger(worker)).toEqual(DEBITED_LEDGER);
});

test('a definite failure on a retry writes the reversal', async () => {
  await payoutGateway.configure({ outcome: 'error_before_payment' });
  await withdrawAmount(worker, 50_000);
  await payoutGateway.configure({ outcome: 'failed' });

  await runWithdrawalRetry();

  expect(await readLedger(worker)).toEqual(REVERSED_LEDGER);
});

test.each([
  ['paid', DEBITED_LEDGER],
  ['failed', REVERSED_LEDGER],
] as const)(
  'a late trigger has no effect on a withdrawal that a retry marked %s',
  async (outcome, expectedLedger) => {
    await payoutGateway.configure({ outcome });
    await pauseTriggers();
    const { withdrawalId } = await worker.api.requestWithdrawal({
      requestId: 'request-1',
      amountPaise: 50_000,
    });
    await runWithdrawalRetry();
    const { status } = await readById('withdrawals', withdrawalId);

    await waitForTriggers();

    expect(status).toBe(outcome);
    expect(await payoutGateway.getPayCalls()).toHaveLength(1);
    expect(await getPushMessages()).toHaveLength(1);
    expect(await readLedger(worker)).toEqual(expectedLedger);
  },
);

test("the gateway's result is ignored when a reviewer settles during the call", async () => {
  await payoutGateway.configure({ outcome: 'processing' });
  const withdrawalId = await withdrawAmount(worker, 50_000);
  const reviewer = await createReviewer();
  async function failAfterStaffPayment() {
    await acquireLock(reviewer, withdrawalId);
    await reviewer.api.settleWithdrawal({ withdrawalId, settlement: PAYMENT });
    return FAILURE;
  }

  await processWithdrawal(withdrawalId, {
    ...backendServices,
    payoutGateway: { ...payoutGateway, pay: failAfterStaffPayment },
  });

  expect(await readById('withdrawals', withdrawalId)).toMatchObject(PAYMENT);
  expect(await readLedger(worker)).toEqual(DEBITED_LEDGER);
});
