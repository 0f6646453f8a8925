import { isOneOf } from './is-one-of';

export const ERROR_CODES = [
  // Transport and access
  'network_unavailable',
  'server_busy',
  'unknown',
  'not_signed_in',
  'permission_denied',
  'invalid_request',
  'not_found',
  // Device
  'location_timeout',
  'location_unavailable',
  // Input
  'field_required',
  'choice_required',
  'phone_length',
  'phone_prefix',
  'phone_characters',
  'code_format',
  'name_characters',
  'name_too_long',
  'dob_invalid',
  'under_age',
  'skills_required',
  'aadhaar_format',
  'aadhaar_checksum',
  'pan_format',
  'driving_licence_format',
  'ifsc_format',
  'account_number_format',
  'account_number_mismatch',
  'upi_format',
  'upi_is_email',
  'amount_format',
  'amount_precision',
  'amount_not_positive',
  'coordinates_format',
  'coordinates_missing_in_link',
  'point_outside_city',
  'minutes_out_of_range',
  'text_too_long',
  'message_too_long',
  'bank_reference_format',
  // Sign-in
  'otp_resend_too_soon',
  'otp_phone_limit',
  'otp_ip_limit',
  'otp_wrong',
  'otp_expired',
  'otp_too_many_attempts',
  'sms_failed',
  // Workers and media
  'profile_incomplete',
  'profile_already_submitted',
  'already_reviewed',
  'worker_not_approved',
  'worker_not_found',
  'deletion_requested',
  'photo_required',
  'photo_not_jpeg',
  'photo_too_large',
  'photo_missing',
  'upload_limit',
  // Tasks
  'pay_out_of_range',
  'too_many_steps',
  'worker_offline',
  'active_task_exists',
  'task_not_assigned',
  'task_not_active',
  'task_cancelled',
  'task_not_cancellable',
  'step_out_of_order',
  // Money
  'amount_below_minimum',
  'amount_above_maximum',
  'amount_exceeds_balance',
  'adjustment_above_maximum',
  'withdrawal_already_open',
  'withdrawal_already_settled',
  'withdrawal_not_locked',
  'second_reviewer_required',
  'balance_empty',
  'payout_method_missing',
  'payout_method_invalid',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = [
  'network_unavailable',
  'server_busy',
  'unknown',
  'not_signed_in',
  'upload_limit',
];

/** `code` selects the text that the user reads. `message` is for logs and has no personal data. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return isOneOf(ERROR_CODES, value);
}

/** Returns whether a request that failed with `code` can succeed later, unchanged. */
export function isTransientError(code: ErrorCode): boolean {
  return TRANSIENT_ERROR_CODES.includes(code);
}
