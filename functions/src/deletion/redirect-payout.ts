import { type Firestore, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { AppError } from '@/domain/errors';
import type { Wallet } from '@/domain/wallet';
import { getMaxWithdrawalPaise, getRedirectionError } from '@/domain/withdrawal';

import { defineCallable } from '../callable';
import { allowMissing, getRef, readBatch, runTransaction } from '../firestore';
import { deriveDocumentId } from '../hashing';
import { idSchema, shortTextSchema } from '../schemas';
import { openWithdrawal } from '../wallet/ledger';
import { payoutDetailsSchema, validatePayoutMethod } from '../wallet/payout-methods';

/** Resolves to null when an earlier delivery of the request opened `withdrawalId`. */
async function findPayableWallet(
  reader: Transaction | Firestore,
  workerId: string,
  withdrawalId: string,
): Promise<Wallet | null> {
  const [wallet, worker, earlierWithdrawal] = await readBatch(reader, [
    getRef('wallets', workerId),
    allowMissing(getRef('workers', workerId)),
    allowMissing(getRef('withdrawals', withdrawalId)),
  ]);
  if (earlierWithdrawal) return null;

  const errorCode = getRedirectionError(wallet, worker);
  if (errorCode)
    throw new AppError(errorCode, `workerId ${workerId} was refused with "${errorCode}"`);
  return wallet;
}

/** Withdraws a deactivated worker's balance to a payout method that a reviewer enters. */
export const redirectPayout = defineCallable({
  name: 'redirectPayout',
  roles: ['reviewer'],
  schema: z.object({
    requestId: idSchema,
    workerId: idSchema,
    details: payoutDetailsSchema,
    reason: shortTextSchema,
  }),
  async handle({ requestId, workerId, details, reason }, { callerId, services, now }) {
    const withdrawalId = deriveDocumentId(workerId, `redirection:${requestId}`);
    if (!(await findPayableWallet(getFirestore(), workerId, withdrawalId))) return { withdrawalId };
    const method = await validatePayoutMethod(services.payoutGateway, workerId, details);
    const redirection = { reviewerId: callerId, at: now, reason };

    await runTransaction(async (transaction) => {
      // A withdrawal can open while the gateway validates.
      const wallet = await findPayableWallet(transaction, workerId, withdrawalId);
      if (!wallet) return;

      transaction.create(getRef('payoutMethods', method.id), {
        ...method,
        redirection,
        createdAt: now,
      });
      openWithdrawal(transaction, wallet, {
        id: withdrawalId,
        amountPaise: getMaxWithdrawalPaise(wallet),
        methodId: method.id,
        redirection,
        createdAt: now,
      });
      // Reopens a completed deletion, so that the job deletes these details after the payment.
      transaction.update(getRef('deletionRequests', workerId), { state: 'deactivated' });
    });
    return { withdrawalId };
  },
});
