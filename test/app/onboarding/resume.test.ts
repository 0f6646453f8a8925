import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createDraftWorker, createPendingWorker, readById, waitUntil } from '@/test/support';
import {
  createImageFile,
  deviceServices,
  enterText,
  findRole,
  findText,
  getRequestCount,
  pressControl,
  restartApp,
  setUpApp,
  startApp,
  waitForScreen,
} from '@/test/support/app';

import { enterBankDetails } from '../screen-helpers';

import {
  addAllPhotos,
  openPayoutForm,
  openVerificationForm,
  PROFILE,
  submitApplication,
  waitForUploads,
} from './onboarding-flows';

setUpApp();

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('a restart before the profile is saved resumes at step 1', async () => {
  await startApp({ user: await createDraftWorker() });
  await enterText('Full name', 'Ravi');

  await restartApp();

  expect(await findText(/^Step/)).toHaveTextContent('Step 1 of 3');
});

test('a restart after the profile is saved resumes at step 2', async () => {
  await startApp({ user: await createDraftWorker({ ...PROFILE, name: null }) });
  await enterText('Full name', 'Ravi Kumar');
  await pressControl('Continue');
  await findText('Step 2 of 3');

  await restartApp();

  expect(await findText(/^Step/)).toHaveTextContent('Step 2 of 3');
});

test('a restart after the payout method is saved resumes at step 3', async () => {
  await openPayoutForm();
  await enterText('UPI ID', 'ravi@okbank');
  await pressControl('Continue');
  await findText('Step 3 of 3');

  await restartApp();

  expect(await findText(/^Step/)).toHaveTextContent('Step 3 of 3');
});

test('Back from a resumed step shows what the earlier steps saved', async () => {
  await openVerificationForm();
  await findText('ID front');

  await pressControl('Back');
  await findText('ravi@okbank');
  await pressControl('Back');

  expect(await waitForScreen(() => screen.getByLabelText('Full name'))).toHaveDisplayValue(
    'Ravi Kumar',
  );
});

test('a restart keeps the consent, the ID type and the photos, but not the ID number', async () => {
  const worker = await openVerificationForm();
  await pressControl('PAN', 'radio');
  await enterText('PAN number', 'ABCPE1234F');
  await addAllPhotos();

  await restartApp();

  expect(await waitForScreen(() => screen.getByLabelText('PAN number'))).toHaveDisplayValue('');
  await enterText('PAN number', 'ABCPE1234F');
  await submitApplication();
  expect(await readById('verifications', worker.id)).toMatchObject({ idType: 'pan' });
  expect(getRequestCount('uploadMedia')).toBe(3);
});

test('an image that is picked while the app is terminated is uploaded to its field', async () => {
  const pickImage = jest
    .spyOn(deviceServices.imagePicker, 'pickImage')
    .mockReturnValue(new Promise(() => {}));
  jest.spyOn(deviceServices.imagePicker, 'getPendingImage').mockResolvedValue(createImageFile());
  await openVerificationForm();
  await pressControl('ID back: Gallery');
  await waitForScreen(() => expect(pickImage).toHaveBeenCalled());

  await restartApp();
  await waitForUploads(1);

  expect(screen.getByRole('button', { name: /^Enlarge/ })).toHaveAccessibleName('Enlarge: ID back');
});

test('AsyncStorage never receives a full ID or account number', async () => {
  await openPayoutForm();
  await enterBankDetails();
  await pressControl('Continue');
  await enterText('Aadhaar number', '2341 2341 2346');
  await addAllPhotos();

  await submitApplication();

  const writtenText = JSON.stringify(jest.mocked(AsyncStorage.multiSet).mock.calls);
  expect(writtenText).toContain('selfieKey');
  expect(writtenText).not.toMatch(/2341 ?2341 ?2346|0012 ?3456 ?7890|००१२३४५६७८९०/);
});

test('signing out from Help deletes the verification draft', async () => {
  await openVerificationForm();
  await waitUntil(async () => (await readStoredText()).includes('consentedAt'));

  await pressControl('Help');
  await pressControl('Sign out');
  await findRole('button', 'Send code');

  await waitForScreen(async () => expect(await readStoredText()).not.toContain('consentedAt'));
});

test('a submitted worker who opens a step by a link sees the review status', async () => {
  await startApp({ user: await createPendingWorker(), url: '/profile-setup' });

  expect(await findRole('heading', 'Review pending')).toBeOnTheScreen();
});
