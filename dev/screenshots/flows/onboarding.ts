import type { TFunction } from 'i18next';

import { NEW_APPLICANT, REVIEWER } from '@/dev/seed/accounts';
import { SEED_CITY } from '@/dev/seed/city';
import { OPEN_TASKS } from '@/dev/seed/tasks';
import { CITIES } from '@/domain/cities';
import { formatRupees } from '@/domain/money';

import type { Device } from '../device';
import type { FlowContext } from '../run-flow';
import {
  acceptOffer,
  completeSteps,
  gatewayState,
  goOnline,
  openSignedInDevice,
  submitReason,
  takePhoto,
} from '../steps';

import { captureSignIn } from './sign-in';

async function fillProfile(worker: Device, { t, language }: FlowContext): Promise<void> {
  await worker.captureScreen('profile-setup', t('profile.setupTitle'), { hasDarkVariant: true });
  await worker.pressButton(t('common.continue'));
  await worker.captureScreen('profile-setup-invalid', t('common.fixFields'));

  await worker.fillField(t('profile.name'), NEW_APPLICANT.name);
  await worker.pressButton(t('profile.dob'));
  await worker.fillField(t('profile.dob'), NEW_APPLICANT.dob);
  await worker.captureScreen('date-picker', t('common.ok'));
  await worker.pressButton(t('common.ok'));
  await worker.pressControl('radio', CITIES[SEED_CITY].names[language]);
  for (const skill of NEW_APPLICANT.skills)
    await worker.pressControl('checkbox', t(`taskTypes.${skill}`));
  await worker.pressControl('radio', t(`vehicles.${NEW_APPLICANT.vehicle}`));
  await worker.captureScreen('profile-setup-filled', t('profile.setupTitle'), { scrolls: true });
  await worker.pressButton(t('common.continue'));
}

async function fillPayoutMethod(worker: Device, t: TFunction): Promise<void> {
  await worker.pressControl('radio', t('payoutKinds.bank'));
  await worker.fillField(t('payout.accountNumber'), '001234567890');
  await worker.fillField(t('payout.repeatAccountNumber'), '001234567809');
  await worker.fillField(t('payout.ifsc'), 'SBIN1234');
  await worker.pressButton(t('common.continue'));
  await worker.captureScreen('payout-bank-invalid', t('errors.account_number_mismatch'), {
    scrolls: true,
  });

  await worker.pressControl('radio', t('payoutKinds.upi'));
  await worker.fillField(t('payout.upiId'), NEW_APPLICANT.payoutDetails.upiId);
  await worker.captureScreen('payout-upi', t('payout.setupTitle'));
  await worker.pressButton(t('common.continue'));
}

async function fillVerification(worker: Device, t: TFunction): Promise<void> {
  await worker.captureScreen('verification', t('verification.description'));
  await worker.pressButton(t('verification.submit'));
  await worker.captureScreen('verification-invalid', t('verification.photosIncomplete'), {
    scrolls: true,
  });

  const idType = t(`idTypes.${NEW_APPLICANT.idType}`);
  await worker.pressControl('radio', idType);
  await worker.fillField(t('verification.idNumber', { idType }), NEW_APPLICANT.idNumber);

  await gatewayState.failures.set('media.put', true);
  await worker.pressButton(`${t('idPhotos.idFrontKey')}: ${t('camera.open')}`);
  await worker.waitUntilEnabled(t('camera.capture'));
  await worker.captureScreen('id-camera', t('verification.cardHint'));
  await takePhoto(worker, t);
  await worker.scrollToButton(t('common.retry'));
  await worker.captureScreen('upload-failed', t('verification.uploadFailed'));
  await gatewayState.failures.delete('media.put');
  await worker.pressButton(t('common.retry'));

  await worker.pressButton(`${t('idPhotos.idBackKey')}: ${t('camera.gallery')}`);
  await worker.pressButton(`${t('idPhotos.selfieKey')}: ${t('camera.open')}`);
  await worker.waitUntilEnabled(t('camera.capture'));
  await worker.captureScreen('selfie-camera', t('verification.selfieHint'));
  await takePhoto(worker, t);
  await worker.captureScreen('verification-filled', t('verification.uploaded'), { scrolls: true });
  await worker.pressButton(t('verification.submit'));
}

async function captureRejection(worker: Device, staff: Device, t: TFunction): Promise<void> {
  await worker.captureScreen('status-pending', t('status.pending_review.title'));
  await worker.pressButton(t('common.goHome'));
  await worker.captureScreen('home-pending', t('home.viewStatus'));
  await worker.pressButton(t('home.viewStatus'));

  await staff.pressRow(t('queues.profiles.title'));
  await staff.pressRow(NEW_APPLICANT.name);
  await submitReason(staff, t, 'profileRejection');
  await staff.captureScreen('profile-queue-empty', t('queues.profiles.empty'));
  await worker.captureScreen('status-rejected', t('status.rejected.title'));
}

async function resubmitApplication(worker: Device, t: TFunction): Promise<void> {
  await worker.pressButton(t('status.resubmit'));
  await worker.pressButton(t('common.continue'));
  await worker.captureScreen('resubmit-payout', NEW_APPLICANT.payoutDetails.upiId);
  await worker.pressButton(t('common.continue'));
  await worker.captureScreen('resubmit-verification', t('verification.description'));
  await worker.pressButton(t('verification.submit'));
}

async function performFirstTask(worker: Device, t: TFunction): Promise<void> {
  const task = OPEN_TASKS.photo;
  await goOnline(worker, t);
  await acceptOffer(worker, t, task);
  await completeSteps(worker, t, task);

  // The upload fails until the app has restarted, so the photo is sent from the stored file.
  await gatewayState.failures.set('media.put', true);
  await worker.pressButton(t('active.openCamera'));
  await takePhoto(worker, t);
  await worker.captureScreen('home-proof-upload-failed', t('active.saved.photo'));
  await worker.openRoute('/');
  await gatewayState.failures.delete('media.put');

  await worker.waitForText(t('outcome.completed.title', { amount: formatRupees(task.payPaise) }));
  await worker.captureScreen('home-first-earning', OPEN_TASKS.delivery.pickup.label);
}

export async function captureOnboarding(context: FlowContext): Promise<void> {
  const { t, openDevice } = context;
  const [worker, staff] = await Promise.all([openDevice(), openSignedInDevice(context, REVIEWER)]);
  await captureSignIn(worker, t, NEW_APPLICANT.phone);
  await fillProfile(worker, context);
  await worker.captureScreen('consent', t('verification.consentTitle'));
  await worker.pressButton(t('verification.consent'));
  await fillPayoutMethod(worker, t);
  await fillVerification(worker, t);
  await captureRejection(worker, staff, t);
  await resubmitApplication(worker, t);

  await staff.pressRow(NEW_APPLICANT.name);
  await staff.pressButton(t('review.profiles.approve'));
  await worker.captureScreen('status-approved', t('status.approved.title'));
  await worker.pressButton(t('common.goHome'));
  await performFirstTask(worker, t);

  await worker.changeSettings({ simulatesCrash: true });
  await worker.pressRow(OPEN_TASKS.delivery.pickup.label);
  await worker.captureScreen('crash', t('common.crashTitle'));
}
