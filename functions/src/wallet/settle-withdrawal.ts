import { AppError } from '@/domain/errors';
import { parseBankReference } from '@/domain/parsers';
import { isWithdrawalOpen, type Settlement, type Withdrawal } from '@/domain/withdrawal';
import { z } from 'zod';

import { defineCallable } from '../callable';
import { findDocument, getRef, readDocument, runTransaction } from '../firestore';
import { createParsedSchema, idSchema, shortTextSchema } from '../schemas';
import { recordSettlement } from './ledger';
import { notifySettlement } from './notify-settlement';
import { openServerTicket } from '../support/server-tickets';

function isRecorded(withdrawal: Withdrawal, settlement: Settlement): boolean {
  if (withdrawal.status !== settlement.status) return false;
  return settlement.status === 'paid'
    ? withdrawal.providerPayoutId === settlement.providerPayoutId
    : withdrawal.failureReason === settlement.failureReason;
}

function assertSettleable(
  withdrawal: Withdrawal,
  settlement: Settlement,
  reviewerId: string,
): void {
  const { id, status, lock } = withdrawal;
  const isReturnedByBank = status === 'paid' && settlement.status === 'failed';
  if (isReturnedByBank) return;
  if (!isWithdrawalOpen(withdrawal)) {
    throw new AppError('withdrawal_already_settled', `withdrawal ${id} has status "${status}"`);
  }
  if (lock?.reviewerId !== reviewerId) {
    throw new AppError(
      'withdrawal_not_locked',
      `withdrawal ${id} is not locked by reviewer ${reviewerId}`,
    );
  }
}

export const settleWithdrawal = defineCallable({
  name: 'settleWithdrawal',
  roles: ['reviewer'],
  schema: z.object({
    withdrawalId: idSchema,
    settlement: z.discriminatedUnion('status', [
      z.object({
        status: z.literal('paid'),
        providerPayoutId: createParsedSchema(parseBankReference),
      }),
      z.object({ status: z.literal('failed'), failureReason: shortTextSchema }),
    ]),
  }),
  async handle({ withdrawalId, settlement }, { callerId, services, now }) {
    const settledWithdrawal = await runTransaction(async (transaction) => {
      const withdrawal = await readDocument(getRef('withdrawals', withdrawalId), transaction);
      if (isRecorded(withdrawal, settlement)) return null;
      assertSettleable(withdrawal, settlement, callerId);

      const { workerId } = withdrawal;
      const [wallet, worker] = await Promise.all([
        readDocument(getRef('wallets', workerId), transaction),
        findDocument(getRef('workers', workerId), transaction),
      ]);
      recordSettlement(transaction, wallet, {
        withdrawal,
        settlement,
        reviewerId: callerId,
        at: now,
      });
      // A deactivated worker cannot sign in to see the reversal.
      if (worker === null && settlement.status === 'failed') {
        openServerTicket(transaction, {
          topic: 'unpaid_balance',
          workerId,
          taskId: null,
          createdAt: now,
        });
      }
      return withdrawal;
    });

    if (settledWithdrawal)
      await notifySettlement(services.pushSender, settledWithdrawal, settlement);
    return null;
  },
});
