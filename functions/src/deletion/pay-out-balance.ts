import { getIndiaDate } from '@/domain/time';
import { getMaxWithdrawalPaise } from '@/domain/withdrawal';

import {
  findDocument,
  getRef,
  queryByWorker,
  readDocument,
  readDocuments,
  runTransaction,
} from '../firestore';
import { deriveDocumentId } from '../hashing';
import { openWithdrawal } from '../wallet/ledger';

/** Withdraws the balance to the latest payout method, with no minimum amount. */
export async function payOutBalance(workerId: string, now: Date): Promise<void> {
  // One ID per date: a method that keeps failing is tried once a day, not on every run.
  const id = deriveDocumentId(workerId, `deletion:${getIndiaDate(now)}`);
  const latestMethodQuery = queryByWorker('payoutMethods', workerId)
    .orderBy('createdAt', 'desc')
    .limit(1);

  await runTransaction(async (transaction) => {
    const [wallet, [method], earlierWithdrawal] = await Promise.all([
      readDocument(getRef('wallets', workerId), transaction),
      readDocuments(latestMethodQuery, transaction),
      findDocument(getRef('withdrawals', id), transaction),
    ]);
    const amountPaise = getMaxWithdrawalPaise(wallet);
    if (amountPaise === 0 || wallet.openWithdrawalId !== null || !method || earlierWithdrawal)
      return;
    openWithdrawal(transaction, wallet, { id, amountPaise, methodId: method.id, createdAt: now });
  });
}
