import { createEmptyWallet } from '@/domain/wallet';
import { createDraftWorker } from '@/domain/worker';
import { findOrCreateUser } from '@/functions/src/auth/auth-users';
import { getRef } from '@/functions/src/firestore';
import { grantReviewerRole } from '@/scripts/reviewer/reviewer-role';

import { renderIdBack, renderIdFront } from '../photos/id-card';
import { renderSelfie } from '../photos/portrait';

import type { SeedWorker } from './accounts';
import { type Actor, createActor } from './actor';
import { SEED_CITY } from './city';

export async function createReviewer(phone: string): Promise<Actor> {
  return createActor(await grantReviewerRole(phone), 'reviewer');
}

/** Resolves to the media key. */
export async function uploadPhoto(worker: Actor, jpeg: Buffer, now: Date): Promise<string> {
  const { key } = await worker.call('uploadMedia', { base64: jpeg.toString('base64') }, now);
  return key;
}

/** Creates a worker whose profile is pending review. */
export async function createApplicant(account: SeedWorker, now: Date): Promise<Actor> {
  const { phone, name, dob, skills, vehicle, idType, idNumber } = account;
  const { uid } = await findOrCreateUser(phone);
  const draftWorker = createDraftWorker({ id: uid, phone, language: 'en', createdAt: now });
  await getRef('workers', uid).create({
    ...draftWorker,
    name,
    dob,
    city: SEED_CITY,
    skills,
    vehicle,
  });
  await getRef('wallets', uid).create(createEmptyWallet(uid));

  const worker = createActor(uid, 'worker');
  await worker.call('savePayoutMethod', account.payoutDetails, now);
  const verification = {
    idType,
    idNumber,
    idFrontKey: await uploadPhoto(worker, renderIdFront(account), now),
    idBackKey: await uploadPhoto(worker, renderIdBack(account), now),
    selfieKey: await uploadPhoto(worker, renderSelfie(account.appearance), now),
    consentedAt: now.toISOString(),
  };
  await worker.call('submitVerification', verification, now);
  return worker;
}

export async function createApprovedWorker(
  account: SeedWorker,
  reviewer: Actor,
  now: Date,
): Promise<Actor> {
  const worker = await createApplicant(account, now);
  await reviewer.call(
    'reviewWorker',
    { workerId: worker.id, submittedAt: now.toISOString(), decision: 'approve' },
    now,
  );
  return worker;
}
