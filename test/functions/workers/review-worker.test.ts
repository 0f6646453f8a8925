import {
  createPendingWorker,
  createReviewer,
  getPushMessages,
  getRefusalCode,
  readById,
  setUpBackend,
  type TestUser,
} from '@/test/support';

import { getOutcome } from '../call-outcomes';

import { prepareApplication } from './applicants';
import { reviewProfile } from './reviews';

setUpBackend();

const APPROVAL = { decision: 'approve' } as const;
const REJECTION = { decision: 'reject', reason: 'ID blurry' } as const;
let worker: TestUser;
let reviewer: TestUser;

beforeEach(async () => {
  [worker, reviewer] = await Promise.all([
    createPendingWorker({ pushToken: 'token' }),
    createReviewer(),
  ]);
});

test.each([
  [APPROVAL, { status: 'approved', rejectReason: null, online: false }],
  [REJECTION, { status: 'rejected', rejectReason: 'ID blurry' }],
])('the decision %j is stored with its reviewer and time', async (decision, expected) => {
  await reviewProfile(reviewer, worker, decision);

  expect(await readById('workers', worker.id)).toMatchObject(expected);
  expect(await readById('verifications', worker.id)).toMatchObject({
    reviewedBy: reviewer.id,
    reviewedAt: expect.any(Date),
  });
});

test('a rejection needs a reason', async () => {
  expect(await getRefusalCode(reviewProfile(reviewer, worker, { ...REJECTION, reason: ' ' }))).toBe(
    'field_required',
  );
});

test('a repeated decision succeeds and sends no second push', async () => {
  await reviewProfile(reviewer, worker, REJECTION);

  await reviewProfile(reviewer, worker, REJECTION);

  expect(await getPushMessages()).toHaveLength(1);
});

test.each([APPROVAL, { ...REJECTION, reason: 'name_mismatch' }])(
  'a rejection cannot be changed to %j',
  async (decision) => {
    await reviewProfile(reviewer, worker, REJECTION);

    expect(await getRefusalCode(reviewProfile(reviewer, worker, decision))).toBe(
      'already_reviewed',
    );
  },
);

test('a second reviewer with the same decision gets already_reviewed', async () => {
  await reviewProfile(await createReviewer(), worker, APPROVAL);

  expect(await getRefusalCode(reviewProfile(reviewer, worker, APPROVAL))).toBe('already_reviewed');
});

test('of two concurrent decisions, one commits and the other fails with already_reviewed', async () => {
  const otherReviewer = await createReviewer();

  const outcomes = await Promise.all([
    getOutcome(reviewProfile(reviewer, worker, APPROVAL)),
    getOutcome(reviewProfile(otherReviewer, worker, REJECTION)),
  ]);

  const { status } = await readById('workers', worker.id);
  const { reviewedBy } = await readById('verifications', worker.id);
  expect([
    { outcomes: ['ok', 'already_reviewed'], status: 'approved', reviewedBy: reviewer.id },
    { outcomes: ['already_reviewed', 'ok'], status: 'rejected', reviewedBy: otherReviewer.id },
  ]).toContainEqual({ outcomes, status, reviewedBy });
  expect(await getPushMessages()).toHaveLength(1);
});

test('a profile cannot be approved after its deletion request', async () => {
  await worker.api.requestDeletion({});

  expect(await getRefusalCode(reviewProfile(reviewer, worker, APPROVAL))).toBe('already_reviewed');
});

test('a decision on an earlier submission does not apply to the resubmission', async () => {
  const submittedAt = (await readById('verifications', worker.id)).submittedAt.toISOString();
  await reviewProfile(await createReviewer(), worker, REJECTION);
  await worker.api.submitVerification(await prepareApplication(worker));

  const call = reviewer.api.reviewWorker({ workerId: worker.id, submittedAt, ...APPROVAL });

  expect(await getRefusalCode(call)).toBe('already_reviewed');
  expect(await readById('workers', worker.id)).toMatchObject({ status: 'pending_review' });
});
