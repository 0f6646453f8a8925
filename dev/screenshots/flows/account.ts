import type { TFunction } from 'i18next';

import { EXPERIENCED_WORKER } from '@/dev/seed/accounts';
import { settleWithdrawal } from '@/dev/seed/actions';
import { seedQueues } from '@/dev/seed/seed-database';
import { PAST_TASKS } from '@/dev/seed/tasks';
import { formatRupees } from '@/domain/money';

import type { Device } from '../device';
import type { FlowContext, QueueFlowContext } from '../run-flow';
import { goBack, openSignedInDevice } from '../steps';

async function captureWallet(
  worker: Device,
  { t, reviewer, seed }: QueueFlowContext,
): Promise<void> {
  await worker.pressControl('tab', t('tabs.wallet'));
  await worker.captureScreen('wallet', t('ledgerKinds.withdrawal'), {
    scrolls: true,
    hasDarkVariant: true,
  });
  await worker.pressButton(t('wallet.trackWithdrawal'));
  await settleWithdrawal(reviewer, seed.openWithdrawalId, {
    status: 'failed',
    failureReason: 'account_invalid',
  });
  await worker.captureScreen('withdrawal-failed', t('reasons.account_invalid'), { scrolls: true });

  await worker.pressButton(t('payout.change'));
  await worker.fillField(t('payout.upiId'), 'sunita.yadav@okbank');
  await worker.captureScreen('payout-method', t('payout.current'));
  await worker.pressButton(t('common.save'));
  await worker.captureScreen('payout-method-saved', t('common.saved'), { showsToast: true });
  await goBack(worker, t);
  await worker.pressButton(t('withdrawal.backToWallet'));

  await worker.pressButton(t('withdraw.title'));
  await worker.fillField(t('withdraw.amount'), '90');
  await worker.pressButton(t('common.continue'));
  await worker.captureScreen('withdraw-below-minimum', t('errors.amount_below_minimum'));
  await goBack(worker, t);
}

async function captureHistory(
  worker: Device,
  { t, reviewer, seed }: QueueFlowContext,
): Promise<void> {
  const { signboard, clothes } = PAST_TASKS;
  await worker.pressRow(t('history.title'));
  await worker.captureScreen('history', signboard.pickup.label);
  await worker.pressRow(clothes.pickup.label);
  await worker.captureScreen(
    'task-completed',
    t('outcome.completed.title', { amount: formatRupees(clothes.payPaise) }),
    { scrolls: true },
  );
  await goBack(worker, t);

  await worker.pressRow(signboard.pickup.label);
  await reviewer.call('reviewProof', {
    taskId: seed.flaggedTaskId,
    decision: 'reject',
    reason: 'wrong_location',
  });
  await worker.captureScreen('task-rejected', t('outcome.rejected.title'));
  await worker.pressButton(t('support.title'));
  await worker.captureScreen('new-ticket-for-task', t('support.taskAttached'));
  await goBack(worker, t, 3);
}

async function captureProfile(worker: Device, t: TFunction): Promise<void> {
  await worker.pressControl('tab', t('tabs.profile'));
  await worker.captureScreen('profile', t('profile.details'), {
    scrolls: true,
    hasDarkVariant: true,
  });
  await worker.pressRow(t('profile.work'));
  await worker.captureScreen('work-details', t('profile.skillsHint'), { scrolls: true });
  await goBack(worker, t);
  await worker.pressRow(t('payout.title'));
  await worker.captureScreen('payout-method-locked', t('payout.lockedByWithdrawal'));
  await goBack(worker, t);
}

async function captureSupport(worker: Device, t: TFunction): Promise<void> {
  await worker.pressRow(t('support.helpAndSupport'));
  await worker.pressRow(t('faq.pay.question'));
  await worker.captureScreen('support', t('support.faq'), { scrolls: true });
  await worker.pressButton(t('support.write'));
  await worker.fillField(t('support.message'), 'मेरा बैंक खाता बंद हो गया है। मैंने नई UPI ID डाल दी है।');
  await worker.pressButton(t('common.back'));
  await worker.captureScreen('discard-sheet', t('common.discardTitle'));
  await worker.pressButton(t('common.keepEditing'));
  await worker.pressButton(t('support.send'));
  await worker.captureScreen('ticket-sent', t('support.sentTitle'));
  await worker.pressButton(t('support.viewTickets'));
  await worker.captureScreen('tickets', t('support.reply'));
  await goBack(worker, t, 2);
}

async function captureDeletion(worker: Device, t: TFunction): Promise<void> {
  await worker.pressRow(t('privacy.title'));
  await worker.captureScreen('privacy', t('privacy.collectedTitle'));
  await worker.pressButton(t('privacy.delete'));
  await worker.captureScreen('deletion-sheet', t('privacy.confirmTitle'));
  await worker.pressButton(t('privacy.confirm'));
  await worker.captureScreen('privacy-deletion-requested', t('status.deleting.title'));
  await goBack(worker, t);
  await worker.pressControl('tab', t('tabs.home'));
  await worker.captureScreen('home-deletion-requested', t('home.viewStatus'));
}

/** The restart empties the query cache, so that the lists have no data to fall back on. */
async function captureLoadFailures(worker: Device, t: TFunction): Promise<void> {
  await worker.openRoute('/wallet/unknown');
  await worker.captureScreen('withdrawal-load-failed', t('common.retry'));
  await worker.setOffline(true);
  await worker.pressButton(t('withdrawal.backToWallet'));
  await worker.waitForText(t('wallet.ledger'));
  await worker.captureScreen('wallet-offline', t('errors.network_unavailable'), { scrolls: true });
  await worker.pressControl('tab', t('tabs.profile'));
  await worker.pressRow(t('support.helpAndSupport'));
  await worker.pressRow(t('support.tickets'));
  await worker.captureScreen('tickets-offline', t('errors.network_unavailable'));
  await goBack(worker, t, 2);
}

async function captureSignOut(worker: Device, t: TFunction): Promise<void> {
  await worker.pressButton(t('profile.signOut'));
  await worker.pressButton(t('profile.signOutConfirm'));
  await worker.captureScreen('sign-out-sheet-offline', t('errors.network_unavailable'));
  await worker.setOffline(false);
  await worker.waitForRemoval(t('common.noNetwork'));
  await worker.pressButton(t('profile.signOutConfirm'));
  await worker.waitForText(t('signIn.title'));
}

export async function captureAccount(context: FlowContext): Promise<void> {
  const { t, reviewer } = context;
  const seed = await seedQueues(reviewer);
  const worker = await openSignedInDevice(context, EXPERIENCED_WORKER);
  await captureProfile(worker, t);
  await captureWallet(worker, { ...context, seed });

  const workerId = seed.experiencedWorker.id;
  await reviewer.call('setWorkerSuspension', {
    workerId,
    isSuspended: true,
    reason: 'customer_complaint',
  });
  await worker.pressControl('tab', t('tabs.home'));
  await worker.captureScreen('home-suspended', t('status.suspended.title'));

  await worker.pressControl('tab', t('tabs.profile'));
  await captureHistory(worker, { ...context, seed });
  await captureSupport(worker, t);
  await captureDeletion(worker, t);
  await captureLoadFailures(worker, t);
  await captureSignOut(worker, t);
}
