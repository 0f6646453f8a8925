import { getAuth } from 'firebase-admin/auth';

import { isReasonPreset } from '@/domain/reasons';

import { findUserById } from '../auth/auth-users';
import { getChallengeRef, getPhoneOtpLimit } from '../auth/otp-documents';
import {
  deleteDocuments,
  findDocument,
  getOffersCollection,
  getRef,
  queryByWorker,
  readDocument,
  runTransaction,
} from '../firestore';
import { deleteUploads, getUploadLimit } from '../media/uploads';
import { getTaskPushLimit } from '../push/announce-task';
import type { BackendServices } from '../services';
import { deleteIdNumberHash } from '../workers/id-number-hashes';

async function anonymizeProofs(workerId: string): Promise<void> {
  const proofs = await queryByWorker('proofs', workerId).select().get();
  await Promise.all(
    proofs.docs.map(({ ref }) => ref.update({ photoKey: null, lat: null, lng: null })),
  );
}

/** A reviewer's free text usually says who asked for the deletion, and from which number. */
async function redactDeletionReason(workerId: string): Promise<void> {
  const requestRef = getRef('deletionRequests', workerId);
  const { staffAction } = await readDocument(requestRef);
  if (staffAction === null || isReasonPreset(staffAction.reason)) return;
  await requestRef.update({ staffAction: { ...staffAction, reason: '' } });
}

/** Deletes the Auth user and all personal data except the payout details. Safe to repeat. */
export async function deletePersonalData(
  workerId: string,
  services: BackendServices,
): Promise<void> {
  const workerRef = getRef('workers', workerId);
  const worker = await findDocument(workerRef);
  if (worker === null) return;

  if (await findUserById(workerId)) await getAuth().deleteUser(workerId);
  await deleteUploads(services.mediaStore, { workerId, purpose: 'identity' });
  await deleteUploads(services.mediaStore, { workerId, purpose: 'proof' });
  await anonymizeProofs(workerId);

  const rateLimits = [
    getPhoneOtpLimit(services, worker.phone),
    getUploadLimit(workerId),
    getTaskPushLimit(workerId),
  ];
  await Promise.all([
    deleteDocuments(queryByWorker('skips', workerId)),
    deleteDocuments(queryByWorker('supportTickets', workerId)),
    deleteDocuments(getOffersCollection(workerId)),
    getRef('verifications', workerId).delete(),
    runTransaction((transaction) => deleteIdNumberHash(transaction, workerId)),
    redactDeletionReason(workerId),
    getChallengeRef(services, worker.phone).delete(),
    ...rateLimits.map(({ id }) => getRef('rateLimits', id).delete()),
  ]);

  // Deleted last: a rerun after a crash needs its phone number, and its absence marks completion.
  await workerRef.delete();
}
