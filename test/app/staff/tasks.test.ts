import { screen } from '@testing-library/react-native';

import {
  addBalance,
  createActiveTask,
  createApprovedWorker,
  createOnlineWorker,
  createTask,
  createTaskInReview,
  readById,
  waitForTriggers,
} from '@/test/support';
import {
  enterText,
  findRole,
  findText,
  loseNextResponse,
  pressControl,
  setUpApp,
  waitForScreen,
  waitForTextRemoval,
} from '@/test/support/app';

import { findDetail, findErrorTexts, getMatchingTexts } from '../screen-helpers';

import { postTask } from './new-task-flows';
import { startStaffApp, submitReason } from './staff-flows';

setUpApp();

describe('the list', () => {
  beforeEach(async () => {
    await createTask({ payPaise: 10_000 });
    await createTask({ payPaise: 20_000, city: 'pune' });
    await createTask({ payPaise: 30_000, city: 'pune', status: 'expired' });
    await startStaffApp('/staff/tasks');
    await findText(/^₹/);
  });

  test('shows every task, newest first', () => {
    expect(getMatchingTexts(/^₹/)).toEqual(['₹300', '₹200', '₹100']);
  });

  test.each([
    ['Open', 'All cities', ['₹200', '₹100']],
    ['All statuses', 'Pune', ['₹300', '₹200']],
    ['Open', 'Pune', ['₹200']],
    ['Expired', 'Delhi NCR', ['No tasks match these filters.']],
  ])('filtered by %s and %s shows %j', async (status, city, expected) => {
    await pressControl(status, 'radio');
    await pressControl(city, 'radio');

    await waitForScreen(() => expect(getMatchingTexts(/^₹|^No tasks/)).toEqual(expected));
  });
});

test('an open task shows how many workers have its offer and how many called it unsafe', async () => {
  const [skippingWorker] = await Promise.all([
    createOnlineWorker(),
    createOnlineWorker(),
    createOnlineWorker(),
  ]);
  const task = await createTask();
  await waitForTriggers();
  await skippingWorker.api.skipTask({
    taskId: task.id,
    reason: 'unsafe',
    at: new Date().toISOString(),
  });
  await waitForTriggers();

  await startStaffApp(`/staff/tasks/${task.id}`);
  await findText('Offered');

  expect(await findDetail('Workers offered to')).toBe('2');
  expect(await findDetail('Called it unsafe')).toBe('1');
});

test('an active task shows its worker and a live timeline', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker);
  await startStaffApp(`/staff/tasks/${task.id}`);
  await findRole('button', 'Ravi Kumar');

  await worker.api.completeStep({
    taskId: task.id,
    stepIndex: 0,
    doneAt: '2025-03-11T04:30:00.000Z',
  });
  await findText('In progress');

  expect(await findDetail('Go to the pickup point')).toMatch(/^11 Mar 2025, 10:00 AM · received /);
});

test('a cancelled task shows its reason and cannot be cancelled again', async () => {
  const task = await createActiveTask(await createApprovedWorker());
  await startStaffApp(`/staff/tasks/${task.id}`);

  await submitReason('Cancel task', 'Customer cancelled', 'Yes, cancel it');
  await waitForTextRemoval('Cancel task');

  expect(await findDetail('Status')).toBe('Cancelled');
  expect(screen.getByText(/ · Customer cancelled$/)).toBeOnTheScreen();
});

test.each([
  [1, 0],
  [2, 1],
])(
  'a delivery with %i steps done has %i warnings about the item',
  async (doneStepCount, warningCount) => {
    const task = await createActiveTask(await createApprovedWorker(), { doneStepCount });

    await startStaffApp(`/staff/tasks/${task.id}`);
    await findText('In progress');

    expect(getMatchingTexts(/may have the customer’s item/)).toHaveLength(warningCount);
  },
);

test('a submitted task cannot be cancelled', async () => {
  const task = await createTaskInReview(await createApprovedWorker());

  await startStaffApp(`/staff/tasks/${task.id}`);

  expect(await findDetail('Status')).toBe('In review');
  expect(screen.queryByRole('button', { name: 'Cancel task' })).not.toBeOnTheScreen();
});

test('Duplicate posts a new task with the same description', async () => {
  const { id, type, city, pickup, drop, steps, proofType, payPaise, estMinutes } = await createTask(
    {
      type: 'buy_deliver',
      city: 'pune',
      pickup: { lat: 18.5204, lng: 73.8567, label: 'Chitale Bandhu' },
      drop: { lat: 18.5314, lng: 73.8446, label: 'Shivajinagar station' },
      customSteps: [{ text: 'Ring twice', point: 'drop' }],
      proofType: 'code',
      payPaise: 125_050,
      status: 'expired',
    },
  );
  await startStaffApp(`/staff/tasks/${id}`);

  await pressControl('Duplicate');
  await pressControl('Continue');
  await findText('Step 2 of 3');
  const duplicate = await postTask();

  expect(duplicate).toMatchObject({
    status: 'open',
    type,
    city,
    pickup,
    drop,
    steps,
    proofType,
    payPaise,
    estMinutes,
  });
});

describe('Adjust balance', () => {
  async function enterAdjustment(amount) {
    const worker = await createApprovedWorker();
    const task = await addBalance(worker, 15_000);
    await addBalance(worker, 50_000);
    await startStaffApp(`/staff/tasks/${task.id}`);
    await pressControl('Adjust balance');
    await enterText('Amount to add', amount);
    await pressControl('Waited past the estimate', 'radio');
    return worker;
  }

  test('names the worker and the task', async () => {
    await enterAdjustment('40');

    expect(await findDetail('Worker')).toBe('Ravi Kumar');
    expect(await findText('Sharma Store, Paharganj · ₹150')).toBeOnTheScreen();
  });

  test('shows what this task has already paid', async () => {
    await enterAdjustment('40');

    expect(await findDetail('Already paid for this task')).toBe('₹150');
  });

  test('credits the worker and returns to the task', async () => {
    const worker = await enterAdjustment('40');

    await pressControl('Add to wallet');
    await pressControl('OK');
    await findRole('heading', 'Timeline');

    expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 69_000 });
  });

  test('confirms the credit when the response is lost', async () => {
    await enterAdjustment('40');
    loseNextResponse('adjustBalance');

    await pressControl('Add to wallet');

    expect(await findRole('heading', '₹40 added')).toBeOnTheScreen();
  });

  test('refuses an amount over the limit', async () => {
    await enterAdjustment('10,001');

    await pressControl('Add to wallet');

    expect(await findErrorTexts()).toEqual(['Extra pay for one task can total up to ₹10,000.']);
  });
});
