export type Role = 'worker' | 'reviewer';

/** The audit record of a reviewer's decision. */
export interface StaffAction {
  reviewerId: string;
  at: Date;
  reason: string;
}
