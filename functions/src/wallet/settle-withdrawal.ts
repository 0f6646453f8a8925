import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { parseBankReference } from '@/domain/parsers';
import type { ReasonPreset } from '@/domain/reasons';
import { isWithdrawalOpen, type Settlement, type Withdrawal } from '@/domain/withdrawal';

import { defineCallable } from '../callable';
import { allowMissing, getRef, readBatch, readDocument, runTransaction } from '../firestore';
import { createParsedSchema, idSchema, shortTextSchema } from '../schemas';
import { ensureUnpaidBalanceTicket } from '../support/server-tickets';

import { recordSettlement } from './ledger';
import { notifySettlement } from './notify-settlement';

const BANK_RETURN_REASON: ReasonPreset = 'bank_returned';

function isRecorded(withdrawal: Withdrawal, settlement: Settlement): boolean {
  if (withdrawal.status !== settlement.status) return false;
  return settlement.status === 'paid'
    ? withdrawal.providerPayoutId === settlement.providerPayoutId
    : withdrawal.failureReason === settlement.failureReason;
}

function isBankReturn(withdrawal: Withdrawal, settlement: Settlement, reviewerId: string): boolean {
  if (withdrawal.status !== 'paid' || settlement.status !== 'failed') return false;
  // A reviewer who lost the lock can be reporting their own attempt, after another reviewer paid.
  // Reversing that payment would pay the worker twice, so their reason must name a bank return.
  const hasLostLock =
    withdrawal.unlockHistory.some(({ holderId }) => holderId === reviewerId) &&
    withdrawal.settlementHistory.at(-1)?.reviewerId !== reviewerId;
  return !hasLostLock || settlement.failureReason === BANK_RETURN_REASON;
}

function assertSettleable(
  withdrawal: Withdrawal,
  settlement: Settlement,
  reviewerId: string,
): void {
  const { id, status, lock } = withdrawal;
  if (isBankReturn(withdrawal, settlement, reviewerId)) return;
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
    const settled = await runTransaction(async (transaction) => {
      const withdrawal = await readDocument(getRef('withdrawals', withdrawalId), transaction);
      if (isRecorded(withdrawal, settlement)) return null;
      assertSettleable(withdrawal, settlement, callerId);

      const { workerId } = withdrawal;
      const [wallet, worker] = await readBatch(transaction, [
        getRef('wallets', workerId),
        allowMissing(getRef('workers', workerId)),
      ]);
      // A deactivated worker cannot sign in to see the reversal.
      if (worker === null && settlement.status === 'failed') {
        await ensureUnpaidBalanceTicket(transaction, workerId, now);
      }
      recordSettlement(transaction, wallet, {
        withdrawal,
        settlement,
        reviewerId: callerId,
        at: now,
      });
      return { withdrawal, worker };
    });

    if (settled)
      await notifySettlement(services.pushSender, settled.withdrawal, settlement, settled.worker);
    return null;
  },
});
