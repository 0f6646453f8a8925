import type { PayoutMethod } from './payout-method';
import type { Proof } from './proof';
import type { SupportTicket } from './support-ticket';
import type { Skip, Task } from './task';
import type { IdCheck, Verification } from './verification';
import type { LedgerEntry, Wallet } from './wallet';
import type { Withdrawal } from './withdrawal';
import type { Worker } from './worker';

/** The document type of each root collection that a client can read. */
export interface ClientCollections {
  workers: Worker;
  verifications: Verification;
  idChecks: IdCheck;
  payoutMethods: PayoutMethod;
  tasks: Task;
  skips: Skip;
  proofs: Proof;
  wallets: Wallet;
  ledgerEntries: LedgerEntry;
  withdrawals: Withdrawal;
  supportTickets: SupportTicket;
}

function convertTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return value;
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if ('toDate' in value && typeof value.toDate === 'function') return value.toDate();
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]),
  );
}

/** Returns the document in a snapshot of either Firestore SDK, with each timestamp as a `Date`. */
export function decodeDocument<T>(snapshotData: object): T {
  return convertTimestamps(snapshotData) as T;
}
