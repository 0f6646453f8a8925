import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type WriteBatch } from 'firebase-admin/firestore';

import { addCountryCode } from '@/domain/parsers';
import { TASK_TYPES } from '@/domain/task';
import { createEmptyWallet } from '@/domain/wallet';
import { createDraftWorker as createWorkerDocument, type Worker } from '@/domain/worker';
import { getRef } from '@/functions/src/firestore';
import { computeKeyedHash } from '@/functions/src/hashing';
import { deriveMediaKey } from '@/functions/src/media/uploads';

import { createSignedInClient, type TestClient } from './clients';
import { createJpeg } from './jpeg';
import { CENTER } from './locations';
import { backendServices } from './services';

export interface TestUser extends TestClient {
  id: string;
  phone: string;
}

const UPI_ID = 'ravi@okbank';

let phoneCount = 0;

export function createPhone() {
  phoneCount += 1;
  return String(9_100_000_000 + phoneCount);
}

async function createAuthUser(phone: string) {
  const { uid } = await getAuth().createUser({ phoneNumber: addCountryCode(phone) });
  return uid;
}

export async function createReviewer({ phone = createPhone() } = {}): Promise<TestUser> {
  const id = await createAuthUser(phone);
  await getAuth().setCustomUserClaims(id, { role: 'reviewer' });
  return { ...(await createSignedInClient(id)), id, phone };
}

async function addIdPhoto(batch: WriteBatch, workerId: string) {
  const bytes = createJpeg();
  const key = deriveMediaKey(workerId, bytes);
  await backendServices.mediaStore.put(key, bytes);
  batch.create(getRef('uploads', key), { workerId, purpose: 'identity', isStored: true });
  return key;
}

function addPayoutMethod(batch: WriteBatch, workerId: string) {
  const id = `method-${workerId}`;
  const providerFundAccountId = `fund-account-${workerId}`;
  batch.create(getRef('fundAccounts', providerFundAccountId), {
    workerId,
    details: { kind: 'upi', upiId: UPI_ID },
  });
  batch.create(getRef('payoutMethods', id), {
    id,
    workerId,
    kind: 'upi',
    upiId: UPI_ID,
    accountLast4: null,
    ifsc: null,
    holderName: null,
    providerFundAccountId,
    validated: true,
    redirection: null,
    createdAt: new Date(),
  });
  return id;
}

/** Adds what `submitVerification` and `reviewWorker` store, and returns the worker's fields. */
async function addApplication(batch: WriteBatch, { id: workerId, status }: Worker) {
  const now = new Date();
  const isReviewed = status !== 'pending_review';
  const payoutMethodId = addPayoutMethod(batch, workerId);
  batch.create(getRef('verifications', workerId), {
    workerId,
    idType: 'pan',
    idNumberMasked: 'XXXXXX234F',
    idFrontKey: await addIdPhoto(batch, workerId),
    idBackKey: await addIdPhoto(batch, workerId),
    selfieKey: await addIdPhoto(batch, workerId),
    payoutMethodId,
    consentedAt: now,
    submittedAt: now,
    reviewedBy: isReviewed ? 'factory-reviewer' : null,
    reviewedAt: isReviewed ? now : null,
  });
  batch.create(getRef('idChecks', workerId), { workerId, otherWorkerIds: [] });
  batch.create(getRef('idNumberHashes', workerId), {
    hash: computeKeyedHash(backendServices.hashSecret, 'pan', workerId),
  });
  return { payoutMethodId, submittedAt: now };
}

async function createWorker(fields: Partial<Worker>): Promise<TestUser> {
  const phone = fields.phone ?? createPhone();
  const id = await createAuthUser(phone);
  const draft = createWorkerDocument({ id, phone, language: 'en', createdAt: new Date() });
  const worker = { ...draft, ...fields };

  const batch = getFirestore().batch();
  const application = worker.status === 'draft' ? {} : await addApplication(batch, worker);
  batch.create(getRef('workers', id), { ...draft, ...application, ...fields });
  batch.create(getRef('wallets', id), createEmptyWallet(id));
  const [client] = await Promise.all([createSignedInClient(id), batch.commit()]);
  return { ...client, id, phone };
}

/** Creates the account that a first sign-in creates: no profile details and no payout method. */
export function createDraftWorker(fields: Partial<Worker> = {}) {
  return createWorker(fields);
}

export function createPendingWorker(fields: Partial<Worker> = {}) {
  return createWorker({
    name: 'Ravi Kumar',
    dob: '1995-04-12',
    city: 'delhi_ncr',
    skills: [...TASK_TYPES],
    vehicle: 'bicycle',
    status: 'pending_review',
    ...fields,
  });
}

export function createApprovedWorker(fields: Partial<Worker> = {}) {
  return createPendingWorker({ status: 'approved', ...fields });
}

export function createOnlineWorker(fields: Partial<Worker> = {}) {
  const lastLocation = { ...CENTER, at: new Date() };
  return createApprovedWorker({ online: true, lastLocation, ...fields });
}
