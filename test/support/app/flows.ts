import { getSmsMessages } from '../services';
import { waitUntil } from '../wait-until';
import { enterText, findRole, press } from './interactions';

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
  await press('Send code');
  await findRole('heading', 'Enter the code');
  return readSmsCode(phone);
}

export async function signIn(phone: string) {
  await enterText('6-digit code', await requestCode(phone));
}

/** Goes from any tab to Sign-in. */
export async function signOut() {
  await press('Profile', 'tab');
  await press('Sign out');
  await press('Yes, sign out');
  await findRole('button', 'Send code');
}

/** Takes and confirms a photo in the open camera. */
export async function takePhoto() {
  await press('Take photo');
  await press('Use photo');
}

/** `date` has the format YYYY-MM-DD. */
export async function pickDate(label: string, date: string) {
  await press(label);
  await enterText(label, date);
}

/** Ticks the four steps before a delivery's proof, on Active task. */
export async function completeDeliverySteps() {
  await press('Arrived');
  await press('Done');
  await press('Arrived');
  await press('Done');
}

export async function takeProofPhoto() {
  await press('Open camera');
  await takePhoto();
}

export async function enterProofCode(code: string) {
  await enterText('Recipient’s code', code);
  await press('Submit code');
}

export async function leaveTask(reason: string) {
  await press('Safety');
  await press('Leave this task');
  await press(reason, 'radio');
  await press('Leave task');
}
