import { screen } from '@testing-library/react-native';

import {
  createActiveTask,
  createApprovedWorker,
  createTaskInReview,
  getPointAtKm,
  readById,
  submitPhoto,
} from '@/test/support';
import {
  device,
  failNextRequest,
  findRole,
  findText,
  pressControl,
  setUpApp,
} from '@/test/support/app';

import { findDetail, findErrorTexts, NETWORK_ERROR_TEXT } from '../screen-helpers';

import { startStaffApp, submitReason } from './staff-flows';

setUpApp();

test('a proof shows its photo, its distance, its step times and why it was flagged', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker, { type: 'photo' });
  await worker.api.completeStep({
    taskId: task.id,
    stepIndex: 0,
    doneAt: '2025-03-11T04:30:00.000Z',
  });
  await submitPhoto(worker, task, {
    position: { ...getPointAtKm(0.8, task.pickup), isMocked: false },
    capturedAt: '2025-03-11T04:45:00.000Z',
  });
  await startStaffApp('/staff/proofs');

  await pressControl('Sharma Store, Paharganj');

  expect(await findRole('button', 'Enlarge: Photo proof')).toBeOnTheScreen();
  expect(await findDetail('Why it was flagged')).toBe(
    'The photo was taken more than 300 m from the task point',
  );
  expect(await findDetail('From the task point')).toBe('800 m');
  expect(await findDetail('Time on the phone')).toBe('11 Mar 2025, 10:15 AM');
  expect(await findDetail('Go to the location')).toMatch(/^11 Mar 2025, 10:00 AM · received /);
});

test('an unfinished report with no position shows the reason of the worker', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker, { doneStepCount: 1 });
  await submitPhoto(worker, task, { unfinishedReason: 'shop_closed', position: null });

  await startStaffApp(`/staff/proofs/${task.id}`);

  expect(await findDetail('Why it was flagged')).toBe('Shop closed');
  expect(await findDetail('From the task point')).toBe('No location');
});

test('Accept and pay credits the worker and opens the next proof', async () => {
  const worker = await createApprovedWorker();
  const task = await createTaskInReview(worker, { payPaise: 15_000 });
  await createTaskInReview(worker, { payPaise: 40_000 });
  await startStaffApp(`/staff/proofs/${task.id}`);

  await pressControl('Accept and pay');
  await findText('₹400');

  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 15_000,
    pendingPaise: 40_000,
  });
});

test('Reject stores the reason and pays nothing', async () => {
  const worker = await createApprovedWorker();
  const task = await createTaskInReview(worker);
  await startStaffApp(`/staff/proofs/${task.id}`);

  await submitReason('Reject', 'Wrong location', 'Reject proof');
  await findText('No proofs are waiting.');

  expect(await readById('tasks', task.id)).toMatchObject({
    status: 'rejected',
    rejectReason: 'wrong_location',
  });
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 0, pendingPaise: 0 });
});

test('a rejection that fails keeps the sheet open with its reason', async () => {
  const task = await createTaskInReview(await createApprovedWorker());
  await startStaffApp(`/staff/proofs/${task.id}`);
  failNextRequest('reviewProof');

  await submitReason('Reject', 'Wrong location', 'Reject proof');

  expect(await findErrorTexts()).toEqual([NETWORK_ERROR_TEXT]);
  expect(screen.getByRole('radio', { name: 'Wrong location' })).toBeChecked();
});

test('Call worker opens the dialer', async () => {
  const task = await createTaskInReview(await createApprovedWorker({ phone: '9876543210' }));
  await startStaffApp(`/staff/proofs/${task.id}`);

  await pressControl('Call worker');

  expect(device.openedUrls).toEqual(['tel:+919876543210']);
});
