import {
  getClosingReason,
  getLastEventTime,
  getTaskPayError,
  getTaskPoint,
  hasDropPoint,
  isTaskActive,
  isTaskCancellable,
  mayHoldGoods,
  TASK_STATUSES,
  TASK_TYPES,
} from '@/domain/task';

import { buildTask, NOW } from './fixtures';

test.each([
  [999, 'pay_out_of_range'],
  [1_000, null],
  [1_000_000, null],
  [1_000_001, 'pay_out_of_range'],
])('getTaskPayError(%d) is %s', (payPaise, expected) => {
  expect(getTaskPayError(payPaise)).toBe(expected);
});

test('only the task types that carry goods have a drop', () => {
  expect(TASK_TYPES.filter(hasDropPoint)).toEqual(['delivery', 'pickup_drop', 'buy_deliver']);
});

test.each([
  ['pickup', '2 km north'],
  ['drop', '4 km north'],
] as const)('getTaskPoint returns the %s', (pointName, label) => {
  expect(getTaskPoint(buildTask(), pointName).label).toBe(label);
});

test('getTaskPoint returns the pickup for the drop of a task that has none', () => {
  expect(getTaskPoint(buildTask({ drop: null }), 'drop').label).toBe('2 km north');
});

test('a task is active while accepted or in progress', () => {
  expect(TASK_STATUSES.filter((status) => isTaskActive(buildTask({ status })))).toEqual([
    'accepted',
    'in_progress',
  ]);
});

test('a task is cancellable only before it is submitted', () => {
  expect(TASK_STATUSES.filter((status) => isTaskCancellable(buildTask({ status })))).toEqual([
    'open',
    'accepted',
    'in_progress',
  ]);
});

test.each([
  [0, false],
  [1, false],
  [2, true],
])('mayHoldGoods after %d steps of a delivery is %s', (doneStepCount, expected) => {
  const steps = buildTask().steps.map((step) => ({
    ...step,
    doneAt: step.index < doneStepCount ? NOW : null,
  }));

  expect(mayHoldGoods(buildTask({ steps }))).toBe(expected);
});

test.each([
  [{}, null],
  [{ rejectReason: 'photo_unclear' }, 'photo_unclear'],
  [{ cancellation: { reviewerId: 'reviewer-1', at: NOW, reason: 'Shop closed' } }, 'Shop closed'],
])('getClosingReason for a task with %j is %s', (overrides, expected) => {
  expect(getClosingReason(buildTask(overrides))).toBe(expected);
});

const LATEST = new Date('2026-03-11T12:00:00+05:30');

test.each([
  ['creation', { createdAt: LATEST }],
  ['acceptance', { acceptedAt: LATEST }],
  ['submission', { acceptedAt: NOW, submittedAt: LATEST }],
  ['closing', { acceptedAt: NOW, submittedAt: NOW, closedAt: LATEST }],
])('getLastEventTime returns the time of %s when no later event exists', (_, overrides) => {
  expect(getLastEventTime(buildTask(overrides))).toEqual(LATEST);
});
