import {
  type Evidence,
  getPhotoFlag,
  getProofCodeHashInput,
  getProofDistanceKm,
  isUnfinishedReport,
} from '@/domain/proof';

import { buildTask, getPointNorth } from './fixtures';

const task = buildTask({ pickup: getPointNorth(2), drop: getPointNorth(4) });

test.each([
  ['at the drop', 4, null],
  ['299 m from the drop', 4.299, null],
  ['301 m from the drop', 4.301, 'too_far'],
  ['at the pickup of a task with a drop', 2, 'too_far'],
])('getPhotoFlag checks a photo taken %s', (_, northKm, expected) => {
  expect(getPhotoFlag(task, { ...getPointNorth(northKm), isMocked: false })).toBe(expected);
});

test('getPhotoFlag flags a photo with no location', () => {
  expect(getPhotoFlag(task, null)).toBe('no_location');
});

test('getPhotoFlag flags a mocked location at the drop', () => {
  expect(getPhotoFlag(task, { ...getPointNorth(4), isMocked: true })).toBe('mocked_location');
});

test('getProofDistanceKm measures from the pickup of a task with no drop', () => {
  expect(getProofDistanceKm({ ...task, drop: null }, getPointNorth(2.5))).toBeCloseTo(0.5);
});

test('getProofCodeHashInput joins the task ID and the code with a colon', () => {
  expect(getProofCodeHashInput('task-1', '012345')).toBe('task-1:012345');
});

test.each<[Evidence, boolean]>([
  [{ kind: 'photo', photoKey: 'key', unfinishedReason: 'shop_closed' }, true],
  [{ kind: 'photo', photoKey: 'key', unfinishedReason: null }, false],
  [{ kind: 'code', codeHash: 'hash' }, false],
])('isUnfinishedReport(%j) is %s', (evidence, expected) => {
  expect(isUnfinishedReport(evidence)).toBe(expected);
});
