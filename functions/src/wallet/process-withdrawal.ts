import * as logger from 'firebase-functions/logger';

import { isWithdrawalOpen, type Settlement, type Withdrawal } from '@/domain/withdrawal';

import { findDocument, getRef, readBatch, readDocument, runTransaction } from '../firestore';
import type { BackendServices, PayoutGateway, PayoutResult } from '../services';

import { recordSettlement } from './ledger';
import { notifySettlement } from './notify-settlement';

/** Resolves to the withdrawal if it is open, and to null otherwise. */
function markProcessing(withdrawalId: string): Promise<Withdrawal | null> {
  const withdrawalRef = getRef('withdrawals', withdrawalId);
  return runTransaction(async (transaction) => {
    const withdrawal = await findDocument(withdrawalRef, transaction);
    if (withdrawal === null || !isWithdrawalOpen(withdrawal)) return null;
    if (withdrawal.status === 'requested')
      transaction.update(withdrawalRef, { status: 'processing' });
    return withdrawal;
  });
}

async function requestPayout(
  payoutGateway: PayoutGateway,
  withdrawal: Withdrawal,
): Promise<PayoutResult> {
  const { providerFundAccountId } = await readDocument(
    getRef('payoutMethods', withdrawal.methodId),
  );
  try {
    return await payoutGateway.pay({ ...withdrawal, providerFundAccountId });
  } catch (error) {
    // The transfer may have succeeded, so only a definite failure can write the reversal.
    logger.warn('payout outcome is unknown', error, { withdrawalId: withdrawal.id });
    return { status: 'processing' };
  }
}

/** Resolves to false when the withdrawal was settled during the gateway call. */
function settleIfOpen({ id, workerId }: Withdrawal, settlement: Settlement): Promise<boolean> {
  return runTransaction(async (transaction) => {
    const [withdrawal, wallet] = await readBatch(transaction, [
      getRef('withdrawals', id),
      getRef('wallets', workerId),
    ]);
    if (!isWithdrawalOpen(withdrawal)) return false;
    recordSettlement(transaction, wallet, {
      withdrawal,
      settlement,
      reviewerId: null,
      at: new Date(),
    });
    return true;
  });
}

/** Asks the gateway to pay an open withdrawal, and applies a definite result. Safe to repeat. */
export async function processWithdrawal(
  withdrawalId: string,
  { payoutGateway, pushSender }: BackendServices,
): Promise<void> {
  const withdrawal = await markProcessing(withdrawalId);
  if (withdrawal === null) return;

  const result = await requestPayout(payoutGateway, withdrawal);
  if (result.status === 'processing') return;
  if (await settleIfOpen(withdrawal, result))
    await notifySettlement(pushSender, withdrawal, result);
}
