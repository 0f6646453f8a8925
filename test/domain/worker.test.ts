import {
  createDraftWorker,
  getAccountState,
  getAgeYears,
  getApplicationError,
  getDobError,
  getStatusReason,
  getWorkError,
  hasProfileDetails,
  isIdleOffline,
  isVerified,
  type Worker,
} from '@/domain/worker';

import { buildWorker, NOW } from './fixtures';

test('createDraftWorker returns an offline draft whose authUserId is its ID', () => {
  const worker = createDraftWorker({
    id: 'worker-1',
    phone: '9876543210',
    language: 'hi',
    createdAt: NOW,
  });

  expect(worker).toMatchObject({
    authUserId: 'worker-1',
    status: 'draft',
    online: false,
    language: 'hi',
  });
});

test.each([
  ['2008-03-11', '2026-03-10T23:59:59+05:30', 17],
  ['2008-03-11', '2026-03-11T00:30:00+05:30', 18],
  ['2008-02-29', '2026-02-28T12:00:00+05:30', 17],
  ['2008-02-29', '2026-03-01T00:00:00+05:30', 18],
  ['2008-01-01', '2026-01-01T00:00:00+05:30', 18],
  ['2007-12-31', '2026-01-01T00:00:00+05:30', 18],
])('getAgeYears for %s at %s is %d', (dob, instant, expected) => {
  expect(getAgeYears(dob, new Date(instant))).toBe(expected);
});

test.each([
  ['2008-03-11', null],
  ['2008-03-12', 'under_age'],
  ['2030-01-01', 'under_age'],
  ['1925-03-12', null],
  ['1925-03-11', 'dob_invalid'],
  ['1995-02-30', 'dob_invalid'],
  ['', 'dob_invalid'],
])('getDobError for %j on 11 March 2026 is %s', (dob, expected) => {
  expect(getDobError(dob, NOW)).toBe(expected);
});

test.each<[Partial<Worker>, boolean]>([
  [{}, true],
  [{ name: null }, false],
  [{ dob: null }, false],
  [{ city: null }, false],
  [{ skills: [] }, false],
])('hasProfileDetails for a full profile with %j is %s', (overrides, expected) => {
  expect(hasProfileDetails(buildWorker(overrides))).toBe(expected);
});

describe.each([
  ['draft', null, 'worker_not_approved', false],
  ['pending_review', 'profile_already_submitted', 'worker_not_approved', false],
  ['rejected', null, 'worker_not_approved', false],
  ['approved', 'profile_already_submitted', null, true],
  ['suspended', 'profile_already_submitted', 'worker_not_approved', true],
] as const)(
  'a worker with status %s',
  (status, applicationError, workError, expectedIsVerified) => {
    const worker = buildWorker({ status });

    test(`has the application error ${applicationError}`, () => {
      expect(getApplicationError(worker)).toBe(applicationError);
    });

    test(`has the work error ${workError}`, () => {
      expect(getWorkError(worker)).toBe(workError);
    });

    test(`is verified: ${expectedIsVerified}`, () => {
      expect(isVerified(worker)).toBe(expectedIsVerified);
    });

    test.each([getApplicationError, getWorkError])(
      'is refused by %p after a deletion request',
      (getError) => {
        expect(getError({ ...worker, deletionRequestedAt: NOW })).toBe('deletion_requested');
      },
    );
  },
);

const LATER = new Date('2026-03-11T12:00:00+05:30');

test.each<[string, Partial<Worker>, boolean]>([
  ['was set offline after their last location', { online: false, idleOfflineAt: LATER }, true],
  ['is online again', { online: true, idleOfflineAt: LATER }, false],
  ['has sent a location since', { online: false, idleOfflineAt: new Date(0) }, false],
  ['was never set offline', { online: false }, false],
])('isIdleOffline checks a worker who %s', (_, overrides, expected) => {
  expect(isIdleOffline(buildWorker(overrides))).toBe(expected);
});

test.each([
  [null, 'suspended'],
  [NOW, 'deleting'],
])(
  'getAccountState for a suspended worker with deletionRequestedAt %j is %s',
  (deletionRequestedAt, expected) => {
    expect(getAccountState(buildWorker({ status: 'suspended', deletionRequestedAt }))).toBe(
      expected,
    );
  },
);

const suspensionHistory = [
  { isSuspended: true, reason: 'false_proof' },
  { isSuspended: false, reason: 'complaint_resolved' },
  { isSuspended: true, reason: 'goods_not_returned' },
].map((change) => ({ ...change, reviewerId: 'reviewer-1', at: NOW }));

test.each<[string, Partial<Worker>, string | null]>([
  ['rejected', { status: 'rejected', rejectReason: 'ID blurry' }, 'ID blurry'],
  ['suspended twice', { status: 'suspended', suspensionHistory }, 'goods_not_returned'],
  ['reinstated', { suspensionHistory: suspensionHistory.slice(0, 2) }, null],
])(
  'getStatusReason returns the current reason for a worker who was %s',
  (_, overrides, expected) => {
    expect(getStatusReason(buildWorker(overrides))).toBe(expected);
  },
);
