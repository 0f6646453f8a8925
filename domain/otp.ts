import { MINUTE_MS, SECOND_MS } from './time';

/** The digit count of both a sign-in code and a proof code. */
export const CODE_LENGTH = 6;
export const OTP_LIFETIME_MS = 5 * MINUTE_MS;
export const OTP_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_OTP_ATTEMPTS = 5;
export const MAX_OTPS_PER_PHONE_PER_HOUR = 5;
