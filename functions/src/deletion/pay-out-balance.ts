import type { PayoutMethod } from '@/domain/payout-method';
import { addMilliseconds, DAY_MS, getIndiaDate } from '@/domain/time';
import { getMaxWithdrawalPaise, type Withdrawal } from '@/domain/withdrawal';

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

// An open withdrawal locks the payout method, so the worker needs this interval to correct it.
const RETRY_DELAY_MS = DAY_MS;

function hasFailedRecently({ settlementHistory }: Withdrawal, now: Date): boolean {
  return settlementHistory.some(
    ({ status, at }) => status === 'failed' && now < addMilliseconds(at, RETRY_DELAY_MS),
  );
}

/** The failure can be a second reviewer's refusal, which a retry must not override. */
function isFailedRedirection({ id, redirection }: PayoutMethod, failures: Withdrawal[]): boolean {
  return redirection !== null && failures.some(({ methodId }) => methodId === id);
}

/** Withdraws the balance to the latest payout method, with no minimum, at most once per date. */
export async function payOutBalance(workerId: string, now: Date): Promise<void> {
  const id = deriveDocumentId(workerId, `deletion:${getIndiaDate(now)}`);
  const methodsQuery = queryByWorker('payoutMethods', workerId).orderBy('createdAt', 'desc');
  const failuresQuery = queryByWorker('withdrawals', workerId).where('status', '==', 'failed');

  await runTransaction(async (transaction) => {
    const [wallet, methods, earlierWithdrawal, failures] = await Promise.all([
      readDocument(getRef('wallets', workerId), transaction),
      readDocuments(methodsQuery, transaction),
      findDocument(getRef('withdrawals', id), transaction),
      readDocuments(failuresQuery, transaction),
    ]);
    const amountPaise = getMaxWithdrawalPaise(wallet);
    if (amountPaise === 0 || wallet.openWithdrawalId !== null) return;
    const method = methods.find((candidate) => !isFailedRedirection(candidate, failures));
    if (!method || earlierWithdrawal) return;

    const methodFailures = failures.filter(({ methodId }) => methodId === method.id);
    if (methodFailures.some((failure) => hasFailedRecently(failure, now))) return;
    openWithdrawal(transaction, wallet, {
      id,
      amountPaise,
      methodId: method.id,
      redirection: method.redirection,
      createdAt: now,
    });
  });
}
