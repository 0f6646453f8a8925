import { parseAccountNumber, parseFullName, parseIfsc, parseOrThrow, parseUpiId } from './parsers';
import type { StaffAction } from './staff';

export const PAYOUT_KINDS = ['upi', 'bank'] as const;
export type PayoutKind = (typeof PAYOUT_KINDS)[number];

/** What a transfer needs. Only the payout gateway stores it. */
export type PayoutDetails =
  | { kind: 'bank'; accountNumber: string; ifsc: string; holderName: string }
  | { kind: 'upi'; upiId: string };

export interface PayoutMethod {
  id: string;
  workerId: string;
  kind: PayoutKind;
  accountLast4: string | null;
  ifsc: string | null;
  holderName: string | null;
  upiId: string | null;
  providerFundAccountId: string;
  validated: boolean;
  /** Null unless a reviewer entered the method for a deactivated worker. */
  redirection: StaffAction | null;
  createdAt: Date;
}

/** Returns `details` in canonical form. Throws an `AppError` for the first invalid field. */
export function normalizePayoutDetails(details: PayoutDetails): PayoutDetails {
  if (details.kind === 'upi') {
    return { kind: 'upi', upiId: parseOrThrow(parseUpiId, details.upiId) };
  }
  return {
    kind: 'bank',
    accountNumber: parseOrThrow(parseAccountNumber, details.accountNumber),
    ifsc: parseOrThrow(parseIfsc, details.ifsc),
    holderName: parseOrThrow(parseFullName, details.holderName),
  };
}
