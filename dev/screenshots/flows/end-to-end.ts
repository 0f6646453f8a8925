import type { TFunction } from 'i18next';

import { NEW_WORKER, REVIEWER } from '@/dev/seed/accounts';
import { defineTask, OPEN_TASKS, POINTS } from '@/dev/seed/tasks';
import { formatAmount, formatRupees } from '@/domain/money';
import { getTaskPoint, POINT_NAMES } from '@/domain/task';
import { describeDraft } from '@/domain/task-draft';

import type { Device } from '../device';
import type { FlowContext } from '../run-flow';
import { completeSteps, goBack, goOnline, openSignedInDevice } from '../steps';

const CUSTOM_STEP_TEXT = 'Ask for order 1042';
const RECIPIENT_PHONE = '9000000104';
const TASK = defineTask({
  type: 'delivery',
  pickup: POINTS.barakhamba,
  drop: POINTS.goleMarket,
  customSteps: [{ point: 'pickup', text: CUSTOM_STEP_TEXT }],
  payPaise: 25_000,
  estMinutes: 25,
});
const amount = formatRupees(TASK.payPaise);

async function postTask(staff: Device, t: TFunction): Promise<void> {
  await staff.pressButton(t('newTask.title'));
  for (const pointName of POINT_NAMES) {
    const { label, lat, lng } = getTaskPoint(describeDraft(TASK), pointName);
    const point = t(`task.${pointName}`);
    await staff.fillField(t('newTask.address', { point }), label);
    await staff.fillField(t('newTask.coordinates', { point }), `${lat}, ${lng}`);
  }
  await staff.captureScreen('new-task-location', t('newTask.locationTitle'), { scrolls: true });
  await staff.pressButton(t('common.continue'));

  await staff.fillField(t('newTask.pay'), formatAmount(TASK.payPaise));
  await staff.fillField(t('newTask.estMinutes'), String(TASK.estMinutes));
  await staff.fillField(t('newTask.recipientPhone'), RECIPIENT_PHONE);
  await staff.pressButton(t('newTask.addStep'));
  await staff.fillField(t('newTask.extraStep', { stepNumber: 1 }), CUSTOM_STEP_TEXT);
  await staff.captureScreen('new-task-terms', t('newTask.termsTitle'), { scrolls: true });
  await staff.pressButton(t('common.continue'));

  await staff.captureScreen('new-task-review', t('newTask.reviewTitle'), { scrolls: true });
  await staff.pressButton(t('newTask.post'));
  await staff.captureScreen('new-task-posted', t('newTask.postedTitle'));
  await goBack(staff, t);
}

async function performTask(worker: Device, t: TFunction): Promise<void> {
  await worker.captureScreen('home-first-visit', t('location.undetermined'));
  await goOnline(worker, t);
  await worker.waitForText(t('home.onlineHint'));
  await worker.captureScreen('home-offers', TASK.pickup.label, {
    scrolls: true,
    hasDarkVariant: true,
  });
  await worker.pressRow(TASK.pickup.label);
  await worker.captureScreen('task-detail', t('task.accept'), {
    scrolls: true,
    hasDarkVariant: true,
  });
  await worker.pressButton(t('task.accept'));

  await completeSteps(worker, t, TASK, 0, 3);
  await worker.waitForRemoval(t('outbox.notSent'));
  await worker.captureScreen('active-task', t('active.arrived'), {
    scrolls: true,
    hasDarkVariant: true,
  });
  await completeSteps(worker, t, TASK, 3);
  await worker.pressButton(t('active.openCamera'));
  await worker.waitUntilEnabled(t('camera.capture'));
  await worker.captureScreen('proof-camera', t('active.photoHint'));
  await worker.pressButton(t('camera.capture'));
  await worker.captureScreen('proof-photo', t('camera.usePhoto'));
  await worker.pressButton(t('camera.usePhoto'));
  await worker.waitForText(t('outcome.completed.title', { amount }));
  await worker.captureScreen('home-task-completed', OPEN_TASKS.delivery.pickup.label);
}

async function withdrawBalance(worker: Device, t: TFunction): Promise<void> {
  await worker.pressControl('tab', t('tabs.wallet'));
  await worker.captureScreen('wallet', `+${amount}`);
  await worker.pressButton(t('withdraw.title'));
  await worker.pressButton(t('withdraw.all'));
  await worker.captureScreen('withdraw', t('withdraw.sendTo'), { hasDarkVariant: true });
  await worker.pressButton(t('common.continue'));
  await worker.captureScreen('withdraw-sheet', t('withdraw.confirmTitle', { amount }), {
    hasDarkVariant: true,
  });
  await worker.pressButton(t('withdraw.confirm'));
  await worker.captureScreen('withdrawal-processing', t('withdrawal.processing.title', { amount }));
}

async function settleWithdrawal(staff: Device, t: TFunction): Promise<void> {
  await staff.pressRow(t('queues.withdrawals.title'));
  await staff.captureScreen('withdrawal-queue', amount);
  await staff.pressRow(amount);
  await staff.captureScreen('withdrawal-unlocked', t('transfer.lock'));
  await staff.pressButton(t('transfer.lock'));
  await staff.captureScreen('withdrawal-locked', t('transfer.markPaid'), { scrolls: true });
  await staff.pressButton(t('transfer.markPaid'));
  await staff.fillField(t('withdrawal.reference'), '403918274655');
  await staff.captureScreen('withdrawal-reference-sheet', t('transfer.referenceTitle'));
  await staff.pressButton(t('transfer.confirmPaid'));
}

export async function captureEndToEnd(context: FlowContext): Promise<void> {
  const { t } = context;
  const [staff, worker] = await Promise.all([
    openSignedInDevice(context, REVIEWER),
    openSignedInDevice(context, NEW_WORKER),
  ]);
  await postTask(staff, t);
  await performTask(worker, t);
  await withdrawBalance(worker, t);
  await settleWithdrawal(staff, t);
  await worker.captureScreen('withdrawal-paid', t('withdrawal.paid.title', { amount }), {
    scrolls: true,
    hasDarkVariant: true,
  });
}
