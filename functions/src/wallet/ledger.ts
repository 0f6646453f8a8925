/**
 * The only module that writes ledger entries and wallet totals. Each function takes the wallet as
 * read in `transaction`, and is called at most once per transaction. An entry's ID is derived from
 * its cause, so a repeated request cannot write a second entry.
 */

import type { Transaction } from 'firebase-admin/firestore';

import type { Task } from '@/domain/task';
import {
  applyLedgerEntry,
  getAdjustmentEntryId,
  type LedgerEntry,
  type Wallet,
} from '@/domain/wallet';
import type { Settlement, Withdrawal } from '@/domain/withdrawal';

import { getRef } from '../firestore';

interface Earning {
  task: Task;
  state: LedgerEntry['state'];
  at: Date;
}

interface Adjustment {
  requestId: string;
  task: Task;
  amountPaise: number;
  reason: string;
  reviewerId: string;
  at: Date;
}

interface SettlementRecord {
  withdrawal: Withdrawal;
  settlement: Settlement;
  /** Null when the gateway reported the settlement. */
  reviewerId: string | null;
  at: Date;
}

function writeWallet(transaction: Transaction, wallet: Wallet): void {
  const { workerId, balancePaise, pendingPaise } = wallet;
  if (![balancePaise, pendingPaise].every((paise) => Number.isSafeInteger(paise) && paise >= 0)) {
    throw new Error(
      `wallet ${workerId} would have balancePaise ${balancePaise} and pendingPaise ${pendingPaise}, expected non-negative integers`,
    );
  }
  transaction.set(getRef('wallets', workerId), wallet);
}

function addEntry(transaction: Transaction, wallet: Wallet, entry: LedgerEntry): void {
  transaction.create(getRef('ledgerEntries', entry.id), entry);
  writeWallet(transaction, applyLedgerEntry(wallet, entry));
}

function getEarningEntryId(task: Task): string {
  return `earning_${task.id}`;
}

function createEarningEntry({ workerId }: Wallet, { task, state, at }: Earning): LedgerEntry {
  return {
    id: getEarningEntryId(task),
    workerId,
    kind: 'task_earning',
    amountPaise: task.payPaise,
    state,
    at,
    taskId: task.id,
    taskType: task.type,
  };
}

function subtractPending(wallet: Wallet, task: Task): Wallet {
  return { ...wallet, pendingPaise: wallet.pendingPaise - task.payPaise };
}

export function recordEarning(transaction: Transaction, wallet: Wallet, earning: Earning): void {
  addEntry(transaction, wallet, createEarningEntry(wallet, earning));
}

export function releasePendingEarning(
  transaction: Transaction,
  wallet: Wallet,
  task: Task,
  at: Date,
): void {
  const entry = createEarningEntry(wallet, { task, state: 'available', at });
  transaction.update(getRef('ledgerEntries', entry.id), { state: entry.state, at });
  writeWallet(transaction, applyLedgerEntry(subtractPending(wallet, task), entry));
}

export function removePendingEarning(transaction: Transaction, wallet: Wallet, task: Task): void {
  transaction.delete(getRef('ledgerEntries', getEarningEntryId(task)), { exists: true });
  writeWallet(transaction, subtractPending(wallet, task));
}

export function recordAdjustment(
  transaction: Transaction,
  wallet: Wallet,
  { requestId, task, ...adjustment }: Adjustment,
): void {
  addEntry(transaction, wallet, {
    ...adjustment,
    id: getAdjustmentEntryId(requestId),
    workerId: wallet.workerId,
    kind: 'adjustment',
    state: 'available',
    taskId: task.id,
    taskType: task.type,
  });
}

export function openWithdrawal(
  transaction: Transaction,
  wallet: Wallet,
  request: Pick<Withdrawal, 'id' | 'amountPaise' | 'methodId' | 'redirection' | 'createdAt'>,
): void {
  const { workerId } = wallet;
  transaction.create(getRef('withdrawals', request.id), {
    ...request,
    workerId,
    status: 'requested',
    providerPayoutId: null,
    failureReason: null,
    lock: null,
    unlockHistory: [],
    settlementHistory: [],
  });
  const entry: LedgerEntry = {
    id: `withdrawal_${request.id}`,
    workerId,
    kind: 'withdrawal',
    amountPaise: -request.amountPaise,
    state: 'available',
    at: request.createdAt,
    withdrawalId: request.id,
  };
  addEntry(transaction, { ...wallet, openWithdrawalId: request.id }, entry);
}

export function recordSettlement(
  transaction: Transaction,
  wallet: Wallet,
  { withdrawal, settlement, reviewerId, at }: SettlementRecord,
): void {
  const { id, workerId, amountPaise, settlementHistory } = withdrawal;
  transaction.update(getRef('withdrawals', id), {
    ...settlement,
    lock: null,
    settlementHistory: [...settlementHistory, { status: settlement.status, reviewerId, at }],
  });

  // When a bank returns a paid withdrawal, a later withdrawal can already be open.
  const settledWallet =
    wallet.openWithdrawalId === id ? { ...wallet, openWithdrawalId: null } : wallet;
  if (settlement.status === 'paid') {
    writeWallet(transaction, settledWallet);
    return;
  }
  addEntry(transaction, settledWallet, {
    id: `reversal_${id}`,
    workerId,
    kind: 'reversal',
    amountPaise,
    state: 'available',
    at,
    withdrawalId: id,
  });
}
