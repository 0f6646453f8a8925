import { getAuth } from 'firebase-admin/auth';

import type { CallableName } from '@/domain/callables';
import { CALLABLE_HANDLERS } from '@/functions/src/callable-handlers';
import { getRef } from '@/functions/src/firestore';
import {
  createApprovedWorker,
  createClient,
  createReviewer,
  setUpBackend,
  type TestClient,
} from '@/test/support';

import { getOutcome } from './call-outcomes';

setUpBackend();

type Access = 'anyone' | 'signedIn' | 'worker' | 'reviewer';

const ACCESS_BY_CALLABLE: Record<CallableName, Access> = {
  requestOtp: 'anyone',
  verifyOtp: 'anyone',
  getMediaUrl: 'signedIn',
  requestDeletion: 'signedIn',
  uploadMedia: 'worker',
  savePayoutMethod: 'worker',
  submitVerification: 'worker',
  acceptTask: 'worker',
  skipTask: 'worker',
  completeStep: 'worker',
  submitProof: 'worker',
  requestWithdrawal: 'worker',
  reviewWorker: 'reviewer',
  setWorkerSuspension: 'reviewer',
  postTask: 'reviewer',
  cancelTask: 'reviewer',
  reviewProof: 'reviewer',
  lockWithdrawal: 'reviewer',
  unlockWithdrawal: 'reviewer',
  settleWithdrawal: 'reviewer',
  adjustBalance: 'reviewer',
  redirectPayout: 'reviewer',
  closeTicket: 'reviewer',
};

// Every request is null, so a caller who passes the access check is refused by the schema.
const AUTHORIZED = 'invalid_request';
const DENIED = 'permission_denied';
const SIGNED_OUT = 'not_signed_in';

/** The client keeps the ID token that was issued before the revocation. */
async function createRevokedReviewer() {
  const reviewer = await createReviewer();
  await getAuth().setCustomUserClaims(reviewer.id, null);
  await getRef('revokedReviewers', reviewer.id).set({ revokedAt: new Date() });
  return reviewer;
}

async function callEveryCallable({ api }: TestClient) {
  const outcomes: Record<string, string> = {};
  for (const name of Object.keys(ACCESS_BY_CALLABLE)) {
    outcomes[name] = await getOutcome(api[name](null));
  }
  return outcomes;
}

test('the access table lists every callable', () => {
  expect(Object.keys(ACCESS_BY_CALLABLE).sort()).toEqual(Object.keys(CALLABLE_HANDLERS).sort());
});

// The first call of each function starts its process in the emulator.
const COLD_START_TIMEOUT_MS = 180_000;

test.each([
  [
    'a signed-out client',
    createClient,
    { signedIn: SIGNED_OUT, worker: SIGNED_OUT, reviewer: SIGNED_OUT },
  ],
  [
    'a worker',
    createApprovedWorker,
    { signedIn: AUTHORIZED, worker: AUTHORIZED, reviewer: DENIED },
  ],
  ['a reviewer', createReviewer, { signedIn: AUTHORIZED, worker: DENIED, reviewer: AUTHORIZED }],
  [
    'a revoked reviewer',
    createRevokedReviewer,
    { signedIn: DENIED, worker: DENIED, reviewer: DENIED },
  ],
])(
  'every callable checks the access of %s',
  async (_, createCaller, restrictedOutcomes) => {
    const outcomeByAccess = { anyone: AUTHORIZED, ...restrictedOutcomes };
    const expected = Object.entries(ACCESS_BY_CALLABLE).map(([name, access]) => [
      name,
      outcomeByAccess[access],
    ]);

    const outcomes = await callEveryCallable(await createCaller());

    expect(outcomes).toEqual(Object.fromEntries(expected));
  },
  COLD_START_TIMEOUT_MS,
);
