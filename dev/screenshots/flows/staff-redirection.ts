import { devServices } from '@/dev/functions/services';
import { settleWithdrawal } from '@/dev/seed/actions';
import type { QueueSeed } from '@/dev/seed/seed-database';
import { formatRupees } from '@/domain/money';
import { addMilliseconds, DAY_MS } from '@/domain/time';
import { processDeletionRequests } from '@/functions/src/deletion/process-deletion-requests';
import { getRef, readDocument } from '@/functions/src/firestore';

import type { Device } from '../device';
import type { QueueFlowContext } from '../run-flow';

const NEW_DETAILS = { kind: 'upi', upiId: 'sunita.yadav@okbank' } as const;

/** Fails the open withdrawal, and resolves to the ID of one that the second reviewer entered. */
async function replaceWithdrawal({
  secondReviewer,
  experiencedWorker,
}: QueueSeed): Promise<string> {
  const workerId = experiencedWorker.id;
  const { openWithdrawalId } = await readDocument(getRef('wallets', workerId));
  if (openWithdrawalId === null) throw new Error(`worker ${workerId} has no open withdrawal`);
  await settleWithdrawal(secondReviewer, openWithdrawalId, {
    status: 'failed',
    failureReason: 'account_invalid',
  });
  const { withdrawalId } = await secondReviewer.call('redirectPayout', {
    requestId: 'second-redirection',
    workerId,
    details: NEW_DETAILS,
    reason: 'identified_by_phone',
  });
  return withdrawalId;
}

/** Starts on the screen of a worker with a deletion request and a failed payout. Ends on home. */
export async function captureRedirection(
  staff: Device,
  { t, seed }: QueueFlowContext,
): Promise<void> {
  const workerId = seed.experiencedWorker.id;
  const { balancePaise } = await readDocument(getRef('wallets', workerId));
  const requestedAt = addMilliseconds(new Date(), -30 * DAY_MS);
  await getRef('deletionRequests', workerId).update({ requestedAt });
  await processDeletionRequests(new Date(), devServices);
  await staff.captureScreen('worker-deleted', t('redirection.title'), { scrolls: true });

  await staff.pressButton(t('redirection.title'));
  await staff.fillField(t('payout.upiId'), NEW_DETAILS.upiId);
  await staff.pressControl('radio', t('reasons.identified_by_phone'));
  await staff.captureScreen('redirect-payout', t('redirection.identityCheck'), { scrolls: true });
  await staff.pressButton(t('redirection.confirm', { amount: formatRupees(balancePaise) }));
  await staff.captureScreen('withdrawal-own-redirection', t('errors.second_reviewer_required'));

  await staff.openRoute(`/staff/withdrawals/${await replaceWithdrawal(seed)}`);
  await staff.pressButton(t('transfer.lock'));
  await staff.captureScreen('withdrawal-redirected', t('transfer.markPaid'), { scrolls: true });
  await staff.openRoute('/staff');
}
