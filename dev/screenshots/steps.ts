import type { TFunction } from 'i18next';

import type { SheetCategory } from '@/components/staff/reason-button';
import { REASON_PRESETS } from '@/domain/reasons';
import { describeDraft } from '@/domain/task-draft';

import { FAKE_SERVER_URL } from '../environment';
import { getFakeGatewayState } from '../fakes/backend/gateways';
import type { SeedTask } from '../seed/tasks';

import type { Device } from './device';
import type { FlowContext } from './run-flow';

export const gatewayState = getFakeGatewayState(FAKE_SERVER_URL);

export async function requestCode(device: Device, t: TFunction, phone: string): Promise<void> {
  await device.fillField(t('signIn.phone'), phone);
  await device.pressButton(t('signIn.sendCode'));
}

export async function readSmsCode(phone: string | null): Promise<string> {
  const message = (await gatewayState.smsMessages.values()).findLast((sms) => sms.phone === phone);
  if (!message) throw new Error(`no SMS was sent to phone ${phone}`);
  return message.code;
}

export async function openSignedInDevice(
  { t, openDevice }: FlowContext,
  { phone }: { phone: string },
): Promise<Device> {
  const device = await openDevice();
  await requestCode(device, t, phone);
  await device.waitForText(t('otp.heading'));
  await device.fillField(t('otp.code'), await readSmsCode(phone));
  await device.waitForRemoval(t('otp.heading'));
  return device;
}

export async function goOnline(worker: Device, t: TFunction): Promise<void> {
  await worker.pressButton(t('location.allow'));
  await worker.pressControl('switch', t('home.toggle'));
}

export async function acceptOffer(worker: Device, t: TFunction, task: SeedTask): Promise<void> {
  await worker.pressRow(task.pickup.label);
  await worker.pressButton(t('task.accept'));
  await worker.waitForText(t('active.title'));
}

/** Completes the steps from `startIndex` up to `endIndex`, which by default is the proof's. */
export async function completeSteps(
  worker: Device,
  t: TFunction,
  task: SeedTask,
  startIndex = 0,
  endIndex = -1,
): Promise<void> {
  const { steps } = describeDraft(task);
  for (const { kind, index } of steps.slice(startIndex, endIndex)) {
    await worker.pressButton(kind === 'arrive' ? t('active.arrived') : t('active.done'));
    await worker.waitForText(
      t('common.stepOf', { stepNumber: index + 2, stepCount: steps.length }),
    );
  }
}

/** Expects an open camera. */
export async function takePhoto(device: Device, t: TFunction): Promise<void> {
  await device.pressButton(t('camera.capture'));
  await device.pressButton(t('camera.usePhoto'));
}

/** Runs a staff action with its first preset reason, and captures the sheet. */
export async function submitReason(
  staff: Device,
  t: TFunction,
  category: SheetCategory,
): Promise<void> {
  const screenName = `${category.replace(/[A-Z]/g, '-$&').toLowerCase()}-sheet`;
  await staff.pressButton(t(`staffActions.${category}.label`));
  await staff.pressControl('radio', t(`reasons.${REASON_PRESETS[category][0]}`));
  await staff.captureScreen(screenName, t(`staffActions.${category}.title`));
  await staff.pressButton(t(`staffActions.${category}.confirm`));
  await staff.waitForRemoval(t(`staffActions.${category}.text`));
}

export async function goBack(device: Device, t: TFunction, screenCount = 1): Promise<void> {
  for (let index = 0; index < screenCount; index += 1) {
    const previousUrl = device.page.url();
    await device.pressButton(t('common.back'));
    await device.page.waitForURL(({ href }) => href !== previousUrl);
  }
}
