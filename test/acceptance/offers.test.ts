import { screen } from '@testing-library/react-native';

import {
  createActiveTask,
  createApprovedWorker,
  createOnlineWorker,
  createTask,
  readById,
  readOffers,
  waitForTriggers,
  waitUntil,
} from '@/test/support';
import {
  device,
  findRole,
  findText,
  getTexts,
  holdNextRequest,
  leaveTask,
  pressControl,
  setDeviceSettings,
  setUpApp,
  startApp,
} from '@/test/support/app';

setUpApp();

test('Home lists the task at 2 km with its pay, distance and minutes, and not the task at 8 km', async () => {
  const worker = await createOnlineWorker({ skills: ['delivery'] });
  await createTask({ distanceKm: 2, payPaise: 15_000, estMinutes: 30 });
  await createTask({ distanceKm: 8, payPaise: 90_000 });
  await waitForTriggers();

  await startApp({ user: worker });

  expect(getTexts(await findRole('button', '₹150'))).toEqual(
    expect.arrayContaining(['Delivery', '₹150', 'approx. 2.0 km', '30 min']),
  );
  expect(screen.getAllByRole('button', { name: 'Delivery' })).toHaveLength(1);
});

test('of two workers who accept one task, the slower one sees "Task no longer available"', async () => {
  const task = await createTask();
  const fasterWorker = await createOnlineWorker();
  await startApp({ user: await createOnlineWorker() });
  await pressControl('₹150');
  const request = holdNextRequest('acceptTask');

  await pressControl('Accept');
  const response = await fasterWorker.api.acceptTask({ taskId: task.id });
  request.release();

  expect(await findRole('heading', 'Task no longer available')).toBeOnTheScreen();
  expect(response).toEqual({ status: 'accepted' });
  expect(await readById('tasks', task.id)).toMatchObject({ assignedWorkerId: fasterWorker.id });
});

test('an accepted task that is skipped as unsafe reopens for others, with no effect on the worker', async () => {
  const worker = await createOnlineWorker();
  const otherWorker = await createOnlineWorker({ skills: ['delivery'] });
  const standing = await readById('workers', worker.id);
  const task = await createActiveTask(worker, { payPaise: 15_000 });
  await createTask({ type: 'queue', payPaise: 20_000 });
  await startApp({ user: worker });

  await pressControl('Continue task');
  await leaveTask('Feels unsafe');
  await waitUntil(async () => (await readById('tasks', task.id)).status === 'open');
  await waitForTriggers();

  expect(await findText('₹200')).toBeOnTheScreen();
  expect(screen.queryByText('₹150')).toBeNull();
  expect(await readOffers(otherWorker)).toMatchObject([{ taskId: task.id }]);
  expect(await readById('workers', worker.id)).toEqual({
    ...standing,
    lastLocation: expect.anything(),
  });
});

test('with location denied, the toggle is disabled and a button opens the settings', async () => {
  setDeviceSettings({ locationPermission: 'denied' });
  await startApp({ user: await createApprovedWorker() });

  await pressControl('Open settings');

  expect(await findRole('switch', 'Online')).toBeDisabled();
  expect(device.openedSettings).toEqual(['app']);
});
