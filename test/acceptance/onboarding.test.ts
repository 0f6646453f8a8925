import { screen } from '@testing-library/react-native';

import {
  createPendingWorker,
  createReviewer,
  readById,
  readCollection,
  waitUntil,
} from '@/test/support';
import {
  enterText,
  findRole,
  findText,
  getTexts,
  pickDate,
  pressControl,
  restartApp,
  setUpApp,
  signIn,
  startApp,
  switchDevice,
  takePhoto,
} from '@/test/support/app';

setUpApp();

async function addIdPhoto(label: string) {
  await pressControl(`${label}: Camera`);
  await takePhoto();
}

function waitForUploads(uploadCount: number) {
  return waitUntil(() => screen.queryAllByText('Uploaded').length === uploadCount);
}

test('Hindi, chosen on Sign-in, applies to every text and is still in effect after a restart', async () => {
  await startApp();

  await pressControl('हिं', 'radio');
  await findRole('button', 'कोड भेजें');
  const textsBeforeRestart = getTexts();
  await restartApp();

  expect(await findRole('radio', 'हिं')).toBeChecked();
  expect(getTexts()).toEqual(textsBeforeRestart);
  expect(getTexts().filter((text) => !/\p{Script=Devanagari}/u.test(text))).toEqual([
    'EN',
    'Hinglish',
    '+91',
  ]);
});

test('a new phone number that submits its verification is pending and cannot go online', async () => {
  await startApp();

  await signIn('9876543210');
  await enterText('Full name', 'Meena Devi');
  await pickDate('Date of birth', '1995-04-12');
  await pressControl('Delhi NCR', 'radio');
  await pressControl('Delivery', 'checkbox');
  await pressControl('Bicycle', 'radio');
  await pressControl('Continue');
  await pressControl('I agree');
  await enterText('UPI ID', 'meena@okbank');
  await pressControl('Continue');
  await enterText('Aadhaar number', '2341 2341 2346');
  await addIdPhoto('ID front');
  await addIdPhoto('ID back');
  await addIdPhoto('Selfie');
  await waitForUploads(3);
  await pressControl('Submit for review');

  expect(await findRole('heading', 'Review pending')).toBeOnTheScreen();
  await pressControl('Go to Home');
  expect(await findRole('switch', 'Online')).toBeDisabled();
  expect(await readCollection('workers')).toMatchObject([
    { phone: '9876543210', name: 'Meena Devi', status: 'pending_review', online: false },
  ]);
});

test('a worker rejected with "ID blurry" sees the reason, resubmits and is pending again', async () => {
  const worker = await createPendingWorker();
  await startApp({ user: await createReviewer() });

  await pressControl('Review queue');
  await pressControl('Ravi Kumar');
  await pressControl('Reject');
  await pressControl('ID blurry', 'radio');
  await pressControl('Reject profile');
  await findText('No profiles are waiting.');
  await switchDevice();
  await startApp({ user: worker });

  expect(await findText('Reason: ID blurry')).toBeOnTheScreen();

  await pressControl('View status');
  await pressControl('Edit and resubmit');
  await pressControl('Continue');
  await findText('Step 2 of 3');
  await pressControl('Continue');
  await pressControl('ID front: Retake');
  await takePhoto();
  await waitForUploads(1);
  await pressControl('Submit for review');

  expect(await findRole('heading', 'Review pending')).toBeOnTheScreen();
  expect(await readById('workers', worker.id)).toMatchObject({
    status: 'pending_review',
    rejectReason: null,
  });
});
