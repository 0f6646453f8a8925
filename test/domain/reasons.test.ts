import { isReasonPreset } from '@/domain/reasons';

test.each([
  ['id_blurry', true],
  ['requested_by_email', true],
  ['ID blurry', false],
  ['cancellation', false],
  ['', false],
])('isReasonPreset(%j) is %s', (reason, expected) => {
  expect(isReasonPreset(reason)).toBe(expected);
});
