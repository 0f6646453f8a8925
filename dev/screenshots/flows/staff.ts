import type { TFunction } from 'i18next';

import {
  APPLICANT_WITH_HINDI_NAME,
  EXPERIENCED_WORKER,
  NEW_APPLICANT,
  REVIEWER,
} from '@/dev/seed/accounts';
import { seedQueues } from '@/dev/seed/seed-database';
import { OPEN_TASKS } from '@/dev/seed/tasks';

import type { Device } from '../device';
import type { FlowContext } from '../run-flow';
import { goBack, openSignedInDevice, submitReason } from '../steps';

import { captureQueues } from './staff-queues';
import { captureRedirection } from './staff-redirection';

async function captureWorkerSearch(staff: Device, t: TFunction): Promise<void> {
  await staff.pressRow(t('staff.findWorker'));
  await staff.fillField(t('signIn.phone'), NEW_APPLICANT.phone);
  await staff.pressButton(t('staff.search'));
  await staff.captureScreen('worker-not-found', t('errors.worker_not_found'));
  await staff.fillField(t('signIn.phone'), EXPERIENCED_WORKER.phone);
  await staff.pressButton(t('staff.search'));
  await staff.captureScreen('worker', t('staff.recentTasks'), { scrolls: true });

  await submitReason(staff, t, 'suspension');
  await staff.captureScreen('worker-suspended', t('status.suspended.tag'));
  await submitReason(staff, t, 'reinstatement');
  await submitReason(staff, t, 'deletion');
}

async function captureTaskList(staff: Device, t: TFunction): Promise<void> {
  const { label } = OPEN_TASKS.delivery.pickup;
  await staff.pressRow(t('staff.tasks'));
  await staff.captureScreen('task-list', label);
  await staff.pressControl('radio', t('taskStatus.expired'));
  await staff.captureScreen('task-list-empty', t('staff.noTasks'));
  await staff.pressControl('radio', t('taskStatus.open'));
  await staff.pressRow(label);
  await staff.captureScreen('task', t('staff.timeline'), { scrolls: true });
  await submitReason(staff, t, 'cancellation');
}

async function captureDuplication(staff: Device, t: TFunction): Promise<void> {
  const { lat, lng } = OPEN_TASKS.delivery.pickup;
  const coordinatesLabel = t('newTask.coordinates', { point: t('task.pickup') });
  await staff.pressButton(t('staff.duplicate'));
  await staff.fillField(coordinatesLabel, `${lng}, ${lat}`);
  await staff.pressButton(t('common.continue'));
  await staff.captureScreen('new-task-outside-city', t('errors.point_outside_city'));
  await staff.fillField(coordinatesLabel, `${lat}, ${lng}`);
  await staff.pressButton(t('common.continue'));
  await staff.fillField(t('newTask.recipientPhone'), '');
  await staff.pressButton(t('common.continue'));
  await staff.captureScreen('new-task-no-recipient', t('newTask.noRecipientPhone'));
  await staff.pressButton(t('common.back'));
  await staff.fillField(t('newTask.recipientPhone'), '9000000105');
  await staff.pressButton(t('common.continue'));
  await staff.pressButton(t('newTask.post'));
  await staff.captureScreen('new-task-proof-code', t('newTask.sms.sent'));
  await goBack(staff, t, 3);
}

export async function captureStaff(context: FlowContext): Promise<void> {
  const { t, reviewer } = context;
  const seed = await seedQueues(reviewer);
  const staff = await openSignedInDevice(context, REVIEWER);
  await staff.captureScreen('home', t('staff.queues'), { scrolls: true, hasDarkVariant: true });
  await captureQueues(staff, { ...context, seed });
  await captureWorkerSearch(staff, t);
  await captureRedirection(staff, { ...context, seed });
  await captureTaskList(staff, t);
  await captureDuplication(staff, t);

  await staff.pressRow(t('queues.profiles.title'));
  await staff.pressRow(APPLICANT_WITH_HINDI_NAME.name);
  await staff.captureScreen('profile-hindi-name', t('nameMatches.cannot_compare'));
  await staff.setOffline(true);
  await staff.captureScreen('profile-offline', t('common.noNetwork'));
  await goBack(staff, t, 2);
  await staff.captureScreen('home-offline', t('staff.queues'));
  await staff.pressButton(t('profile.signOut'));
  await staff.captureScreen('sign-out-sheet', t('profile.signOutTitle'));
}
