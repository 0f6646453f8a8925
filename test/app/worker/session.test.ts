import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';

import { HOUR_MS } from '@/domain/time';
import { clearCaches } from '@/lib/storage';
import {
  createApprovedWorker,
  createOnlineWorker,
  createReviewer,
  readById,
  waitUntil,
} from '@/test/support';
import {
  createImageFile,
  device,
  expectConsoleOutput,
  findRole,
  findText,
  getRequestCount,
  holdNextRequest,
  pressControl,
  restartApp,
  setAirplaneMode,
  setUpApp,
  shiftClock,
  signIn,
  signOut,
  startApp,
  stopApp,
  waitForRequest,
  waitForScreen,
} from '@/test/support/app';

import { startOnActiveTask, waitForEmptyOutbox } from './task-screens';

setUpApp();

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Signs out while the request for the first step is still unanswered. */
async function signOutWithUnsentStep() {
  const { worker, task } = await startOnActiveTask();
  const request = holdNextRequest('completeStep');
  await pressControl('Arrived');
  await waitForRequest('completeStep');
  await pressControl('Back');
  await signOut();
  request.fail();
  return { worker, task };
}

describe('start', () => {
  test('a session from a sign-in survives a restart', async () => {
    const { phone } = await createApprovedWorker();
    await startApp();
    await signIn(phone);
    await findRole('heading', 'Hello, Ravi Kumar');

    await restartApp();
    await pressControl('Online', 'switch');

    expect(await findRole('switch', 'Online', { checked: true, busy: false })).toBeEnabled();
  });

  test('with no network and an expired ID token, the profile and the active task are shown', async () => {
    await startOnActiveTask({ doneStepCount: 2 });
    await setAirplaneMode(true);
    await stopApp();
    shiftClock(48 * HOUR_MS);

    await startApp();

    expect(await findRole('heading', 'Hello, Ravi Kumar')).toBeOnTheScreen();
    expect(screen.getByText('No internet connection')).toBeOnTheScreen();
    await pressControl('Continue task');
    expect(await findText('Step 3 of 5')).toBeOnTheScreen();
  });

  test('the active task is still shown at a second start with no network', async () => {
    await startOnActiveTask();
    await setAirplaneMode(true);
    await restartApp();
    await findRole('button', 'Continue task');

    await restartApp();

    expect(await findRole('button', 'Continue task')).toBeOnTheScreen();
  });

  test('Home and Active task wait for no network response', async () => {
    await startOnActiveTask();
    // Firestore and the callables also wait for this request of Auth.
    holdNextRequest('accounts:lookup');

    await restartApp();
    await pressControl('Continue task');

    expect(await findText('Step 1 of 5')).toBeOnTheScreen();
  });

  test('with no network and nothing cached, Home loads once the network returns', async () => {
    await startApp({ user: await createApprovedWorker() });
    await findRole('heading', 'Hello, Ravi Kumar');
    await stopApp();
    await clearCaches();
    await setAirplaneMode(true);
    await startApp();
    await findText('Could not connect. Check your internet and try again.');

    await setAirplaneMode(false);

    expect(await findRole('heading', 'Hello, Ravi Kumar')).toBeOnTheScreen();
  });

  test('a task that was cancelled while the app was closed replaces the cached one', async () => {
    const reviewer = await createReviewer();
    const { task } = await startOnActiveTask();
    await stopApp();
    await reviewer.api.cancelTask({ taskId: task.id, reason: 'customer_cancelled' });

    await startApp();

    expect(await findText('Reason: Customer cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Continue task')).toBeNull();
  });

  test('an account that no longer exists returns to Sign-in', async () => {
    const { worker } = await startOnActiveTask();
    await stopApp();
    await getAuth().deleteUser(worker.id);

    await startApp();

    expect(await findRole('button', 'Send code')).toBeOnTheScreen();
  });

  test.each(['/tasks/active', '/staff', '/no-such-route'])(
    'the link %s opens Sign-in when signed out',
    async (url) => {
      await startApp({ url });

      expect(await findRole('button', 'Send code')).toBeOnTheScreen();
    },
  );

  test.each(['/tasks/active', '/sign-in', '/no-such-route'])(
    'the link %s opens Home for a worker with no task',
    async (url) => {
      await startApp({ user: await createApprovedWorker(), url });

      expect(await findRole('heading', 'Hello, Ravi Kumar')).toBeOnTheScreen();
    },
  );

  test('unreadable storage shows the error screen, and Retry starts the app', async () => {
    expectConsoleOutput(/AsyncStorage key "preferences" could not be read/);
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));
    await startApp();
    await findRole('heading', 'Something went wrong');

    await pressControl('Retry');

    expect(await findRole('button', 'Send code')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('sets the worker offline and lasts across a restart', async () => {
    const worker = await createOnlineWorker();
    await startApp({ user: worker });

    await signOut();
    await restartApp();

    expect(await findRole('button', 'Send code')).toBeOnTheScreen();
    expect(await readById('workers', worker.id)).toMatchObject({ online: false });
  });

  test('deletes the profile and the task from the phone', async () => {
    const { worker } = await startOnActiveTask();
    await waitUntil(async () => (await readStoredText()).includes('Sharma Store'));
    await pressControl('Back');

    await signOut();
    await stopApp();

    expect(await readStoredText()).not.toMatch(
      new RegExp(`Ravi Kumar|Sharma Store|${worker.phone}`),
    );
  });

  test('deletes the original photos from the phone', async () => {
    await startApp({ user: await createApprovedWorker() });
    createImageFile();

    await signOut();

    await waitForScreen(() => expect(device.cacheFiles.size).toBe(0));
  });

  test('is refused with no network', async () => {
    await startApp({ user: await createOnlineWorker() });
    await pressControl('Profile', 'tab');
    await setAirplaneMode(true);

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(await findRole('alert', /Could not connect/)).toBeOnTheScreen();
  });

  test('warns about unsent work', async () => {
    await startOnActiveTask();
    holdNextRequest('completeStep');
    await pressControl('Arrived');
    await pressControl('Back');

    await pressControl('Profile', 'tab');
    await pressControl('Sign out');

    expect(await findText(/Some of your work is not sent yet/)).toBeOnTheScreen();
  });

  test('the next worker on the phone sees and sends nothing of the previous one', async () => {
    const nextWorker = await createApprovedWorker({ name: 'Meena Devi' });
    await signOutWithUnsentStep();

    await signIn(nextWorker.phone);
    await pressControl('Online', 'switch');
    await findText('No tasks near you right now.');

    expect(screen.getByRole('heading', { name: 'Hello, Meena Devi' })).toBeOnTheScreen();
    expect(screen.queryByText(/Ravi|Sharma Store|waiting to be sent|not accepted/)).toBeNull();
    expect(getRequestCount('completeStep')).toBe(1);
  });

  test('unsent work is sent at the same worker’s next sign-in', async () => {
    const { worker, task } = await signOutWithUnsentStep();

    await signIn(worker.phone);
    await findRole('button', 'Continue task');
    await waitForEmptyOutbox();

    expect(await readById('tasks', task.id)).toMatchObject({ status: 'in_progress' });
  });
});
