import { orderBy, query, where } from 'firebase/firestore';

import type { LedgerEntry } from '@/domain/wallet';
import type { Settlement, Withdrawal } from '@/domain/withdrawal';

import { getCollection } from './firestore';
import type { ListQuery } from './listeners';

export function queryLedger(workerId: string): ListQuery<LedgerEntry> {
  return {
    key: ['ledger', workerId],
    build: (firestore) =>
      query(
        getCollection(firestore, 'ledgerEntries'),
        where('workerId', '==', workerId),
        orderBy('at', 'desc'),
      ),
  };
}

export function queryTaskEntries(workerId: string, taskId: string): ListQuery<LedgerEntry> {
  return {
    key: ['taskEntries', workerId, taskId],
    build: (firestore) =>
      query(
        getCollection(firestore, 'ledgerEntries'),
        where('workerId', '==', workerId),
        where('taskId', '==', taskId),
      ),
  };
}

export function querySettledWithdrawals(status: Settlement['status']): ListQuery<Withdrawal> {
  return {
    key: ['settledWithdrawals', status],
    build: (firestore) =>
      query(
        getCollection(firestore, 'withdrawals'),
        where('status', '==', status),
        orderBy('createdAt', 'desc'),
      ),
  };
}
