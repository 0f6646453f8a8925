import type { TFunction } from 'i18next';

import { APPLICANT } from '@/dev/seed/accounts';
import { OPEN_TICKET_MESSAGE, PAID_WITHDRAWAL_PAISE } from '@/dev/seed/history';
import { OVERDUE_TASK, PAST_TASKS } from '@/dev/seed/tasks';
import { formatRupees } from '@/domain/money';

import type { Device } from '../device';
import type { QueueFlowContext } from '../run-flow';
import { gatewayState, goBack, submitReason } from '../steps';

async function captureProfiles(staff: Device, t: TFunction): Promise<void> {
  await staff.pressRow(t('queues.profiles.title'));
  await staff.captureScreen('profile-queue', APPLICANT.name);
  await staff.pressRow(APPLICANT.name);
  await staff.captureScreen('profile', t('nameMatches.match'), {
    scrolls: true,
    hasDarkVariant: true,
  });
  await staff.pressButton(t('camera.enlarge', { label: t('idPhotos.idFrontKey') }));
  await staff.captureScreen('image-viewer', t('camera.zoomIn'));
  await staff.pressButton(t('camera.zoomIn'));
  await staff.pressButton(t('common.close'));
  await staff.pressButton(t('review.profiles.approve'));
  await staff.captureScreen('profile-reused-id', t('review.reusedId'), { scrolls: true });
  await goBack(staff, t, 2);
}

async function captureProofs(staff: Device, t: TFunction): Promise<void> {
  const { label } = PAST_TASKS.signboard.pickup;
  await staff.pressRow(t('queues.proofs.title'));
  await staff.captureScreen('proof-queue', label);
  await gatewayState.failures.set('media.getUrl', true);
  await staff.pressRow(label);
  await staff.captureScreen('proof-photo-failed', t('camera.loadFailed'));
  await gatewayState.failures.delete('media.getUrl');
  await staff.pressButton(t('common.retry'));
  await staff.waitForRemoval(t('camera.loadFailed'));
  await staff.captureScreen('proof', t('review.flagged'), { scrolls: true });
  await submitReason(staff, t, 'proofRejection');
  await staff.captureScreen('proof-queue-empty', t('queues.proofs.empty'));
  await goBack(staff, t);
}

async function captureWithdrawals(staff: Device, { t, seed }: QueueFlowContext): Promise<void> {
  const withdrawalId = seed.openWithdrawalId;
  await seed.secondReviewer.call('lockWithdrawal', { withdrawalId, checkedUnlockCount: 0 });
  await staff.pressRow(t('queues.withdrawals.title'));
  await staff.captureScreen('withdrawal-queue-locked', t('transfer.locked'));
  await staff.pressRow(t('transfer.locked'));
  await staff.pressButton(t('transfer.showHolder'));
  await staff.waitForRemoval(t('transfer.showHolder'));
  await staff.captureScreen('withdrawal-held', t('withdrawal.requestedAt'));
  await submitReason(staff, t, 'unlock');
  await staff.pressButton(t('transfer.lock'));
  await staff.captureScreen('withdrawal-statement-check', t('transfer.confirmStatement'));
  await staff.pressButton(t('transfer.confirmStatement'));
  await staff.captureScreen('withdrawal-bank-details', t('transfer.markPaid'), { scrolls: true });
  await submitReason(staff, t, 'payoutFailure');
  await staff.captureScreen('withdrawal-queue-empty', t('queues.withdrawals.empty'));

  await staff.pressControl('radio', t('withdrawal.paid.tag'));
  await staff.pressRow(formatRupees(PAID_WITHDRAWAL_PAISE));
  await staff.captureScreen('withdrawal-paid', t('withdrawal.reference'));
  await goBack(staff, t, 2);
}

async function captureTickets(staff: Device, t: TFunction): Promise<void> {
  await staff.pressRow(t('queues.tickets.title'));
  await staff.captureScreen('ticket-queue', OPEN_TICKET_MESSAGE);
  await staff.pressRow(OPEN_TICKET_MESSAGE);
  await staff.pressButton(t('adjust.title'));
  await staff.fillField(t('adjust.amount'), '120');
  await staff.pressControl('radio', t('reasons.dispute_settled'));
  await staff.captureScreen('adjustment', t('adjust.alreadyPaid'));
  await staff.pressButton(t('adjust.confirm'));
  await staff.captureScreen('adjustment-credited', t('adjust.creditedText'));
  await staff.pressButton(t('common.ok'));

  await staff.fillField(
    t('staff.reply'),
    'Humne check kar liya. ₹120 aapke wallet mein daal diye hain.',
  );
  await staff.captureScreen('ticket', t('staff.closeTicket'), { scrolls: true });
  await staff.pressButton(t('staff.closeTicket'));
  await staff.captureScreen('ticket-queue-empty', t('queues.tickets.empty'));
  await goBack(staff, t);
}

async function captureOverdueTasks(
  staff: Device,
  { t, reviewer, seed }: QueueFlowContext,
): Promise<void> {
  await staff.pressRow(t('queues.overdue.title'));
  await staff.captureScreen('overdue-queue', OVERDUE_TASK.pickup.label);
  await staff.pressRow(OVERDUE_TASK.pickup.label);
  await staff.captureScreen('overdue-task', t('staff.timeline'), { scrolls: true });
  await goBack(staff, t);
  await reviewer.call('cancelTask', {
    taskId: seed.overdueTaskId,
    reason: 'customer_cancelled',
  });
  await staff.captureScreen('overdue-queue-empty', t('queues.overdue.empty'));
  await goBack(staff, t);
}

/** Starts and ends on the staff home screen. */
export async function captureQueues(staff: Device, context: QueueFlowContext): Promise<void> {
  await captureProfiles(staff, context.t);
  await captureProofs(staff, context.t);
  await captureWithdrawals(staff, context);
  await captureTickets(staff, context.t);
  await captureOverdueTasks(staff, context);
}
