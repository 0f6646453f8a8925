import { getAuth } from 'firebase-admin/auth';

import { findOrCreateUser, findUserByPhone } from '@/functions/src/auth/auth-users';
import {
  deleteDocuments,
  findDocument,
  getRef,
  queryByWorker,
  runTransaction,
} from '@/functions/src/firestore';
import { firestoreMediaStore } from '@/functions/src/gateways/firestore-media-store';
import { deleteUploads, getUploadLimit } from '@/functions/src/media/uploads';

/** Stops a draft from being submitted. Rejects when the profile was ever submitted. */
function lockDraftProfile(workerId: string): Promise<void> {
  const workerRef = getRef('workers', workerId);
  return runTransaction(async (transaction) => {
    const worker = await findDocument(workerRef, transaction);
    if (worker === null) return;
    // A deletion request returns a pending profile to "draft".
    if (worker.status !== 'draft' || worker.submittedAt !== null) {
      throw new Error(`user ${workerId} has a submitted worker profile, and cannot be a reviewer`);
    }
    transaction.update(workerRef, { deletionRequestedAt: new Date() });
  });
}

/** Deletes all that an account can store before it submits its profile. */
async function deleteDraftProfile(workerId: string): Promise<void> {
  // Deleted first: every write of a worker requires this document.
  await getRef('workers', workerId).delete();
  await Promise.all([
    getRef('wallets', workerId).delete(),
    getRef('deletionRequests', workerId).delete(),
    getRef('rateLimits', getUploadLimit(workerId).id).delete(),
    deleteUploads(firestoreMediaStore, { workerId, purpose: 'identity' }),
    deleteDocuments(queryByWorker('payoutMethods', workerId)),
    deleteDocuments(queryByWorker('fundAccounts', workerId)),
    deleteDocuments(queryByWorker('supportTickets', workerId)),
  ]);
}

/** Resolves to the reviewer's user ID. Safe to repeat. */
export async function grantReviewerRole(phone: string): Promise<string> {
  const { uid } = await findOrCreateUser(phone);
  await lockDraftProfile(uid);
  // The claim precedes the deletion, because a sign-in without it creates a new draft.
  await getAuth().setCustomUserClaims(uid, { role: 'reviewer' });
  await deleteDraftProfile(uid);
  await getRef('revokedReviewers', uid).delete();
  return uid;
}

/** Resolves to the former reviewer's user ID. */
export async function revokeReviewerRole(phone: string): Promise<string> {
  const user = await findUserByPhone(phone);
  if (user?.customClaims?.role !== 'reviewer')
    throw new Error('phone does not belong to a reviewer');

  // An ID token keeps its claim for up to an hour, so rules and callables check this document.
  await getRef('revokedReviewers', user.uid).set({ revokedAt: new Date() });
  await getAuth().revokeRefreshTokens(user.uid);
  // Removed last, so that a run that failed earlier can be repeated.
  await getAuth().setCustomUserClaims(user.uid, null);
  return user.uid;
}
