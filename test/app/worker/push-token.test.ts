import { screen } from '@testing-library/react-native';

import {
  createApprovedWorker,
  createOnlineWorker,
  createPendingWorker,
  createTask,
  readById,
  waitUntil,
} from '@/test/support';
import {
  advanceTime,
  device,
  deviceServices,
  findRole,
  findText,
  getDeviceSettings,
  moveToBackground,
  pressControl,
  returnToForeground,
  rotatePushToken,
  setDeviceSettings,
  setFirestoreConnected,
  setUpApp,
  signOut,
  startApp,
  waitForScreen,
} from '@/test/support/app';

setUpApp();

const KEEP_OPEN_TEXT = 'Keep the app open for new tasks.';

function waitForPushToken(worker, pushToken: string | null) {
  return waitUntil(async () => (await readById('workers', worker.id)).pushToken === pushToken);
}

describe('permission and token', () => {
  test('the start creates the channel and asks for no permission', async () => {
    await startApp({ user: await createApprovedWorker() });

    await findRole('switch', 'Online', { disabled: false });

    expect(device.pushChannelName).toBe('Tasks and payments');
    expect(getDeviceSettings().pushPermission).toBe('undetermined');
  });

  test('going online asks for the permission and stores the token', async () => {
    const worker = await createApprovedWorker();
    await startApp({ user: worker });

    await pressControl('Online', 'switch');

    expect(await waitForPushToken(worker, 'push-token-1')).toBe(true);
    expect(await findText('We will notify you of new tasks.')).toBeOnTheScreen();
  });

  test('a pending worker can ask to be notified of the decision', async () => {
    const worker = await createPendingWorker();
    await startApp({ user: worker, url: '/review-status' });

    await pressControl('Notify me when it is done');

    expect(await waitForPushToken(worker, 'push-token-1')).toBe(true);
  });

  test('with the permission denied, the worker goes online and gets offers', async () => {
    setDeviceSettings({ pushPermission: 'denied' });
    const worker = await createApprovedWorker();
    await createTask();
    await startApp({ user: worker });

    await pressControl('Online', 'switch');

    expect(await findRole('button', '₹150')).toBeOnTheScreen();
    expect(screen.getByText(KEEP_OPEN_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(await readById('workers', worker.id)).toMatchObject({ online: true, pushToken: null });
  });

  test('a token request that fails is repeated on return to the foreground', async () => {
    setDeviceSettings({ pushPermission: 'granted' });
    const getToken = jest
      .spyOn(deviceServices.push, 'getToken')
      .mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    const worker = await createOnlineWorker();
    await startApp({ user: worker });
    await waitForScreen(() => expect(getToken).toHaveBeenCalled());

    moveToBackground();
    returnToForeground();

    expect(await waitForPushToken(worker, 'push-token-1')).toBe(true);
  });
});

describe('a stored token', () => {
  async function startWithToken() {
    setDeviceSettings({ pushPermission: 'granted' });
    const worker = await createOnlineWorker({ pushToken: 'token-of-previous-phone' });
    await startApp({ user: worker });
    await waitForPushToken(worker, 'push-token-1');
    return worker;
  }

  test('is replaced when the system rotates it', async () => {
    const worker = await startWithToken();

    rotatePushToken('push-token-2');

    expect(await waitForPushToken(worker, 'push-token-2')).toBe(true);
  });

  test('is cleared when the permission is revoked in the settings', async () => {
    const worker = await startWithToken();

    moveToBackground();
    setDeviceSettings({ pushPermission: 'denied' });
    returnToForeground();

    expect(await waitForPushToken(worker, null)).toBe(true);
    expect(await findText(KEEP_OPEN_TEXT)).toBeOnTheScreen();
  });

  test('is kept when a sign-out times out and its write is sent later', async () => {
    const worker = await startWithToken();
    await setFirestoreConnected(false);
    await pressControl('Profile', 'tab');
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    await findRole('button', 'Yes, sign out', { busy: true });
    advanceTime(15_000);
    await findRole('alert', /Could not connect/);

    await setFirestoreConnected(true);
    await waitUntil(async () => !(await readById('workers', worker.id)).online);

    expect(await readById('workers', worker.id)).toMatchObject({ pushToken: 'push-token-1' });
  });

  test('is cleared by sign-out', async () => {
    const worker = await startWithToken();

    await signOut();

    expect(await readById('workers', worker.id)).toMatchObject({ pushToken: null });
  });
});
