import type { DocumentReference } from 'firebase-admin/firestore';

import { MAX_OTPS_PER_PHONE_PER_HOUR } from '@/domain/otp';
import { HOUR_MS } from '@/domain/time';

import { getRef } from '../firestore';
import { computeKeyedHash } from '../hashing';
import type { RateLimit } from '../rate-limit';
import type { OtpChallenge } from '../server-collections';
import type { BackendServices } from '../services';

export function getChallengeRef(
  { hashSecret }: BackendServices,
  phone: string,
): DocumentReference<OtpChallenge> {
  return getRef('otpChallenges', computeKeyedHash(hashSecret, 'phone', phone));
}

export function hashOtp({ hashSecret }: BackendServices, phone: string, code: string): string {
  return computeKeyedHash(hashSecret, 'otp', phone, code);
}

export function getPhoneOtpLimit({ hashSecret }: BackendServices, phone: string): RateLimit {
  return {
    id: `otp_phone_${computeKeyedHash(hashSecret, 'phone', phone)}`,
    maxCount: MAX_OTPS_PER_PHONE_PER_HOUR,
    windowMs: HOUR_MS,
  };
}

export function getIpOtpLimit(services: BackendServices, ipAddress: string): RateLimit {
  return {
    id: `otp_ip_${computeKeyedHash(services.hashSecret, 'ip', ipAddress)}`,
    maxCount: services.maxOtpsPerIpPerHour,
    windowMs: HOUR_MS,
  };
}
