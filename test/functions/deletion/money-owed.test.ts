import { getIndiaDate } from '@/domain/time';
import {
  addBalance,
  createApprovedWorker,
  createReviewer,
  createTaskAwaitingProof,
  createTaskInReview,
  findById,
  getMediaKeys,
  getRefusalCode,
  payoutGateway,
  readById,
  readCollection,
  runScheduledJob,
  setGatewayFailure,
  setUpBackend,
  submitPhoto,
  type TestUser,
  waitForTriggers,
} from '@/test/support';

import { signInWithOtp } from '../auth/otp-helpers';
import { callInProcess } from '../call-in-process';
import { findCollectionsContaining } from '../search-database';
import {
  acquireLock,
  BANK_RETURN,
  createFundedWorker,
  FAILURE,
  PAYMENT,
} from '../wallet/withdrawals';
import { BANK_DETAILS } from '../workers/applicants';

import {
  createWorkerAwaitingDeletion,
  hasAuthUser,
  readOpenWithdrawalId,
  runDeletionJob,
} from './deletion-helpers';

setUpBackend();

const UNPAID_TICKET = { topic: 'unpaid_balance', status: 'open' };

async function getPaidAmounts() {
  return (await payoutGateway.getPayments()).map(({ amountPaise }) => amountPaise);
}

test.each([
  [4_050, [4_050]],
  [12_000_000, [10_000_000, 2_000_000]],
])(
  'a balance of %d paise is paid out as %j before deactivation',
  async (balancePaise, expectedAmounts) => {
    const worker = await createWorkerAwaitingDeletion(balancePaise);

    for (const elapsedDays of [0, 1, 2]) await runDeletionJob(elapsedDays);

    expect(await getPaidAmounts()).toEqual(expectedAmounts);
    expect(await hasAuthUser(worker)).toBe(false);
    expect(await readCollection('supportTickets')).toEqual([]);
  },
);

test('the payout goes to the saved method when an earlier request was validated last', async () => {
  const worker = await createWorkerAwaitingDeletion(5_000);
  async function validateAfterOtherSave(method) {
    await worker.api.savePayoutMethod({ kind: 'upi', upiId: 'other@ybl' });
    return payoutGateway.validate(method);
  }
  await callInProcess(worker, 'savePayoutMethod', BANK_DETAILS, {
    payoutGateway: { ...payoutGateway, validate: validateAfterOtherSave },
  });
  const { payoutMethodId } = await readById('workers', worker.id);

  await runDeletionJob();

  expect(await readCollection('withdrawals')).toMatchObject([{ methodId: payoutMethodId }]);
});

test('deactivation waits for a proof under review, whose earning is then paid out', async () => {
  const [worker, reviewer] = await Promise.all([createApprovedWorker(), createReviewer()]);
  const task = await createTaskInReview(worker, { payPaise: 8_000 });
  await worker.api.requestDeletion({});
  await runDeletionJob();
  const hadAuthUserDuringReview = await hasAuthUser(worker);

  await reviewer.api.reviewProof({ taskId: task.id, decision: 'approve' });
  await runDeletionJob();

  expect(hadAuthUserDuringReview).toBe(true);
  expect(await getPaidAmounts()).toEqual([8_000]);
});

test('the job deletes the ID images that the request failed to delete, while money is owed', async () => {
  await payoutGateway.configure({ outcome: 'processing' });
  const worker = await createFundedWorker();
  await setGatewayFailure('media.delete');
  await getRefusalCode(worker.api.requestDeletion({}));
  await setGatewayFailure('media.delete', false);

  await runDeletionJob();

  expect(await getMediaKeys()).toEqual([]);
});

test('on day 29, a worker whose payout fails can sign in to the same wallet', async () => {
  await payoutGateway.configure({ outcome: 'failed' });
  const worker = await createWorkerAwaitingDeletion(5_000);

  await runDeletionJob(28.9);

  const { id } = await signInWithOtp(worker.phone);
  expect(await readById('wallets', id)).toMatchObject({ balancePaise: 5_000 });
});

test('a bank return after the deletion opens a ticket', async () => {
  const [worker, reviewer] = await Promise.all([
    createWorkerAwaitingDeletion(5_000),
    createReviewer(),
  ]);
  await runDeletionJob();
  await runDeletionJob();
  const [withdrawal] = await readCollection('withdrawals');

  await reviewer.api.settleWithdrawal({ withdrawalId: withdrawal!.id, settlement: BANK_RETURN });
  await runDeletionJob(1);

  expect(await readCollection('supportTickets')).toMatchObject([UNPAID_TICKET]);
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 5_000 });
});

test('a lock warns of a changed payout method after deactivation too', async () => {
  await payoutGateway.configure({ outcome: 'processing' });
  const [worker, reviewer] = await Promise.all([
    createWorkerAwaitingDeletion(5_000),
    createReviewer(),
  ]);
  await worker.api.savePayoutMethod(BANK_DETAILS);
  await runDeletionJob(29);

  const result = await acquireLock(reviewer, await readOpenWithdrawalId(worker));

  expect(result).toMatchObject({ details: BANK_DETAILS, hasMethodChanged: true });
});

describe('on day 30 with money owed', () => {
  let worker: TestUser;
  let reviewer: TestUser;
  let withdrawalId: string;

  beforeEach(async () => {
    await payoutGateway.configure({ outcome: 'processing' });
    [worker, reviewer] = await Promise.all([createWorkerAwaitingDeletion(5_000), createReviewer()]);
    await runDeletionJob(29);
    withdrawalId = await readOpenWithdrawalId(worker);
  });

  test('the account is deactivated and a ticket opens', async () => {
    expect(await hasAuthUser(worker)).toBe(false);
    expect(await findById('workers', worker.id)).toBeNull();
    expect(await readCollection('supportTickets')).toMatchObject([
      { ...UNPAID_TICKET, workerId: worker.id },
    ]);
  });

  test('later runs keep the payout details for staff', async () => {
    await runDeletionJob(31);

    expect(await acquireLock(reviewer, withdrawalId)).toMatchObject({
      details: { upiId: 'ravi@okbank' },
      hasMethodChanged: false,
    });
  });

  test('the payout details and the ticket are deleted after the payment', async () => {
    await acquireLock(reviewer, withdrawalId);
    await reviewer.api.settleWithdrawal({ withdrawalId, settlement: PAYMENT });

    await runDeletionJob(31);

    expect(await findCollectionsContaining('ravi@okbank')).toEqual([]);
    expect(await readCollection('supportTickets')).toEqual([]);
  });

  test('a failed payout is tried again the next day, with no second ticket', async () => {
    await acquireLock(reviewer, withdrawalId);
    await reviewer.api.settleWithdrawal({ withdrawalId, settlement: FAILURE });

    await runDeletionJob(30);

    expect(await readById('withdrawals', await readOpenWithdrawalId(worker))).toMatchObject({
      status: 'processing',
      amountPaise: 5_000,
    });
    expect(await readCollection('supportTickets')).toMatchObject([UNPAID_TICKET]);
  });

  test('an adjustment is refused', async () => {
    const task = await addBalance(worker, 1_000);

    const call = reviewer.api.adjustBalance({
      requestId: 'request-1',
      taskId: task.id,
      workerId: worker.id,
      amountPaise: 500,
      reason: 'extra_waiting',
    });

    expect(await getRefusalCode(call)).toBe('worker_not_found');
  });
});

test('a failing payout is tried once per date in Asia/Kolkata', async () => {
  await payoutGateway.configure({ outcome: 'failed' });
  await createWorkerAwaitingDeletion(5_000);
  const date = getIndiaDate(new Date());

  for (const time of ['00:00', '23:59']) {
    await runScheduledJob('processDeletionRequests', new Date(`${date}T${time}+05:30`));
    await waitForTriggers();
  }

  expect(await readCollection('withdrawals')).toMatchObject([{ status: 'failed' }]);
});

test.each([
  [28, true],
  [29, false],
])(
  '%d days after the request, a worker with an open pay claim has an account: %s',
  async (elapsedDays, expected) => {
    const [worker, reviewer] = await Promise.all([createApprovedWorker(), createReviewer()]);
    const task = await createTaskAwaitingProof(worker);
    await reviewer.api.cancelTask({ taskId: task.id, reason: 'customer_cancelled' });
    await submitPhoto(worker, task);
    await worker.api.requestDeletion({});

    await runDeletionJob(elapsedDays);

    expect(await hasAuthUser(worker)).toBe(expected);
  },
);

test("after yesterday's payout fails, the job leaves time to change the method", async () => {
  await payoutGateway.configure({ outcome: 'processing' });
  const [worker, reviewer] = await Promise.all([
    createWorkerAwaitingDeletion(5_000),
    createReviewer(),
  ]);
  await runDeletionJob(-1);
  const withdrawalId = await readOpenWithdrawalId(worker);
  await reviewer.api.lockWithdrawal({ withdrawalId, checkedUnlockCount: 0 });
  await reviewer.api.settleWithdrawal({ withdrawalId, settlement: FAILURE });

  await runDeletionJob();

  await expect(worker.api.savePayoutMethod(BANK_DETAILS)).resolves.toBeNull();
});
