import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { parseFullName, parseOrThrow } from '@/domain/parsers';
import {
  ID_NUMBER_PARSERS,
  ID_PHOTO_FIELDS,
  ID_TYPES,
  type IdType,
  maskIdNumber,
  type Verification,
} from '@/domain/verification';
import { getApplicationError, getDobError, hasProfileDetails, type Worker } from '@/domain/worker';

import { type CallerContext, defineCallable } from '../callable';
import { allowMissing, getRef, readBatch, readDocument, runTransaction } from '../firestore';
import { computeKeyedHash } from '../hashing';
import { assertOwnUploads, deleteUploads } from '../media/uploads';
import { dateTimeSchema, idSchema } from '../schemas';

import { replaceIdNumberHash } from './id-number-hashes';

interface IdNumberInput {
  idType: IdType;
  idNumber: string | null;
  previous: Verification | null;
}

const SUBMITTED_FIELDS = [...ID_PHOTO_FIELDS, 'idType', 'idNumberMasked'] as const;

/** Returns whether `submission` is already in the review queue, as after a lost response. */
function isAwaitingReview(
  worker: Worker,
  previous: Verification | null,
  submission: Pick<Verification, (typeof SUBMITTED_FIELDS)[number]>,
): boolean {
  return (
    worker.status === 'pending_review' &&
    SUBMITTED_FIELDS.every((field) => previous?.[field] === submission[field])
  );
}

/** Repeats the profile form's checks, of which the security rules cover only types and sizes. */
function validateProfile(worker: Worker, now: Date): { name: string; payoutMethodId: string } {
  const { id, payoutMethodId } = worker;
  if (!hasProfileDetails(worker)) {
    throw new AppError('profile_incomplete', `worker ${id} lacks name, dob, city or skills`);
  }
  const errorCode = getApplicationError(worker) ?? getDobError(worker.dob, now);
  if (errorCode) throw new AppError(errorCode, `worker ${id} cannot apply: ${errorCode}`);
  if (payoutMethodId === null) {
    throw new AppError('payout_method_missing', `worker ${id} has no payoutMethodId`);
  }
  return { name: parseOrThrow(parseFullName, worker.name), payoutMethodId };
}

/** Resolves to the two stored forms of `idNumber`, or of the previous number when it is null. */
async function resolveIdNumber(
  transaction: Transaction,
  { idType, idNumber, previous }: IdNumberInput,
  { callerId, services }: CallerContext,
): Promise<{ idNumberMasked: string; hash: string }> {
  if (idNumber !== null) {
    const parsedNumber = parseOrThrow(ID_NUMBER_PARSERS[idType], idNumber);
    const hash = computeKeyedHash(services.hashSecret, idType, parsedNumber);
    return { idNumberMasked: maskIdNumber(parsedNumber), hash };
  }

  if (previous?.idType !== idType) {
    throw new AppError(
      'field_required',
      `idNumber is null, and no previous submission has idType "${idType}"`,
    );
  }
  const { hash } = await readDocument(getRef('idNumberHashes', callerId), transaction);
  return { idNumberMasked: previous.idNumberMasked, hash };
}

export const submitVerification = defineCallable({
  name: 'submitVerification',
  roles: ['worker'],
  schema: z.object({
    idType: z.enum(ID_TYPES),
    idNumber: z.string().nullable(),
    idFrontKey: idSchema,
    idBackKey: idSchema,
    selfieKey: idSchema,
    consentedAt: dateTimeSchema,
  }),
  async handle({ idType, idNumber, consentedAt, ...photoKeys }, context) {
    const { callerId: workerId, services, now } = context;
    const workerRef = getRef('workers', workerId);
    const keys = Object.values(photoKeys);

    await runTransaction(async (transaction) => {
      const [worker, previous] = await readBatch(transaction, [
        workerRef,
        allowMissing(getRef('verifications', workerId)),
      ]);
      const { idNumberMasked, hash } = await resolveIdNumber(
        transaction,
        { idType, idNumber, previous },
        context,
      );
      if (isAwaitingReview(worker, previous, { ...photoKeys, idType, idNumberMasked })) return;

      const { name, payoutMethodId } = validateProfile(worker, now);
      await assertOwnUploads(transaction, keys, workerId);

      await replaceIdNumberHash(transaction, workerId, hash);
      transaction.set(getRef('verifications', workerId), {
        ...photoKeys,
        workerId,
        idType,
        idNumberMasked,
        payoutMethodId,
        consentedAt,
        submittedAt: now,
        reviewedBy: null,
        reviewedAt: null,
      });
      transaction.update(workerRef, {
        name,
        status: 'pending_review',
        rejectReason: null,
        submittedAt: now,
      });
    });

    await deleteUploads(services.mediaStore, { workerId, purpose: 'identity' }, keys);
    return null;
  },
});
