import { screen } from '@testing-library/react-native';

import { hi } from '@/locales/hi';
import { createPendingWorker, getMediaKeys, readById } from '@/test/support';
import {
  deviceServices,
  enterText,
  failNextRequest,
  findRole,
  findText,
  getRequestCount,
  holdNextRequest,
  loseNextResponse,
  pressControl,
  setUpApp,
  startApp,
  takePhoto,
  waitForScreen,
} from '@/test/support/app';

import {
  findDetail,
  findErrorTexts,
  NETWORK_ERROR_TEXT,
  pressHardwareBack,
} from '../screen-helpers';

import {
  addAllPhotos,
  addCameraPhoto,
  createApplicant,
  openVerificationForm,
  submitApplication,
  waitForUploads,
} from './onboarding-flows';

setUpApp();

test('a phone with no stored consent shows the data notice before the photo fields', async () => {
  await startApp({ user: await createApplicant() });

  await findRole('button', 'I agree');

  expect(screen.queryByText('ID front')).not.toBeOnTheScreen();
});

test.each([
  ['aadhaar', '2341 2341 2347', 'aadhaar_checksum'],
  ['pan', '2341 2341 2346', 'pan_format'],
  ['driving_licence', '1420110012345', 'driving_licence_format'],
])('the %s number %s shows %s in Hindi and is kept', async (idType, idNumber, errorCode) => {
  const label = hi.verification.idNumber.replace('{{idType}}', hi.idTypes[idType]);
  await startApp({ user: await createApplicant({ language: 'hi' }) });
  await pressControl(hi.verification.consent);
  await pressControl(hi.idTypes[idType], 'radio');
  await enterText(label, idNumber);

  await pressControl(hi.verification.submit);

  expect(await findRole('alert', hi.errors[errorCode])).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(idNumber);
});

test('Back asks before it discards an ID number', async () => {
  await startApp({ user: await createApplicant(), url: '/payout-setup' });
  await pressControl('I agree');
  await pressControl('Continue');
  await enterText('Aadhaar number', '2341 2341 2346');

  pressHardwareBack();
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Aadhaar number')).toHaveDisplayValue('2341 2341 2346');
});

test('each missing photo is marked, and nothing is submitted', async () => {
  await openVerificationForm();
  await enterText('Aadhaar number', '2341 2341 2346');
  await addCameraPhoto('ID front');
  await waitForUploads(1);

  await pressControl('Submit for review');

  expect(await findErrorTexts(2)).toEqual(['Add this photo.', 'Add this photo.']);
  expect(getRequestCount('submitVerification')).toBe(0);
});

test('ID photos from the gallery are submitted with the masked number', async () => {
  const worker = await openVerificationForm();
  await pressControl('Driving licence', 'radio');
  await enterText('Driving licence number', 'dl-1420110012345');
  await pressControl('ID front: Gallery');
  await waitForUploads(1);
  await pressControl('ID back: Gallery');
  await waitForUploads(2);
  await addCameraPhoto('Selfie');
  await waitForUploads(3);

  await submitApplication();

  const { idNumberMasked, idFrontKey, idBackKey, selfieKey } = await readById(
    'verifications',
    worker.id,
  );
  expect(idNumberMasked).toBe('XXXXXXXXXXX2345');
  expect(await getMediaKeys()).toEqual([idFrontKey, idBackKey, selfieKey]);
});

test('the selfie comes only from the front camera', async () => {
  await openVerificationForm();

  await pressControl('Selfie: Camera');

  expect(await waitForScreen(() => screen.getByTestId('front-camera'))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Selfie: Gallery' })).not.toBeOnTheScreen();
});

test('closing the gallery with no image keeps the earlier photo', async () => {
  jest.spyOn(deviceServices.imagePicker, 'pickImage').mockResolvedValue(null);
  await openVerificationForm();
  await enterText('Aadhaar number', '2341 2341 2346');
  await addAllPhotos();

  await pressControl('ID front: Gallery');
  await submitApplication();

  expect(getRequestCount('uploadMedia')).toBe(3);
});

test('a running upload shows its progress and disables Retake', async () => {
  await openVerificationForm();
  holdNextRequest('uploadMedia');

  await addCameraPhoto('ID front');

  expect(await findText('Uploading…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'ID front: Retake' })).toBeDisabled();
});

test('a failed upload is retried with the same photo, and the form is kept', async () => {
  await openVerificationForm();
  await enterText('Aadhaar number', '2341 2341 2346');
  failNextRequest('uploadMedia');
  await addCameraPhoto('ID front');
  await findRole('alert', NETWORK_ERROR_TEXT);

  await pressControl('Retry');
  await waitForUploads(1);

  expect(await getMediaKeys()).toHaveLength(1);
  expect(screen.getByLabelText('Aadhaar number')).toHaveDisplayValue('2341 2341 2346');
});

test('a submission whose response is lost still opens the review status', async () => {
  await openVerificationForm();
  await enterText('Aadhaar number', '2341 2341 2346');
  await addAllPhotos();
  loseNextResponse('submitVerification');

  await pressControl('Submit for review');

  expect(await findRole('heading', 'Review pending')).toBeOnTheScreen();
});

describe('after a rejection', () => {
  async function reopenVerificationForm() {
    const worker = await createPendingWorker({ status: 'rejected', rejectReason: 'id_blurry' });
    await startApp({ user: worker, url: '/review-status' });
    await pressControl('Edit and resubmit');
    await pressControl('Continue');
    await findText('ravi@okbank');
    await pressControl('Continue');
    await findText('Leave empty to keep XXXXXX234F.');
    return worker;
  }

  test('Back from step 1 opens Home', async () => {
    await startApp({
      user: await createPendingWorker({ status: 'rejected', rejectReason: 'id_blurry' }),
    });
    await pressControl('View status');
    await pressControl('Edit and resubmit');

    await pressControl('Back');

    expect(await findRole('heading', 'Hello, Ravi Kumar')).toBeOnTheScreen();
  });

  test('the reason stays in view on the form', async () => {
    await reopenVerificationForm();

    expect(await findDetail('What to fix')).toBe('ID blurry');
  });

  test('retaking one photo replaces that photo and keeps the rest', async () => {
    const worker = await reopenVerificationForm();
    const { idBackKey, selfieKey, payoutMethodId } = await readById('verifications', worker.id);

    await pressControl('ID front: Retake');
    await takePhoto();
    await waitForUploads(1);
    await submitApplication();

    const verification = await readById('verifications', worker.id);
    expect(verification).toMatchObject({
      idBackKey,
      selfieKey,
      payoutMethodId,
      idNumberMasked: 'XXXXXX234F',
    });
    await waitForScreen(async () =>
      expect(await getMediaKeys()).toEqual([idBackKey, selfieKey, verification.idFrontKey]),
    );
  });

  test('another ID type needs its own number', async () => {
    await reopenVerificationForm();

    await pressControl('Aadhaar', 'radio');
    await pressControl('Submit for review');

    expect(await findErrorTexts()).toEqual(['Fill this in.']);
  });
});
