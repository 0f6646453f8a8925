import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { getWithdrawalError } from '@/domain/withdrawal';

import { defineCallable } from '../callable';
import { allowMissing, getRef, readBatch, runTransaction } from '../firestore';
import { deriveDocumentId } from '../hashing';
import { idSchema } from '../schemas';

import { openWithdrawal } from './ledger';

export const requestWithdrawal = defineCallable({
  name: 'requestWithdrawal',
  roles: ['worker'],
  schema: z.object({ requestId: idSchema, amountPaise: z.int() }),
  async handle({ requestId, amountPaise }, { callerId, now }) {
    const withdrawalId = deriveDocumentId(callerId, requestId);

    await runTransaction(async (transaction) => {
      const [wallet, worker, earlierWithdrawal] = await readBatch(transaction, [
        getRef('wallets', callerId),
        getRef('workers', callerId),
        allowMissing(getRef('withdrawals', withdrawalId)),
      ]);
      if (earlierWithdrawal) return;

      const errorCode = getWithdrawalError(wallet, amountPaise);
      if (errorCode)
        throw new AppError(errorCode, `amountPaise ${amountPaise} was refused with "${errorCode}"`);
      // `savePayoutMethod` sets `payoutMethodId` only after the gateway has validated the method.
      const methodId = worker.payoutMethodId;
      if (methodId === null)
        throw new AppError('payout_method_missing', `worker ${callerId} has no payoutMethodId`);

      openWithdrawal(transaction, wallet, {
        id: withdrawalId,
        amountPaise,
        methodId,
        redirection: null,
        createdAt: now,
      });
    });
    return { withdrawalId };
  },
});
