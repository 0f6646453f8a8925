export type Role = 'worker' | 'reviewer';

/** The audit record of a reviewer's decision. */
export interface StaffAction {
  reviewerId: string;
  at: Date;
  reason: string;
}

export function getRole(claims: Record<string, unknown> = {}): Role {
  return claims.role === 'reviewer' ? 'reviewer' : 'worker';
}
