import { z } from 'zod';

import type { TransferInstructions } from '@/domain/callables';
import { AppError } from '@/domain/errors';
import { compareNames } from '@/domain/name-match';
import { canLockWithdrawal, isWithdrawalOpen, type Withdrawal } from '@/domain/withdrawal';

import { findUserById } from '../auth/auth-users';
import { defineCallable } from '../callable';
import {
  findDocument,
  getRef,
  queryByWorker,
  readDocument,
  readDocuments,
  runTransaction,
} from '../firestore';
import { idSchema } from '../schemas';

// The number is not stored on the withdrawal, which its worker can read.
async function getReviewerPhone(reviewerId: string): Promise<string | null> {
  const reviewer = await findUserById(reviewerId);
  return reviewer?.phoneNumber ?? null;
}

async function findReviewedMethodId(workerId: string): Promise<string | null> {
  const verification = await findDocument(getRef('verifications', workerId));
  if (verification) return verification.payoutMethodId;
  // Deactivation deletes the verification. Only a sole method that the worker entered is then
  // known to be reviewed.
  const [method, otherMethod] = await readDocuments(
    queryByWorker('payoutMethods', workerId).limit(2),
  );
  return method?.redirection === null && !otherMethod ? method.id : null;
}

async function getTransferInstructions({
  workerId,
  methodId,
}: Withdrawal): Promise<TransferInstructions> {
  const [method, worker, reviewedMethodId] = await Promise.all([
    readDocument(getRef('payoutMethods', methodId)),
    findDocument(getRef('workers', workerId)),
    findReviewedMethodId(workerId),
  ]);
  const { details } = await readDocument(getRef('fundAccounts', method.providerFundAccountId));
  return {
    details,
    nameMatch: compareNames(worker?.name ?? null, method.holderName),
    hasMethodChanged: reviewedMethodId !== methodId,
  };
}

export const lockWithdrawal = defineCallable({
  name: 'lockWithdrawal',
  roles: ['reviewer'],
  schema: z.object({ withdrawalId: idSchema, checkedUnlockCount: z.int().min(0) }),
  async handle({ withdrawalId, checkedUnlockCount }, { callerId, now }) {
    const withdrawalRef = getRef('withdrawals', withdrawalId);
    const withdrawal = await runTransaction(async (transaction) => {
      const stored = await readDocument(withdrawalRef, transaction);
      if (!isWithdrawalOpen(stored)) {
        throw new AppError(
          'withdrawal_already_settled',
          `withdrawal ${withdrawalId} has status "${stored.status}"`,
        );
      }
      if (!canLockWithdrawal(stored, callerId)) {
        throw new AppError(
          'second_reviewer_required',
          `reviewer ${callerId} entered the payout method of withdrawal ${withdrawalId}`,
        );
      }
      if (stored.lock !== null || checkedUnlockCount !== stored.unlockHistory.length) return stored;

      const lock = { reviewerId: callerId, at: now };
      transaction.update(withdrawalRef, { lock });
      return { ...stored, lock };
    });

    const { lock, unlockHistory } = withdrawal;
    if (lock?.reviewerId === callerId)
      return { status: 'locked', ...(await getTransferInstructions(withdrawal)) };
    if (lock)
      return { status: 'held_by_other', holderPhone: await getReviewerPhone(lock.reviewerId) };

    const lastUnlock = unlockHistory.at(-1);
    if (!lastUnlock)
      throw new AppError(
        'invalid_request',
        `checkedUnlockCount is ${checkedUnlockCount}, expected 0`,
      );
    return {
      status: 'statement_check_required',
      holderPhone: await getReviewerPhone(lastUnlock.holderId),
      unlockCount: unlockHistory.length,
    };
  },
});
