import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { getAuth } from 'firebase-admin/auth';

import { addMilliseconds, DAY_MS } from '@/domain/time';
import {
  createActiveTask,
  createTask,
  createTaskAwaitingProof,
  createTaskInReview,
  getMediaKeys,
  pauseTriggers,
  payoutGateway,
  readById,
  readCollection,
  runScheduledJob,
  submitPhoto,
  type TestUser,
  uploadPhoto,
  waitForTriggers,
} from '@/test/support';

import { PHONE, signInWithOtp } from '../auth/otp-helpers';
import { findCollectionsContaining } from '../search-database';
import { createTicket } from '../support/tickets';
import { createFundedWorker, withdrawAmount } from '../wallet/withdrawals';
import { BANK_DETAILS, prepareApplication, PROFILE } from '../workers/applicants';
import { reviewProfile } from '../workers/reviews';

const HOME_LOCATION = { lat: 28.627, lng: 77.209 };
const PUSH_TOKEN = 'push-token-of-the-worker';
const PERSONAL_TEXTS = [
  'Kavya',
  'Deshmukh',
  PHONE,
  '1994-07-23',
  'XXXXXXXX2346',
  BANK_DETAILS.accountNumber,
  BANK_DETAILS.ifsc,
  PUSH_TOKEN,
  '"lat":28.627',
];

/** Runs `processDeletionRequests` at `elapsedDays` from now, and only then the payouts it opens. */
export async function runDeletionJob(elapsedDays = 0) {
  await pauseTriggers();
  await runScheduledJob(
    'processDeletionRequests',
    addMilliseconds(new Date(), elapsedDays * DAY_MS),
  );
  await waitForTriggers();
}

export async function createWorkerAwaitingDeletion(balancePaise: number) {
  const worker = await createFundedWorker(balancePaise);
  await worker.api.requestDeletion({});
  return worker;
}

/** Creates a deactivated worker whose payout failed. Later withdrawals stay `processing`. */
export async function createUnpaidDeactivatedWorker(balancePaise: number) {
  await payoutGateway.configure({ outcome: 'failed' });
  const worker = await createWorkerAwaitingDeletion(balancePaise);
  await runDeletionJob(29);
  await payoutGateway.configure({ outcome: 'processing' });
  return worker;
}

export async function readOpenWithdrawalId(worker: TestUser) {
  return (await readById('wallets', worker.id)).openWithdrawalId!;
}

export async function hasAuthUser({ id }: { id: string }) {
  return (await getAuth().getUsers([{ uid: id }])).users.length > 0;
}

/** Creates a worker with a document in every collection, and a balance of ₹50. */
export async function createWorkerWithHistory(reviewer: TestUser) {
  const worker = await signInWithOtp(PHONE);
  const workerRef = doc(worker.firestore, 'workers', worker.id);
  await updateDoc(workerRef, { ...PROFILE, pushToken: PUSH_TOKEN });
  await worker.api.savePayoutMethod(BANK_DETAILS);
  await worker.api.submitVerification(await prepareApplication(worker));
  await reviewProfile(reviewer, worker, { decision: 'approve' });
  await worker.api.savePayoutMethod({ kind: 'upi', upiId: `${PHONE}@ybl` });

  await updateDoc(workerRef, {
    online: true,
    lastLocation: { ...HOME_LOCATION, at: serverTimestamp() },
  });
  await waitForTriggers();
  await createTask();
  await waitForTriggers();

  const skippedTask = await createActiveTask(worker, { doneStepCount: 2 });
  await worker.api.skipTask({
    taskId: skippedTask.id,
    reason: 'unsafe',
    at: new Date().toISOString(),
  });
  const [skipTicket] = await readCollection('supportTickets');
  await reviewer.api.closeTicket({ ticketId: skipTicket.id, reply: 'The parcel is back.' });
  const rejectedTask = await createTaskInReview(worker);
  await reviewer.api.reviewProof({
    taskId: rejectedTask.id,
    decision: 'reject',
    reason: 'photo_unclear',
  });
  await submitPhoto(worker, await createTaskAwaitingProof(worker, { payPaise: 15_000 }));
  await uploadPhoto(worker);

  await withdrawAmount(worker, 10_000);
  const ticketId = await createTicket(worker, `I am Kavya Deshmukh. Call me on ${PHONE}.`);
  await reviewer.api.closeTicket({ ticketId, reply: 'We will call you, Kavya.' });
  return worker;
}

/** Resolves to a description of each remaining personal value of `createWorkerWithHistory`. */
export async function findPersonalData() {
  const { users } = await getAuth().listUsers();
  const firestoreMatches = await Promise.all(
    PERSONAL_TEXTS.map(async (text) =>
      (await findCollectionsContaining(text)).map((name) => `${name}: ${text}`),
    ),
  );
  return [
    ...firestoreMatches.flat(),
    ...PERSONAL_TEXTS.filter((text) => JSON.stringify(users).includes(text)).map(
      (text) => `Auth: ${text}`,
    ),
    ...(await getMediaKeys()).map((key) => `media store: ${key}`),
  ];
}
