import { type Firestore, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { AppError } from '@/domain/errors';
import {
  normalizePayoutDetails,
  type PayoutDetails,
  type PayoutMethod,
} from '@/domain/payout-method';

import { defineCallable } from '../callable';
import { getCollection, getRef, readBatch, runTransaction } from '../firestore';

async function assertMethodChangeable(
  reader: Transaction | Firestore,
  workerId: string,
): Promise<void> {
  const [wallet] = await readBatch(reader, [
    getRef('wallets', workerId),
    // A deleted worker's ID token stays valid for up to an hour.
    getRef('workers', workerId),
  ]);
  if (wallet.openWithdrawalId !== null) {
    throw new AppError('withdrawal_already_open', `withdrawal ${wallet.openWithdrawalId} is open`);
  }
}

function maskDetails(
  details: PayoutDetails,
): Pick<PayoutMethod, 'kind' | 'accountLast4' | 'ifsc' | 'holderName' | 'upiId'> {
  if (details.kind === 'upi') {
    return { kind: 'upi', upiId: details.upiId, accountLast4: null, ifsc: null, holderName: null };
  }
  const { accountNumber, ifsc, holderName } = details;
  return { kind: 'bank', upiId: null, accountLast4: accountNumber.slice(-4), ifsc, holderName };
}

export const savePayoutMethod = defineCallable({
  name: 'savePayoutMethod',
  roles: ['worker'],
  schema: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('upi'), upiId: z.string() }),
      z.object({
        kind: z.literal('bank'),
        accountNumber: z.string(),
        ifsc: z.string(),
        holderName: z.string(),
      }),
    ])
    .transform(normalizePayoutDetails),
  async handle(details, { callerId: workerId, services }) {
    await assertMethodChangeable(getFirestore(), workerId);
    const validation = await services.payoutGateway.validate({ workerId, details });
    if (!validation.isValid) {
      throw new AppError(
        'payout_method_invalid',
        `payoutGateway.validate refused a method of kind "${details.kind}"`,
      );
    }

    const methodRef = getCollection('payoutMethods').doc();
    await runTransaction(async (transaction) => {
      // A withdrawal can open while the gateway validates.
      await assertMethodChangeable(transaction, workerId);
      transaction.create(methodRef, {
        ...maskDetails(details),
        id: methodRef.id,
        workerId,
        providerFundAccountId: validation.providerFundAccountId,
        validated: true,
        // Not the request's time: validation can be slow, and the newest method must be the saved one.
        createdAt: new Date(),
      });
      transaction.update(getRef('workers', workerId), { payoutMethodId: methodRef.id });
    });
    return null;
  },
});
