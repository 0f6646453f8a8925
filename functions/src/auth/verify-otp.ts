import { getAuth } from 'firebase-admin/auth';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

import { AppError, type ErrorCode } from '@/domain/errors';
import { MAX_OTP_ATTEMPTS } from '@/domain/otp';
import { parseOtp, parsePhone } from '@/domain/parsers';
import { createEmptyWallet } from '@/domain/wallet';
import { createDraftWorker, type Worker } from '@/domain/worker';

import { definePublicCallable, type PublicContext } from '../callable';
import { findDocument, getRef, runTransaction } from '../firestore';
import { hasErrorCode } from '../has-error-code';
import { createParsedSchema, languageSchema } from '../schemas';

import { findOrCreateUser } from './auth-users';
import { getChallengeRef, hashOtp } from './otp-documents';

/** Resolves to the refusal, or null. Throwing would roll back the attempt count. */
function consumeAttempt(
  phone: string,
  code: string,
  { services, now }: PublicContext,
): Promise<ErrorCode | null> {
  const challengeRef = getChallengeRef(services, phone);
  return runTransaction(async (transaction) => {
    const challenge = await findDocument(challengeRef, transaction);
    if (!challenge?.codeHash || challenge.expiresAt <= now) return 'otp_expired';
    if (challenge.attemptCount >= MAX_OTP_ATTEMPTS) return 'otp_too_many_attempts';

    if (challenge.codeHash === hashOtp(services, phone, code)) {
      transaction.update(challengeRef, { codeHash: null });
      return null;
    }
    const attemptCount = challenge.attemptCount + 1;
    transaction.update(challengeRef, { attemptCount });
    return attemptCount < MAX_OTP_ATTEMPTS ? 'otp_wrong' : 'otp_too_many_attempts';
  });
}

async function createWorkerIfMissing(worker: Worker): Promise<void> {
  try {
    await getFirestore()
      .batch()
      .create(getRef('workers', worker.id), worker)
      .create(getRef('wallets', worker.id), createEmptyWallet(worker.id))
      .commit();
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
}

export const verifyOtp = definePublicCallable({
  name: 'verifyOtp',
  schema: z.object({
    phone: createParsedSchema(parsePhone),
    code: createParsedSchema(parseOtp),
    language: languageSchema,
  }),
  async handle({ phone, code, language }, context) {
    const errorCode = await consumeAttempt(phone, code, context);
    if (errorCode) throw new AppError(errorCode, `code was refused with "${errorCode}"`);

    const user = await findOrCreateUser(phone);
    if (user.customClaims?.role !== 'reviewer') {
      await createWorkerIfMissing(
        createDraftWorker({ id: user.uid, phone, language, createdAt: context.now }),
      );
    }
    return { token: await getAuth().createCustomToken(user.uid) };
  },
});
