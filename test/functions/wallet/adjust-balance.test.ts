import type { Task } from '@/domain/task';
import {
  addBalance,
  createActiveTask,
  createApprovedWorker,
  createReviewer,
  createTask,
  getRefusalCode,
  readById,
  setUpBackend,
  type TestUser,
} from '@/test/support';

import { callConcurrently, getOutcome } from '../call-outcomes';

import { readLedger } from './withdrawals';

setUpBackend();

let worker: TestUser;
let reviewer: TestUser;
let task: Task;

beforeEach(async () => {
  [worker, reviewer] = await Promise.all([createApprovedWorker(), createReviewer()]);
  task = await addBalance(worker, 15_000);
});

function sendAdjustment(fields = {}) {
  return reviewer.api.adjustBalance({
    requestId: 'request-1',
    taskId: task.id,
    workerId: worker.id,
    amountPaise: 5_000,
    reason: 'extra_waiting',
    ...fields,
  });
}

test('an adjustment credits the worker and records the task, the reviewer and the reason', async () => {
  await sendAdjustment();

  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 20_000 });
  expect(await readById('ledgerEntries', 'adjustment_request-1')).toMatchObject({
    workerId: worker.id,
    kind: 'adjustment',
    state: 'available',
    amountPaise: 5_000,
    taskId: task.id,
    reviewerId: reviewer.id,
    reason: 'extra_waiting',
  });
});

test('a repeat of the largest adjustment succeeds and credits once', async () => {
  await sendAdjustment({ amountPaise: 1_000_000 });

  await sendAdjustment({ amountPaise: 1_000_000 });

  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 1_015_000 });
});

test('a requestId that was used for another task is refused', async () => {
  const otherTask = await addBalance(worker, 15_000);
  await sendAdjustment();

  expect(await getRefusalCode(sendAdjustment({ taskId: otherTask.id }))).toBe('invalid_request');
});

test.each([
  [{ amountPaise: -5_000 }, 'amount_not_positive'],
  [{ amountPaise: 50.5 }, 'invalid_request'],
  [{ amountPaise: 1_000_001 }, 'adjustment_above_maximum'],
  [{ reason: ' ' }, 'field_required'],
  [{ taskId: 'unknown' }, 'not_found'],
])('%j is refused with %s and changes nothing', async (fields, expected) => {
  expect(await getRefusalCode(sendAdjustment(fields))).toBe(expected);
  expect(await readLedger(worker)).toEqual([['task_earning', 15_000]]);
});

test('concurrent adjustments cannot exceed ₹10,000 for one task', async () => {
  const outcomes = await callConcurrently(2, (index) =>
    sendAdjustment({ requestId: `request-${index}`, amountPaise: 600_000 }),
  );

  expect(outcomes).toEqual(['adjustment_above_maximum', 'ok']);
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 615_000 });
});

test.each([
  ['after', 'ok', () => createActiveTask(worker)],
  ['before', 'task_not_assigned', () => createTask()],
])(
  'an adjustment for a task skipped %s acceptance has the outcome %s',
  async (_, expected, createSkippedTask) => {
    const { id: taskId } = await createSkippedTask();
    await worker.api.skipTask({ taskId, reason: 'unsafe', at: new Date().toISOString() });

    expect(await getOutcome(sendAdjustment({ taskId }))).toBe(expected);
  },
);
