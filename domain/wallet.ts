import type { ErrorCode } from './errors';
import type { TaskType } from './task';
import { type CalendarDate, getIndiaDate } from './time';

export const MAX_ADJUSTMENT_PAISE = 1_000_000;
const EARNINGS_DATE_COUNT = 7;

/** The totals of a worker's ledger entries. */
export interface Wallet {
  workerId: string;
  balancePaise: number;
  pendingPaise: number;
  openWithdrawalId: string | null;
  /** Earnings and adjustments on the last seven dates that had any, in Asia/Kolkata. */
  earningsPaiseByDate: Record<CalendarDate, number>;
}

export interface LedgerEntry {
  id: string;
  workerId: string;
  kind: 'task_earning' | 'withdrawal' | 'reversal' | 'adjustment';
  /** Negative for a withdrawal, positive otherwise. */
  amountPaise: number;
  state: 'pending' | 'available';
  at: Date;
  taskId?: string;
  taskType?: TaskType;
  withdrawalId?: string;
  /** Set on an adjustment. */
  reason?: string;
  /** Set on an adjustment. */
  reviewerId?: string;
}

export function createEmptyWallet(workerId: string): Wallet {
  return {
    workerId,
    balancePaise: 0,
    pendingPaise: 0,
    openWithdrawalId: null,
    earningsPaiseByDate: {},
  };
}

export function getEarningsPaise(wallet: Wallet, date: CalendarDate): number {
  return wallet.earningsPaiseByDate[date] ?? 0;
}

function addEarnings(wallet: Wallet, entry: LedgerEntry): Wallet['earningsPaiseByDate'] {
  const date = getIndiaDate(entry.at);
  const totals = {
    ...wallet.earningsPaiseByDate,
    [date]: getEarningsPaise(wallet, date) + entry.amountPaise,
  };
  const oldestFirst = Object.entries(totals).sort(([left], [right]) => left.localeCompare(right));
  return Object.fromEntries(oldestFirst.slice(-EARNINGS_DATE_COUNT));
}

/** Returns the totals of `wallet` after `entry` is added to the ledger. */
export function applyLedgerEntry(wallet: Wallet, entry: LedgerEntry): Wallet {
  if (entry.state === 'pending') {
    return { ...wallet, pendingPaise: wallet.pendingPaise + entry.amountPaise };
  }
  const isEarning = entry.kind === 'task_earning' || entry.kind === 'adjustment';
  return {
    ...wallet,
    balancePaise: wallet.balancePaise + entry.amountPaise,
    earningsPaiseByDate: isEarning ? addEarnings(wallet, entry) : wallet.earningsPaiseByDate,
  };
}

export function isMoneyOwed(wallet: Wallet): boolean {
  return wallet.balancePaise > 0 || wallet.pendingPaise > 0 || wallet.openWithdrawalId !== null;
}

export function sumEntries(entries: LedgerEntry[]): number {
  return entries.reduce((totalPaise, entry) => totalPaise + entry.amountPaise, 0);
}

/**
 * Returns the reason that `amountPaise` cannot be credited, or null. `taskEntries` are the
 * worker's entries for the task; the limit applies to the sum of its adjustments.
 */
export function getAdjustmentError(
  taskEntries: LedgerEntry[],
  amountPaise: number,
): ErrorCode | null {
  if (amountPaise <= 0) return 'amount_not_positive';
  const adjustedPaise = sumEntries(taskEntries.filter((entry) => entry.kind === 'adjustment'));
  return adjustedPaise + amountPaise > MAX_ADJUSTMENT_PAISE ? 'adjustment_above_maximum' : null;
}

export function getAdjustmentEntryId(requestId: string): string {
  return `adjustment_${requestId}`;
}
