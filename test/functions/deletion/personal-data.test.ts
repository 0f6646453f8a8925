import { DocumentReference } from 'firebase-admin/firestore';

import { processDeletionRequests } from '@/functions/src/deletion/process-deletion-requests';
import {
  backendServices,
  createApprovedWorker,
  createDraftWorker,
  createReviewer,
  findById,
  getMediaKeys,
  getRefusalCode,
  readById,
  readCollection,
  setGatewayFailure,
  setUpBackend,
  type TestUser,
  uploadPhoto,
} from '@/test/support';

import { signInWithOtp } from '../auth/otp-helpers';
import { findCollectionsContaining } from '../search-database';
import { createTicket } from '../support/tickets';
import { readLedger } from '../wallet/withdrawals';
import { BANK_DETAILS, createApplicant } from '../workers/applicants';

import {
  createWorkerWithHistory,
  findPersonalData,
  hasAuthUser,
  runDeletionJob,
} from './deletion-helpers';

setUpBackend();

afterEach(() => jest.restoreAllMocks());

/** Makes each deletion of a document in `collectionName` reject, in the test's process. */
function injectDeleteFailure(collectionName: string) {
  const deleteDocument = DocumentReference.prototype.delete;
  jest.spyOn(DocumentReference.prototype, 'delete').mockImplementation(function (
    this: DocumentReference,
  ) {
    return this.parent.id === collectionName
      ? Promise.reject(new Error('injected failure'))
      : deleteDocument.call(this);
  });
}

describe('for a worker with a full history, after the final payout', () => {
  let worker: TestUser;

  beforeEach(async () => {
    const reviewer = await createReviewer();
    worker = await createWorkerWithHistory(reviewer);
    await reviewer.api.requestDeletion({
      workerId: worker.id,
      reason: `Kavya called from ${worker.phone}`,
    });
    await runDeletionJob();
  });

  test('deactivation deletes all personal data and keeps the financial records', async () => {
    const withdrawals = await readCollection('withdrawals');

    await runDeletionJob();

    expect(await findPersonalData()).toEqual([]);
    expect(await findCollectionsContaining(worker.id)).toEqual([
      'deletionRequests',
      'ledgerEntries',
      'proofs',
      'tasks',
      'wallets',
      'withdrawals',
    ]);
    expect(await readCollection('proofs')).toMatchObject(
      Array(2).fill({ photoKey: null, lat: null, lng: null }),
    );
    expect(await readCollection('otpChallenges')).toEqual([]);
    expect(await findCollectionsContaining('otp_phone')).toEqual([]);
    expect(await readCollection('withdrawals')).toEqual(withdrawals);
    expect(await readLedger(worker)).toEqual([
      ['task_earning', 15_000],
      ['withdrawal', -10_000],
      ['withdrawal', -5_000],
    ]);
  });

  test('a rerun finishes after failures at the images and at the last document', async () => {
    await setGatewayFailure('media.delete');
    await expect(runDeletionJob()).rejects.toThrow('media.delete');
    await setGatewayFailure('media.delete', false);
    injectDeleteFailure('workers');
    await expect(processDeletionRequests(new Date(), backendServices)).rejects.toThrow(
      'injected failure',
    );
    const dataBeforeRerun = await findPersonalData();

    await runDeletionJob();

    expect(dataBeforeRerun).toEqual(
      expect.arrayContaining(['workers: Kavya', 'payoutMethods: 9876543210']),
    );
    expect(await findPersonalData()).toEqual([]);
    expect(await readById('deletionRequests', worker.id)).toMatchObject({ state: 'completed' });
  });
});

test("deactivation leaves another worker's data", async () => {
  const [worker, otherWorker] = await Promise.all([createApprovedWorker(), createApprovedWorker()]);
  await createTicket(otherWorker);
  const collectionNames = await findCollectionsContaining(otherWorker.id);
  await worker.api.requestDeletion({});

  await runDeletionJob();

  expect([await hasAuthUser(worker), await hasAuthUser(otherWorker)]).toEqual([false, true]);
  expect(await findCollectionsContaining(otherWorker.id)).toEqual(collectionNames);
  expect(await getMediaKeys()).toEqual(Array(3).fill(expect.stringContaining(otherWorker.id)));
});

test("a failure for one worker does not delay another worker's deactivation", async () => {
  const [failingWorker, worker] = await Promise.all([createApprovedWorker(), createDraftWorker()]);
  await uploadPhoto(failingWorker);
  await failingWorker.api.requestDeletion({});
  await worker.api.requestDeletion({});
  await setGatewayFailure('media.delete');

  await expect(runDeletionJob()).rejects.toThrow('1 of 2 documents failed');

  expect(await findById('workers', worker.id)).toBeNull();
});

test("deactivation removes the account from another account's reused-ID warning", async () => {
  const [applicant, otherApplicant] = await Promise.all([createApplicant(), createApplicant()]);
  await applicant.api.submitVerification(applicant.application);
  await otherApplicant.api.submitVerification(otherApplicant.application);
  await applicant.api.requestDeletion({});

  await runDeletionJob();

  expect(await readCollection('idChecks')).toEqual([
    { workerId: otherApplicant.id, otherWorkerIds: [] },
  ]);
});

describe('after deactivation', () => {
  let worker: TestUser;

  beforeEach(async () => {
    worker = await createApprovedWorker();
    await worker.api.requestDeletion({});
    await runDeletionJob();
  });

  test('the phone number signs up as a new worker, whom later runs keep', async () => {
    const newWorker = await signInWithOtp(worker.phone);

    await runDeletionJob(30);

    expect(newWorker.id).not.toBe(worker.id);
    expect(await readCollection('workers')).toMatchObject([
      { id: newWorker.id, status: 'draft', name: null, deletionRequestedAt: null },
    ]);
  });

  test('the unexpired ID token cannot store personal data again', async () => {
    await getRefusalCode(worker.api.savePayoutMethod(BANK_DETAILS));
    await getRefusalCode(uploadPhoto(worker));

    expect(await findPersonalData()).toEqual([]);
  });
});
