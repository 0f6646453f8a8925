import { randomUUID } from 'node:crypto';

import { addMilliseconds, HOUR_MS } from '@/domain/time';
import type { Settlement } from '@/domain/withdrawal';
import { queryByWorker, readDocuments } from '@/functions/src/firestore';
import {
  addBalance,
  createApprovedWorker,
  payoutGateway,
  runScheduledJob,
  type TestUser,
  waitForTriggers,
} from '@/test/support';

export const PAYMENT: Settlement = { status: 'paid', providerPayoutId: '412345678901' };
export const FAILURE: Settlement = { status: 'failed', failureReason: 'account_invalid' };
export const BANK_RETURN: Settlement = { status: 'failed', failureReason: 'bank_returned' };

export async function createFundedWorker(balancePaise = 50_000) {
  const worker = await createApprovedWorker({ pushToken: 'token' });
  await addBalance(worker, balancePaise);
  return worker;
}

/** Resolves to the withdrawal's ID after the first gateway call. */
export async function withdrawAmount({ api }: TestUser, amountPaise: number) {
  const { withdrawalId } = await api.requestWithdrawal({ requestId: randomUUID(), amountPaise });
  await waitForTriggers();
  return withdrawalId;
}

/** Creates a `processing` withdrawal of ₹200 from a balance of ₹500. */
export async function createOpenWithdrawal() {
  await payoutGateway.configure({ outcome: 'processing' });
  const worker = await createFundedWorker();
  return { worker, withdrawalId: await withdrawAmount(worker, 20_000) };
}

export function acquireLock({ api }: TestUser, withdrawalId: string, checkedUnlockCount = 0) {
  return api.lockWithdrawal({ withdrawalId, checkedUnlockCount });
}

export function runWithdrawalRetry() {
  return runScheduledJob('retryWithdrawals', addMilliseconds(new Date(), HOUR_MS));
}

/** Resolves to the kind and amount of each of the worker's entries, oldest first. */
export async function readLedger(worker: { id: string }) {
  const entries = await readDocuments(queryByWorker('ledgerEntries', worker.id));
  return entries
    .sort((left, right) => left.at.getTime() - right.at.getTime())
    .map(({ kind, amountPaise }) => [kind, amountPaise]);
}
