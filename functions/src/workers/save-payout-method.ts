import { type Firestore, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';

import { defineCallable } from '../callable';
import { getRef, readBatch, runTransaction } from '../firestore';
import { payoutDetailsSchema, validatePayoutMethod } from '../wallet/payout-methods';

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

export const savePayoutMethod = defineCallable({
  name: 'savePayoutMethod',
  roles: ['worker'],
  schema: payoutDetailsSchema,
  async handle(details, { callerId: workerId, services }) {
    await assertMethodChangeable(getFirestore(), workerId);
    const method = await validatePayoutMethod(services.payoutGateway, workerId, details);

    await runTransaction(async (transaction) => {
      // A withdrawal can open while the gateway validates.
      await assertMethodChangeable(transaction, workerId);
      transaction.create(getRef('payoutMethods', method.id), {
        ...method,
        redirection: null,
        // Not the request's time: validation can be slow, and the newest method must be the saved one.
        createdAt: new Date(),
      });
      transaction.update(getRef('workers', workerId), { payoutMethodId: method.id });
    });
    return null;
  },
});
