import { screen } from '@testing-library/react-native';

import { getTaskPoint } from '@/domain/task';
import { MINUTE_MS } from '@/domain/time';
import {
  addBalance,
  createActiveTask,
  createOnlineWorker,
  createReviewer,
  createTask,
  createTaskAwaitingProof,
  readById,
  readCollection,
} from '@/test/support';
import {
  completeDeliverySteps,
  enterProofCode,
  findRole,
  findText,
  moveDevice,
  pressControl,
  restartApp,
  setAirplaneMode,
  setUpApp,
  shiftClock,
  startApp,
  switchDevice,
  takeProofPhoto,
  waitForScreen,
  waitForTextRemoval,
} from '@/test/support/app';

setUpApp();

test('three wrong codes submit the task, which appears in the staff proof review queue', async () => {
  const worker = await createOnlineWorker();
  const task = await createTaskAwaitingProof(worker, { proofType: 'code' });
  await startApp({ user: worker });
  await pressControl('Continue task');

  await enterProofCode('111111');
  await findText('Wrong code. Tries left: 2');
  await enterProofCode('222222');
  await findText('Wrong code. Tries left: 1');
  await enterProofCode('333333');
  await findText('Sent for review');
  await switchDevice();
  await startApp({ user: await createReviewer() });
  await pressControl('Proof review');

  expect(await findRole('button', 'Sharma Store, Paharganj')).toBeOnTheScreen();
  expect(await readById('tasks', task.id)).toMatchObject({ status: 'submitted' });
});

test('a photo at the location completes the task, and the balance rises by its pay', async () => {
  const worker = await createOnlineWorker();
  await addBalance(worker, 4_000);
  const task = await createActiveTask(worker, { type: 'photo', payPaise: 15_000 });
  await startApp({ user: worker });
  await pressControl('Continue task');

  moveDevice(task.pickup);
  await pressControl('Arrived');
  await takeProofPhoto();

  expect(await findText('You earned ₹150')).toBeOnTheScreen();
  await waitForScreen(() =>
    expect(screen.getByRole('button', { name: 'Balance' })).toHaveTextContent('Balance₹190'),
  );
  expect(await readById('tasks', task.id)).toMatchObject({ status: 'completed' });
});

test('steps that are ticked in airplane mode sync with their original times', async () => {
  const worker = await createOnlineWorker();
  const task = await createActiveTask(worker);
  await startApp({ user: worker });
  await pressControl('Continue task');
  await setAirplaneMode(true);
  const startMs = Date.now();

  await pressControl('Arrived');
  await findText('Step 2 of 5');
  shiftClock(10 * MINUTE_MS);
  await pressControl('Done');
  await findText('Step 3 of 5');
  shiftClock(10 * MINUTE_MS);
  await setAirplaneMode(false);
  await waitForTextRemoval(/Not sent yet/);

  const { steps } = await readById('tasks', task.id);
  const elapsedMinutes = steps.map(
    ({ doneAt }) => doneAt && Math.floor((doneAt.getTime() - startMs) / MINUTE_MS),
  );
  expect(elapsedMinutes).toEqual([0, 10, null, null, null]);
});

test('a task that is finished offline is paid exactly once after a restart and a reconnect', async () => {
  const worker = await createOnlineWorker();
  const task = await createTask({ payPaise: 15_000 });
  await startApp({ user: worker });
  await pressControl('₹150');
  await pressControl('Accept');
  await findRole('heading', 'Active task');

  await setAirplaneMode(true);
  await completeDeliverySteps();
  moveDevice(getTaskPoint(task, 'drop'));
  await takeProofPhoto();
  await findText('Updates waiting to be sent: 5');
  await restartApp();
  await findText('Your photo is saved. Open the app with internet to send it.');
  await setAirplaneMode(false);
  await waitForTextRemoval(/waiting to be sent/);

  expect(await findText('You earned ₹150')).toBeOnTheScreen();
  expect(await readCollection('ledgerEntries')).toMatchObject([
    { kind: 'task_earning', taskId: task.id, amountPaise: 15_000, state: 'available' },
  ]);
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 15_000 });
});
