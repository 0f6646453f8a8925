import type { Settlement } from '@/domain/withdrawal';
import {
  createReviewer,
  getPushMessages,
  getRefusalCode,
  readById,
  setUpBackend,
  type TestUser,
} from '@/test/support';

import {
  acquireLock,
  BANK_RETURN,
  createOpenWithdrawal,
  FAILURE,
  PAYMENT,
  readLedger,
  withdrawAmount,
} from './withdrawals';

setUpBackend();

const DEBITED_LEDGER = [
  ['task_earning', 50_000],
  ['withdrawal', -20_000],
];
const REVERSED_LEDGER = [...DEBITED_LEDGER, ['reversal', 20_000]];
let worker: TestUser;
let holder: TestUser;
let otherReviewer: TestUser;
let withdrawalId: string;

beforeEach(async () => {
  [{ worker, withdrawalId }, holder, otherReviewer] = await Promise.all([
    createOpenWithdrawal(),
    createReviewer(),
    createReviewer(),
  ]);
  await acquireLock(holder, withdrawalId);
});

function sendSettlement(settlement: Settlement, reviewer = holder) {
  return reviewer.api.settleWithdrawal({ withdrawalId, settlement });
}

test('a payment stores the parsed bank reference and its reviewer', async () => {
  await sendSettlement({ status: 'paid', providerPayoutId: 'UTR: 4123 4567 8901' });

  expect(await readById('withdrawals', withdrawalId)).toMatchObject({
    status: 'paid',
    providerPayoutId: '412345678901',
    lock: null,
    settlementHistory: [{ status: 'paid', reviewerId: holder.id, at: expect.any(Date) }],
  });
  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 30_000,
    openWithdrawalId: null,
  });
});

test('a failure stores its reason and restores the balance', async () => {
  await sendSettlement(FAILURE);

  expect(await readById('withdrawals', withdrawalId)).toMatchObject({
    status: 'failed',
    failureReason: 'account_invalid',
  });
  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 50_000,
    openWithdrawalId: null,
  });
});

test.each([
  [PAYMENT, DEBITED_LEDGER],
  [FAILURE, REVERSED_LEDGER],
])('a repeat of %j has no further effect', async (settlement, expectedLedger) => {
  await sendSettlement(settlement);

  await sendSettlement(settlement);

  expect(await readLedger(worker)).toEqual(expectedLedger);
  expect(await getPushMessages()).toHaveLength(1);
});

test.each<[Settlement, string]>([
  [{ status: 'paid', providerPayoutId: '' }, 'bank_reference_format'],
  [{ status: 'failed', failureReason: '' }, 'field_required'],
])('%j is refused with %s', async (settlement, expected) => {
  expect(await getRefusalCode(sendSettlement(settlement))).toBe(expected);
});

test.each([PAYMENT, FAILURE])(
  'only the holder of the lock can record $status',
  async (settlement) => {
    expect(await getRefusalCode(sendSettlement(settlement, otherReviewer))).toBe(
      'withdrawal_not_locked',
    );
  },
);

test.each([PAYMENT, FAILURE])(
  'a $status withdrawal cannot be paid with a new reference',
  async (settlement) => {
    await sendSettlement(settlement);

    const call = sendSettlement({ status: 'paid', providerPayoutId: '999999999999' });

    expect(await getRefusalCode(call)).toBe('withdrawal_already_settled');
  },
);

describe('a bank return', () => {
  beforeEach(() => sendSettlement(PAYMENT));

  test('can be recorded by any reviewer, and keeps the record of the payment', async () => {
    await sendSettlement({ status: 'failed', failureReason: 'NEFT returned' }, otherReviewer);

    expect(await readById('withdrawals', withdrawalId)).toMatchObject({
      status: 'failed',
      providerPayoutId: '412345678901',
      settlementHistory: [
        { status: 'paid', reviewerId: holder.id },
        { status: 'failed', reviewerId: otherReviewer.id },
      ],
    });
  });

  test('writes one reversal when two reviewers record it', async () => {
    await sendSettlement(BANK_RETURN);

    expect(await getRefusalCode(sendSettlement(FAILURE, otherReviewer))).toBe(
      'withdrawal_already_settled',
    );
    expect(await readLedger(worker)).toEqual(REVERSED_LEDGER);
  });

  test('leaves a later withdrawal open', async () => {
    const openWithdrawalId = await withdrawAmount(worker, 30_000);

    await sendSettlement(BANK_RETURN);

    expect(await readById('wallets', worker.id)).toMatchObject({
      balancePaise: 20_000,
      openWithdrawalId,
    });
  });
});

describe('after another reviewer took over the lock and paid', () => {
  beforeEach(async () => {
    await otherReviewer.api.unlockWithdrawal({
      withdrawalId,
      holderId: holder.id,
      reason: 'reviewer_unavailable',
    });
    await acquireLock(otherReviewer, withdrawalId, 1);
    await sendSettlement(PAYMENT, otherReviewer);
  });

  test("the first holder's failed attempt does not reverse the payment", async () => {
    expect(await getRefusalCode(sendSettlement(FAILURE))).toBe('withdrawal_already_settled');
    expect(await readLedger(worker)).toEqual(DEBITED_LEDGER);
  });

  test('the first holder can record a bank return', async () => {
    await sendSettlement(BANK_RETURN);

    expect(await readLedger(worker)).toEqual(REVERSED_LEDGER);
  });
});
