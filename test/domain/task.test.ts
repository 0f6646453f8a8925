import {
  getTaskPayError,
  getTaskPoint,
  hasDropPoint,
  isTaskActive,
  isTaskCancellable,
  TASK_STATUSES,
  TASK_TYPES,
} from '@/domain/task';

import { buildTask } from './fixtures';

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
