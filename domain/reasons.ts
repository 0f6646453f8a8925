import { isOneOf } from './is-one-of';

/** A stored reason is either one of these IDs, which the app translates, or free text. */
export const REASON_PRESETS = {
  profileRejection: ['id_blurry', 'selfie_mismatch', 'name_mismatch', 'id_already_used'],
  proofRejection: ['photo_unclear', 'wrong_location', 'work_not_done'],
  cancellation: ['customer_cancelled', 'posted_by_mistake', 'location_unsafe'],
  suspension: ['false_proof', 'customer_complaint', 'goods_not_returned'],
  reinstatement: ['complaint_resolved', 'suspended_by_mistake'],
  adjustment: ['cancelled_after_start', 'extra_waiting', 'dispute_settled'],
  payoutFailure: ['account_invalid', 'payee_name_mismatch', 'bank_returned'],
  unlock: ['reviewer_unavailable', 'locked_by_mistake'],
  deletion: ['requested_by_phone', 'requested_by_email'],
  redirection: ['identified_by_phone', 'identified_by_email'],
} as const;

export type ReasonCategory = keyof typeof REASON_PRESETS;
export type ReasonPreset = (typeof REASON_PRESETS)[ReasonCategory][number];

export function isReasonPreset(reason: string): reason is ReasonPreset {
  return isOneOf(Object.values(REASON_PRESETS).flat(), reason);
}
