import {
  createReviewer,
  getRefusalCode,
  payoutGateway,
  readById,
  readCollection,
  setUpBackend,
  type TestUser,
  waitForTriggers,
} from '@/test/support';

import { callInProcess } from '../call-in-process';
import { findCollectionsContaining } from '../search-database';
import { acquireLock, BANK_RETURN, FAILURE, PAYMENT } from '../wallet/withdrawals';
import { BANK_DETAILS } from '../workers/applicants';

import {
  createUnpaidDeactivatedWorker,
  createWorkerAwaitingDeletion,
  readOpenWithdrawalId,
  runDeletionJob,
} from './deletion-helpers';

setUpBackend();

let reviewer: TestUser;
let secondReviewer: TestUser;

beforeEach(async () => {
  [reviewer, secondReviewer] = await Promise.all([createReviewer(), createReviewer()]);
});

function buildRequest(worker, requestId = 'request-1') {
  return { requestId, workerId: worker.id, details: BANK_DETAILS, reason: 'identified_by_email' };
}

/** Resolves to the withdrawal's ID after the first gateway call. */
async function redirectPayout(worker, requestId?) {
  const { withdrawalId } = await reviewer.api.redirectPayout(buildRequest(worker, requestId));
  await waitForTriggers();
  return withdrawalId;
}

async function settleAsSecondReviewer(withdrawalId, settlement) {
  await acquireLock(secondReviewer, withdrawalId);
  await secondReviewer.api.settleWithdrawal({ withdrawalId, settlement });
}

async function createPaidDeactivatedWorker() {
  const worker = await createWorkerAwaitingDeletion(5_000);
  await runDeletionJob();
  await runDeletionJob();
  return worker;
}

describe('for a deactivated worker whose payout failed', () => {
  let worker: TestUser;

  beforeEach(async () => {
    worker = await createUnpaidDeactivatedWorker(5_000);
  });

  test('the whole balance is withdrawn, even below the minimum', async () => {
    const withdrawalId = await redirectPayout(worker);

    expect(await readById('withdrawals', withdrawalId)).toMatchObject({ amountPaise: 5_000 });
    expect(await readById('wallets', worker.id)).toMatchObject({
      balancePaise: 0,
      openWithdrawalId: withdrawalId,
    });
  });

  test('the withdrawal records who entered the method and why', async () => {
    const withdrawalId = await redirectPayout(worker);

    expect((await readById('withdrawals', withdrawalId)).redirection).toEqual({
      reviewerId: reviewer.id,
      reason: 'identified_by_email',
      at: expect.any(Date),
    });
  });

  test('a second reviewer gets the new details', async () => {
    const withdrawalId = await redirectPayout(worker);

    const result = await acquireLock(secondReviewer, withdrawalId);

    expect(result).toMatchObject({ status: 'locked', details: BANK_DETAILS });
  });

  test('the reviewer who entered the method cannot lock the withdrawal', async () => {
    const withdrawalId = await redirectPayout(worker);

    const refusalCode = await getRefusalCode(acquireLock(reviewer, withdrawalId));

    expect(refusalCode).toBe('second_reviewer_required');
  });

  test("after the second reviewer's refusal, the job retries the worker's own method", async () => {
    await settleAsSecondReviewer(await redirectPayout(worker), FAILURE);

    await runDeletionJob(31);

    expect(await acquireLock(secondReviewer, await readOpenWithdrawalId(worker))).toMatchObject({
      details: { upiId: 'ravi@okbank' },
    });
  });

  test('a repeat after the withdrawal failed returns it and opens no other', async () => {
    const withdrawalId = await redirectPayout(worker);
    await settleAsSecondReviewer(withdrawalId, FAILURE);

    expect(await redirectPayout(worker)).toBe(withdrawalId);
    expect(await readOpenWithdrawalId(worker)).toBeNull();
  });

  test('a withdrawal that opens during the validation makes the request fail', async () => {
    async function validateAfterOtherRequest(method) {
      await redirectPayout(worker, 'request-2');
      return payoutGateway.validate(method);
    }

    const call = callInProcess(reviewer, 'redirectPayout', buildRequest(worker), {
      payoutGateway: { ...payoutGateway, validate: validateAfterOtherRequest },
    });

    await expect(call).rejects.toMatchObject({ code: 'withdrawal_already_open' });
  });

  test('a method that the gateway refuses leaves the balance in the wallet', async () => {
    await payoutGateway.configure({ isMethodValid: false });

    expect(await getRefusalCode(redirectPayout(worker))).toBe('payout_method_invalid');
    expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 5_000 });
  });
});

describe('after a bank return that follows a completed deletion', () => {
  let withdrawalId: string;

  beforeEach(async () => {
    const worker = await createPaidDeactivatedWorker();
    const [{ id }] = await readCollection('withdrawals');
    await reviewer.api.settleWithdrawal({ withdrawalId: id, settlement: BANK_RETURN });
    await payoutGateway.configure({ outcome: 'processing' });
    withdrawalId = await redirectPayout(worker);
  });

  test('the sole remaining method is reported as changed', async () => {
    const result = await acquireLock(secondReviewer, withdrawalId);

    expect(result).toMatchObject({ details: BANK_DETAILS, hasMethodChanged: true });
  });

  test('the new details and the ticket are deleted after the payment', async () => {
    await settleAsSecondReviewer(withdrawalId, PAYMENT);

    await runDeletionJob();

    expect(await findCollectionsContaining(BANK_DETAILS.ifsc)).toEqual([]);
    expect(await readCollection('supportTickets')).toEqual([]);
  });
});

test("the job's payout of a balance over the limit needs a second reviewer too", async () => {
  const worker = await createUnpaidDeactivatedWorker(12_000_000);
  await settleAsSecondReviewer(await redirectPayout(worker), PAYMENT);
  await runDeletionJob(31);

  const call = acquireLock(reviewer, await readOpenWithdrawalId(worker));

  expect(await getRefusalCode(call)).toBe('second_reviewer_required');
});

test('a worker who can still sign in is refused, and no details are stored', async () => {
  const worker = await createWorkerAwaitingDeletion(5_000);

  expect(await getRefusalCode(redirectPayout(worker))).toBe('permission_denied');
  expect(await findCollectionsContaining(BANK_DETAILS.accountNumber)).toEqual([]);
});

test('a deactivated worker with no balance is refused', async () => {
  const worker = await createPaidDeactivatedWorker();

  expect(await getRefusalCode(redirectPayout(worker))).toBe('balance_empty');
});
