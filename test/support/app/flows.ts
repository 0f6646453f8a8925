import { getSmsMessages } from '../services';
import { waitUntil } from '../wait-until';

import { enterText, findRole, pressControl } from './interactions';

/** Resolves to the code in the latest SMS to `phone`. */
export function readSmsCode(phone: string) {
  return waitUntil(async () => {
    const message = (await getSmsMessages()).findLast((sms) => sms.phone.endsWith(phone));
    return message?.code;
  });
}

/** Goes from Sign-in to the OTP screen, and resolves to the texted code. */
export async function requestCode(phone: string) {
  await enterText('Mobile number', phone);
  await pressControl('Send code');
  await findRole('heading', 'Enter the code');
  return readSmsCode(phone);
}

export async function signIn(phone: string) {
  await enterText('6-digit code', await requestCode(phone));
}

/** Goes from any tab to Sign-in. */
export async function signOut() {
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await findRole('button', 'Send code');
}

/** Takes and confirms a photo in the open camera. */
export async function takePhoto() {
  await pressControl('Take photo');
  await pressControl('Use photo');
}

/** `date` has the format YYYY-MM-DD. */
export async function pickDate(label: string, date: string) {
  await pressControl(label);
  await enterText(label, date);
}

/** Ticks the four steps before a delivery's proof, on Active task. */
export async function completeDeliverySteps() {
  await pressControl('Arrived');
  await pressControl('Done');
  await pressControl('Arrived');
  await pressControl('Done');
}

export async function takeProofPhoto() {
  await pressControl('Open camera');
  await takePhoto();
}

export async function enterProofCode(code: string) {
  await enterText('Recipient’s code', code);
  await pressControl('Submit code');
}

export async function leaveTask(reason: string) {
  await pressControl('Safety');
  await pressControl('Leave this task');
  await pressControl(reason, 'radio');
  await pressControl('Leave task');
}
