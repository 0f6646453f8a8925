export const PUSH_EVENTS = [
  'task_nearby',
  'profile_approved',
  'profile_rejected',
  'proof_accepted',
  'proof_rejected',
  'task_cancelled',
  'withdrawal_paid',
  'withdrawal_failed',
  'support_reply',
  'set_offline',
] as const;
export type PushEvent = (typeof PUSH_EVENTS)[number];

/** The Android notification channel that the app creates and that every message names. */
export const PUSH_CHANNEL_ID = 'updates';

/** The data payload of a push. It selects the screen that a tap opens. */
export interface PushData {
  event: PushEvent;
  /** The ID of the task, withdrawal, ticket or worker that `event` is about. */
  subjectId: string;
}
