import { randomInt } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { CODE_LENGTH, OTP_LIFETIME_MS, OTP_RESEND_INTERVAL_MS } from '@/domain/otp';
import { parsePhone } from '@/domain/parsers';
import { addMilliseconds } from '@/domain/time';

import { definePublicCallable, type PublicContext } from '../callable';
import { findDocument, getRef, runTransaction } from '../firestore';
import { readRateLimit } from '../rate-limit';
import { createParsedSchema, languageSchema } from '../schemas';

import { getChallengeRef, getIpOtpLimit, getPhoneOtpLimit, hashOtp } from './otp-documents';

async function storeChallenge(
  phone: string,
  codeHash: string,
  { services, now, ipAddress }: PublicContext,
): Promise<void> {
  const challengeRef = getChallengeRef(services, phone);
  await runTransaction(async (transaction) => {
    const [previous, phoneLimit, ipLimit] = await Promise.all([
      findDocument(challengeRef, transaction),
      readRateLimit(transaction, getPhoneOtpLimit(services, phone), now),
      readRateLimit(transaction, getIpOtpLimit(services, ipAddress), now),
    ]);
    if (previous && now < addMilliseconds(previous.sentAt, OTP_RESEND_INTERVAL_MS)) {
      throw new AppError(
        'otp_resend_too_soon',
        `the previous code is under ${OTP_RESEND_INTERVAL_MS} ms old`,
      );
    }
    if (phoneLimit.isExhausted)
      throw new AppError('otp_phone_limit', 'phone reached its hourly limit');
    if (ipLimit.isExhausted)
      throw new AppError('otp_ip_limit', 'the IP address reached its hourly limit');

    phoneLimit.recordEvent();
    ipLimit.recordEvent();
    const expiresAt = addMilliseconds(now, OTP_LIFETIME_MS);
    transaction.set(challengeRef, { codeHash, attemptCount: 0, sentAt: now, expiresAt });
  });
}

/** Allows an immediate retry after a failed SMS. A challenge that received a guess still counts. */
async function discardChallenge(
  phone: string,
  codeHash: string,
  { services, now }: PublicContext,
): Promise<void> {
  const challengeRef = getChallengeRef(services, phone);
  await runTransaction(async (transaction) => {
    const challenge = await findDocument(challengeRef, transaction);
    if (challenge?.codeHash !== codeHash || challenge.attemptCount > 0) return;
    transaction.delete(challengeRef);
    transaction.update(getRef('rateLimits', getPhoneOtpLimit(services, phone).id), {
      eventTimes: FieldValue.arrayRemove(now),
    });
  });
}

export const requestOtp = definePublicCallable({
  name: 'requestOtp',
  schema: z.object({ phone: createParsedSchema(parsePhone), language: languageSchema }),
  async handle({ phone, language }, context) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const codeHash = hashOtp(context.services, phone, code);
    await storeChallenge(phone, codeHash, context);

    try {
      await context.services.smsGateway.send({ phone, template: 'otp', language, code });
    } catch (error) {
      logger.error('sign-in SMS failed', error);
      await discardChallenge(phone, codeHash, context);
      throw new AppError('sms_failed', 'smsGateway.send rejected the sign-in code');
    }
    return null;
  },
});
