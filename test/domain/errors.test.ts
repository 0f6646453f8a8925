import { AppError, ERROR_CODES, isErrorCode, isTransientError } from '@/domain/errors';

test('AppError is an Error with a code', () => {
  const error = new AppError('not_found', 'task task-1 does not exist');

  expect(error).toBeInstanceOf(Error);
  expect(error).toMatchObject({ code: 'not_found', message: 'task task-1 does not exist' });
});

test.each([
  ['otp_wrong', true],
  ['functions/internal', false],
  ['constructor', false],
  [undefined, false],
  [['otp_wrong'], false],
])('isErrorCode(%j) is %s', (value, expected) => {
  expect(isErrorCode(value)).toBe(expected);
});

test('only the errors that a later retry can fix are transient', () => {
  expect(ERROR_CODES.filter(isTransientError).sort()).toEqual([
    'network_unavailable',
    'not_signed_in',
    'server_busy',
    'unknown',
    'upload_limit',
  ]);
});
