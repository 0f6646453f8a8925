import type { TFunction } from 'i18next';

import type { Device } from '../device';
import { gatewayState, readSmsCode, requestCode } from '../steps';

/** Signs in as `phone`, by way of each failure of the two screens. */
export async function captureSignIn(device: Device, t: TFunction, phone: string): Promise<void> {
  await device.captureScreen('sign-in', t('signIn.title'), { hasDarkVariant: true });
  await device.pressButton(t('support.help'));
  await device.captureScreen('help-sheet', t('support.contact'));
  await device.pressButton(t('common.close'));

  await requestCode(device, t, phone.slice(0, -1));
  await device.captureScreen('sign-in-invalid', t('errors.phone_length'));

  await device.setOffline(true);
  await requestCode(device, t, phone);
  await device.captureScreen('sign-in-offline', t('errors.network_unavailable'));
  await device.setOffline(false);

  await gatewayState.failures.set('sms.send', true);
  await requestCode(device, t, phone);
  await device.captureScreen('sign-in-sms-failed', t('errors.sms_failed'));
  await gatewayState.failures.delete('sms.send');

  await requestCode(device, t, phone);
  await device.captureScreen('otp', t('otp.heading'));
  const code = await readSmsCode(phone);
  await device.fillField(t('otp.code'), code === '135790' ? '246801' : '135790');
  await device.captureScreen('otp-wrong', t('errors.otp_wrong'));
  await device.fillField(t('otp.code'), code);
}
