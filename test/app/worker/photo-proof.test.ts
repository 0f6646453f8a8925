import { screen } from '@testing-library/react-native';

import { getTaskPoint } from '@/domain/task';
import { getPointAtKm, readById } from '@/test/support';
import {
  advanceTime,
  device,
  deviceServices,
  findRole,
  findText,
  getTexts,
  moveDevice,
  moveToBackground,
  pressControl,
  restartApp,
  returnToForeground,
  setDeviceSettings,
  setUpApp,
  takePhoto,
  takeProofPhoto,
  waitForScreen,
} from '@/test/support/app';

import { stallPositionRequests, startOnActiveTask, startOnProofStep } from './task-screens';

setUpApp();

describe('camera', () => {
  test('is the live back camera, with no gallery', async () => {
    await startOnProofStep('photo');

    await pressControl('Open camera');

    expect(await waitForScreen(() => screen.getByTestId('back-camera'))).toBeOnTheScreen();
    expect(screen.queryByText('Gallery')).toBeNull();
  });

  test('a denied permission blocks the photo and offers the settings', async () => {
    setDeviceSettings({ cameraPermission: 'denied' });
    await startOnProofStep('photo');

    await pressControl('Open camera');
    await pressControl('Open settings');

    expect(screen.queryByText('Take photo')).toBeNull();
    expect(device.openedSettings).toEqual(['app']);
  });

  test('a permission that is granted in the settings is noticed on return', async () => {
    setDeviceSettings({ cameraPermission: 'denied' });
    await startOnProofStep('photo');
    await pressControl('Open camera');
    await pressControl('Open settings');

    moveToBackground();
    setDeviceSettings({ cameraPermission: 'granted' });
    returnToForeground();
    await takePhoto();

    expect(await findText('You earned ₹150')).toBeOnTheScreen();
  });

  test('Retake replaces the photo and its position', async () => {
    const { task } = await startOnProofStep('photo');
    moveDevice(task.pickup);
    await pressControl('Open camera');
    await pressControl('Take photo');

    await pressControl('Retake');
    device.cacheFiles.clear();
    moveDevice(getTaskPoint(task, 'drop'));
    await takePhoto();

    expect(await findText('You earned ₹150')).toBeOnTheScreen();
  });

  test('a photo that could not be saved stays on screen and can be confirmed again', async () => {
    jest.spyOn(deviceServices.files, 'writeFile').mockRejectedValueOnce(new Error('disk is full'));
    await startOnProofStep('photo');
    await takeProofPhoto();
    await findRole('alert', 'Something went wrong. Try again.');

    await pressControl('Use photo');

    expect(await findText('You earned ₹150')).toBeOnTheScreen();
  });
});

describe('position', () => {
  test.each([
    { distanceKm: 0.35, isMocked: false, flag: 'too_far' },
    { distanceKm: 0, isMocked: true, flag: 'mocked_location' },
  ])('a photo goes to review with the flag $flag', async ({ distanceKm, isMocked, flag }) => {
    const { task } = await startOnProofStep('photo');
    moveDevice(getPointAtKm(distanceKm, getTaskPoint(task, 'drop')), { isMocked });

    await takeProofPhoto();

    expect(await findText('₹150 is pending while our team checks your proof.')).toBeOnTheScreen();
    expect(await readById('proofs', task.id)).toMatchObject({ flag, status: 'pending' });
  });

  test('with location denied, the photo goes to review', async () => {
    setDeviceSettings({ locationPermission: 'denied' });
    const { task } = await startOnProofStep('photo');

    await takeProofPhoto();

    expect(await findText('Sent for review')).toBeOnTheScreen();
    expect(await readById('proofs', task.id)).toMatchObject({ flag: 'no_location', lat: null });
  });

  test('with no position within 15 s, the photo goes to review', async () => {
    const { task } = await startOnProofStep('photo');
    stallPositionRequests();
    await takeProofPhoto();
    await findRole('button', 'View task');

    advanceTime(15_000);

    expect(await findText('Sent for review')).toBeOnTheScreen();
    expect(await readById('proofs', task.id)).toMatchObject({ flag: 'no_location' });
  });

  test('a photo is sent with no position when the app is killed before one arrives', async () => {
    const { task } = await startOnProofStep('photo');
    stallPositionRequests();
    await takeProofPhoto();
    await findRole('button', 'View task');

    await restartApp();

    expect(await findText('Sent for review')).toBeOnTheScreen();
    expect(await readById('proofs', task.id)).toMatchObject({ flag: 'no_location' });
  });

  test('a photo task warns about an approximate location', async () => {
    setDeviceSettings({ isLocationApproximate: true });

    await startOnActiveTask({ proofType: 'photo' });

    expect(await findText(/Your location is only approximate/)).toBeOnTheScreen();
  });
});

describe('Can’t finish', () => {
  test('is offered only after the first step', async () => {
    await startOnActiveTask();
    expect(screen.queryByText('Can’t finish')).toBeNull();

    await pressControl('Arrived');

    expect(await findRole('button', 'Can’t finish')).toBeOnTheScreen();
  });

  test('needs a reason', async () => {
    await startOnActiveTask({ doneStepCount: 1 });

    await pressControl('Can’t finish');

    expect(await findRole('button', 'Add a photo')).toBeDisabled();
  });

  test('has no reason about a code on a photo task', async () => {
    await startOnActiveTask({ doneStepCount: 1 });

    await pressControl('Can’t finish');

    await findRole('radio', 'Shop closed');
    expect(screen.getAllByRole('radio').flatMap((option) => getTexts(option))).toEqual([
      'Shop closed',
      'Recipient not there',
    ]);
  });

  test.each([
    ['photo', 'Shop closed', 'shop_closed'],
    ['code', 'Recipient has no code', 'no_code'],
  ] as const)(
    'submits a %s task for review with "%s" and a photo',
    async (proofType, reason, flag) => {
      const { task } = await startOnActiveTask({ proofType, doneStepCount: 1 });

      await pressControl('Can’t finish');
      await pressControl(reason, 'radio');
      await pressControl('Add a photo');
      await takePhoto();

      expect(await findText('Sent for review')).toBeOnTheScreen();
      expect(await readById('proofs', task.id)).toMatchObject({
        flag,
        photoKey: expect.any(String),
      });
    },
  );
});
