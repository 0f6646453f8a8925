import { getRef } from '@/functions/src/firestore';
import {
  getRefusalCode,
  pauseTriggers,
  payoutGateway,
  readById,
  readCollection,
  setUpBackend,
  waitForTriggers,
} from '@/test/support';

import { callConcurrently, countOutcome } from '../call-outcomes';

import {
  createFundedWorker,
  createOpenWithdrawal,
  readLedger,
  withdrawAmount,
} from './withdrawals';

setUpBackend();

const REQUEST = { requestId: 'request-1', amountPaise: 10_000 };

test('a withdrawal debits the balance before the gateway is called', async () => {
  const worker = await createFundedWorker(50_000);
  await pauseTriggers();

  const { withdrawalId } = await worker.api.requestWithdrawal(REQUEST);

  expect(await readById('withdrawals', withdrawalId)).toMatchObject({
    workerId: worker.id,
    status: 'requested',
    amountPaise: 10_000,
  });
  expect(await readById('ledgerEntries', `withdrawal_${withdrawalId}`)).toMatchObject({
    amountPaise: -10_000,
    state: 'available',
    withdrawalId,
  });
  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 40_000,
    openWithdrawalId: withdrawalId,
  });
});

test.each([
  [9_999, 'amount_below_minimum'],
  [-10_000, 'amount_below_minimum'],
  [50_001, 'amount_exceeds_balance'],
  [10_000_001, 'amount_above_maximum'],
  [1e21, 'invalid_request'],
  [10_000.5, 'invalid_request'],
  ['10000', 'invalid_request'],
  [null, 'invalid_request'],
])('amountPaise %j is refused with %s and changes nothing', async (amountPaise, expected) => {
  const worker = await createFundedWorker(50_000);

  const errorCode = await getRefusalCode(withdrawAmount(worker, amountPaise as number));

  expect(errorCode).toBe(expected);
  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 50_000,
    openWithdrawalId: null,
  });
  expect(await readLedger(worker)).toEqual([['task_earning', 50_000]]);
  expect(await readCollection('withdrawals')).toEqual([]);
});

test('a withdrawal needs a validated payout method', async () => {
  const worker = await createFundedWorker();
  await getRef('workers', worker.id).update({ payoutMethodId: null });

  expect(await getRefusalCode(withdrawAmount(worker, 10_000))).toBe('payout_method_missing');
});

test('a second withdrawal is refused while the first is open', async () => {
  const { worker } = await createOpenWithdrawal();

  expect(await getRefusalCode(withdrawAmount(worker, 10_000))).toBe('withdrawal_already_open');
});

test.each(['processing', 'paid', 'failed'] as const)(
  'a repeated request returns the first withdrawal when it is %s',
  async (outcome) => {
    await payoutGateway.configure({ outcome });
    const worker = await createFundedWorker();
    const firstResponse = await worker.api.requestWithdrawal(REQUEST);
    await waitForTriggers();

    const secondResponse = await worker.api.requestWithdrawal(REQUEST);

    expect(secondResponse).toEqual(firstResponse);
    expect(await readCollection('withdrawals')).toMatchObject([{ status: outcome }]);
  },
);

test('two workers with the same requestId each get a withdrawal', async () => {
  const [firstWorker, secondWorker] = await Promise.all([
    createFundedWorker(),
    createFundedWorker(),
  ]);

  await firstWorker.api.requestWithdrawal(REQUEST);
  await secondWorker.api.requestWithdrawal(REQUEST);

  expect(await readCollection('withdrawals')).toHaveLength(2);
});

test('of 20 concurrent withdrawals of the whole balance, one succeeds', async () => {
  const worker = await createFundedWorker(50_000);

  const outcomes = await callConcurrently(20, (index) =>
    worker.api.requestWithdrawal({ requestId: `request-${index}`, amountPaise: 50_000 }),
  );
  await waitForTriggers();

  expect(countOutcome(outcomes, 'ok')).toBe(1);
  expect(await payoutGateway.getPayments()).toMatchObject([{ amountPaise: 50_000 }]);
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 0 });
});
