import type { TFunction } from 'i18next';

import { devServices } from '@/dev/functions/services';
import { NEW_WORKER } from '@/dev/seed/accounts';
import { postTask } from '@/dev/seed/actions';
import { OPEN_TASKS, type SeedTask } from '@/dev/seed/tasks';
import { formatRupees } from '@/domain/money';
import { MAX_CODE_ATTEMPTS } from '@/domain/proof';
import { addMilliseconds } from '@/domain/time';
import { IDLE_TIMEOUT_MS } from '@/domain/worker';
import { getCollection, readDocuments } from '@/functions/src/firestore';
import { setIdleWorkersOffline } from '@/functions/src/workers/set-idle-workers-offline';

import type { Device } from '../device';
import type { FlowContext } from '../run-flow';
import {
  acceptOffer,
  completeSteps,
  goBack,
  openSignedInDevice,
  readSmsCode,
  takePhoto,
} from '../steps';

async function cancelTask({ reviewer }: FlowContext, { pickup }: SeedTask): Promise<void> {
  const query = getCollection('tasks')
    .where('status', 'in', ['open', 'in_progress'])
    .where('pickup.label', '==', pickup.label);
  for (const { id } of await readDocuments(query)) {
    await reviewer.call('cancelTask', { taskId: id, reason: 'customer_cancelled' });
  }
}

async function captureEmptyLists(worker: Device, t: TFunction): Promise<void> {
  await worker.pressControl('tab', t('tabs.wallet'));
  await worker.captureScreen('wallet-empty', t('wallet.empty'), { scrolls: true });
  await worker.pressControl('tab', t('tabs.profile'));
  await worker.pressRow(t('history.title'));
  await worker.captureScreen('history-empty', t('history.empty'));
  await goBack(worker, t);
  await worker.pressRow(t('support.helpAndSupport'));
  await worker.pressRow(t('support.tickets'));
  await worker.captureScreen('tickets-empty', t('support.noTickets'));
  await goBack(worker, t, 2);
  await worker.pressControl('tab', t('tabs.home'));
}

async function captureLocationStates(worker: Device, t: TFunction): Promise<void> {
  await worker.changeSettings({ locationPermission: 'denied' });
  await worker.captureScreen('home-location-denied', t('location.denied'));
  await worker.changeSettings({ locationPermission: 'granted', isLocationEnabled: false });
  await worker.captureScreen('home-location-off', t('location.switched_off'));
  await worker.changeSettings({ isLocationEnabled: true, isLocationApproximate: true });
  await worker.captureScreen('home-location-approximate', t('location.approximate'));
  await worker.changeSettings({ isLocationApproximate: false, pushPermission: 'denied' });
  await worker.pressControl('switch', t('home.toggle'));
  await worker.captureScreen('home-push-denied', OPEN_TASKS.delivery.pickup.label);
}

async function captureOffers(worker: Device, context: FlowContext): Promise<void> {
  const { t } = context;
  await worker.setOffline(true);
  await worker.captureScreen('home-offline', t('common.noNetwork'));
  await worker.pressRow(OPEN_TASKS.queue.pickup.label);
  await worker.captureScreen('task-detail-offline', t('task.accept'));
  await worker.setOffline(false);
  await worker.pressButton(t('skip.label'));
  await worker.pressControl('radio', t('skipReasons.too_far'));
  await worker.captureScreen('skip-sheet', t('skip.noPenalty'));
  await worker.pressButton(t('common.close'));

  await cancelTask(context, OPEN_TASKS.queue);
  await worker.captureScreen('task-unavailable', t('task.unavailableTitle'));
  await worker.pressButton(t('task.seeOthers'));
}

async function captureCodeProof(worker: Device, t: TFunction): Promise<void> {
  const task = OPEN_TASKS.delivery;
  await acceptOffer(worker, t, task);
  await worker.setOffline(true);
  await completeSteps(worker, t, task, 0, 2);
  await worker.captureScreen('active-task-offline', t('common.noNetwork'), { scrolls: true });
  await worker.setOffline(false);
  await completeSteps(worker, t, task, 2);

  await worker.fillField(t('active.codeLabel'), '135790');
  await worker.captureScreen('code-proof', t('active.submitCode'));
  await worker.pressButton(t('active.submitCode'));
  await worker.captureScreen(
    'code-proof-wrong',
    t('active.wrongCode', { remainingAttemptCount: MAX_CODE_ATTEMPTS - 1 }),
  );

  await worker.setOffline(true);
  await worker.fillField(t('active.codeLabel'), await readSmsCode(task.recipientPhone));
  await worker.pressButton(t('active.submitCode'));
  await worker.captureScreen('code-proof-offline', t('active.saved.code'));
  await goBack(worker, t);
  await worker.captureScreen('home-proof-unsent', t('home.viewTask'));
  await worker.setOffline(false);
  await worker.waitForText(t('outcome.completed.title', { amount: formatRupees(task.payPaise) }));
}

async function captureSafety(worker: Device, t: TFunction): Promise<void> {
  await acceptOffer(worker, t, OPEN_TASKS.pickupDrop);
  await goBack(worker, t);
  await worker.captureScreen('home-active-task', t('home.continueTask'));
  await worker.pressButton(t('home.continueTask'));
  await completeSteps(worker, t, OPEN_TASKS.pickupDrop, 0, 3);
  await worker.pressButton(t('safety.label'));
  await worker.captureScreen('safety-sheet', t('safety.leaveHint'));
  await worker.pressRow(t('safety.leave'));
  await worker.pressControl('radio', t('skipReasons.unsafe'));
  await worker.captureScreen('leave-sheet', t('skip.holdingGoods'));
  await worker.pressButton(t('skip.confirmLeave'));
}

async function captureUnfinishedTask(worker: Device, t: TFunction): Promise<void> {
  await acceptOffer(worker, t, OPEN_TASKS.buyDeliver);
  await completeSteps(worker, t, OPEN_TASKS.buyDeliver, 0, 1);
  await worker.pressButton(t('active.unfinished'));
  await worker.pressControl('radio', t('proofFlags.shop_closed'));
  await worker.captureScreen('unfinished-sheet', t('active.unfinishedText'));
  await worker.changeSettings({ cameraPermission: 'denied' });
  await worker.pressButton(t('active.unfinishedPhoto'));
  await worker.captureScreen('camera-denied', t('camera.denied'));
  await worker.changeSettings({ cameraPermission: 'granted', isCameraAvailable: false });
  await worker.pressButton(t('camera.capture'));
  await worker.captureScreen('camera-failed', t('camera.failed'));
  await worker.changeSettings({ isCameraAvailable: true });
  await worker.pressButton(t('common.retry'));
  await takePhoto(worker, t);
  await worker.captureScreen('home-task-in-review', OPEN_TASKS.photo.pickup.label);
  await worker.pressButton(t('home.viewDetails'));
  await worker.captureScreen('task-in-review', t('history.flagged'), { scrolls: true });
  await goBack(worker, t);
}

async function captureCancellation(worker: Device, context: FlowContext): Promise<void> {
  const { t, reviewer } = context;
  const task = OPEN_TASKS.delivery;
  await cancelTask(context, OPEN_TASKS.photo);
  await postTask(reviewer, task);
  await acceptOffer(worker, t, task);
  await completeSteps(worker, t, task, 0, 2);
  await worker.waitForRemoval(t('outbox.notSent'));

  await cancelTask(context, task);
  await worker.captureScreen('home-task-cancelled', t('outcome.cancelled.title'));
  await worker.pressButton(t('home.viewDetails'));
  await worker.captureScreen('task-cancelled', t('history.mayHoldGoods'));
  await goBack(worker, t);
  await worker.pressButton(t('common.dismiss'));
}

export async function captureTasks(context: FlowContext): Promise<void> {
  const { t } = context;
  const worker = await openSignedInDevice(context, NEW_WORKER);
  await captureEmptyLists(worker, t);
  await captureLocationStates(worker, t);
  await captureOffers(worker, context);
  await captureCodeProof(worker, t);
  await captureSafety(worker, t);
  await captureUnfinishedTask(worker, t);
  await captureCancellation(worker, context);
  await worker.captureScreen('home-no-offers', t('home.noOffers'));

  await setIdleWorkersOffline(addMilliseconds(new Date(), 2 * IDLE_TIMEOUT_MS), devServices);
  await worker.captureScreen('home-idle-offline', t('home.idleOffline'));
}
