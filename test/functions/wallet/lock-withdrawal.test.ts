import {
  createReviewer,
  getRefusalCode,
  payoutGateway,
  readById,
  setUpBackend,
  type TestUser,
} from '@/test/support';

import { findCollectionsContaining } from '../search-database';
import { BANK_DETAILS } from '../workers/applicants';

import {
  acquireLock,
  createFundedWorker,
  createOpenWithdrawal,
  withdrawAmount,
} from './withdrawals';

setUpBackend();

let holder: TestUser;
let otherReviewer: TestUser;

beforeEach(async () => {
  [holder, otherReviewer] = await Promise.all([
    createReviewer({ phone: '9000000001' }),
    createReviewer({ phone: '9000000002' }),
  ]);
});

test('a lock records its holder and reveals the details of the approved method', async () => {
  const { withdrawalId } = await createOpenWithdrawal();

  const result = await acquireLock(holder, withdrawalId);

  expect(result).toEqual({
    status: 'locked',
    details: { kind: 'upi', upiId: 'ravi@okbank' },
    nameMatch: 'cannot_compare',
    hasMethodChanged: false,
  });
  expect(await readById('withdrawals', withdrawalId)).toMatchObject({
    lock: { reviewerId: holder.id, at: expect.any(Date) },
  });
});

test("a lock warns of a method that changed to another person's account after approval", async () => {
  await payoutGateway.configure({ outcome: 'processing' });
  const worker = await createFundedWorker();
  await worker.api.savePayoutMethod(BANK_DETAILS);

  const result = await acquireLock(holder, await withdrawAmount(worker, 20_000));

  expect(result).toEqual({
    status: 'locked',
    details: BANK_DETAILS,
    nameMatch: 'different',
    hasMethodChanged: true,
  });
  expect(await findCollectionsContaining('001234567890')).toEqual(['fundAccounts']);
});

test('of two concurrent reviewers, one gets the lock', async () => {
  const { withdrawalId } = await createOpenWithdrawal();

  const results = await Promise.all([
    acquireLock(holder, withdrawalId),
    acquireLock(otherReviewer, withdrawalId),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['held_by_other', 'locked']);
});

test('a paid withdrawal cannot be locked', async () => {
  const withdrawalId = await withdrawAmount(await createFundedWorker(), 20_000);

  expect(await getRefusalCode(acquireLock(holder, withdrawalId))).toBe(
    'withdrawal_already_settled',
  );
});

describe('a locked withdrawal', () => {
  let withdrawalId: string;

  beforeEach(async () => {
    ({ withdrawalId } = await createOpenWithdrawal());
    await acquireLock(holder, withdrawalId);
  });

  function removeLock(holderId = holder.id, reason = 'reviewer_unavailable') {
    return otherReviewer.api.unlockWithdrawal({ withdrawalId, holderId, reason });
  }

  test('shows its holder the details again', async () => {
    expect(await acquireLock(holder, withdrawalId)).toMatchObject({
      status: 'locked',
      details: { upiId: 'ravi@okbank' },
    });
  });

  test('shows another reviewer its holder and no details', async () => {
    expect(await acquireLock(otherReviewer, withdrawalId)).toEqual({
      status: 'held_by_other',
      holderPhone: '+919000000001',
    });
  });

  test('can be unlocked by any reviewer, and records who, when and why', async () => {
    await removeLock();

    expect(await readById('withdrawals', withdrawalId)).toMatchObject({
      lock: null,
      unlockHistory: [
        {
          holderId: holder.id,
          reviewerId: otherReviewer.id,
          reason: 'reviewer_unavailable',
          at: expect.any(Date),
        },
      ],
    });
  });

  test('cannot be unlocked without a reason', async () => {
    expect(await getRefusalCode(removeLock(holder.id, ''))).toBe('field_required');
  });

  test('needs a statement check before its next lock', async () => {
    await removeLock();

    const result = await acquireLock(otherReviewer, withdrawalId);

    expect(result).toEqual({
      status: 'statement_check_required',
      holderPhone: '+919000000001',
      unlockCount: 1,
    });
    expect(await readById('withdrawals', withdrawalId)).toMatchObject({ lock: null });
  });

  test('needs a new statement check after each further unlock', async () => {
    await removeLock();
    await acquireLock(otherReviewer, withdrawalId, 1);
    await removeLock(otherReviewer.id);

    const result = await acquireLock(holder, withdrawalId, 1);

    expect(result).toEqual({
      status: 'statement_check_required',
      holderPhone: '+919000000002',
      unlockCount: 2,
    });
  });

  test("keeps the next holder's lock when an unlock is repeated", async () => {
    await removeLock();
    await acquireLock(otherReviewer, withdrawalId, 1);

    await removeLock();

    expect(await readById('withdrawals', withdrawalId)).toMatchObject({
      lock: { reviewerId: otherReviewer.id },
      unlockHistory: [{ holderId: holder.id }],
    });
  });
});
