import { FirebaseError } from 'firebase/app';

import { AppError } from '@/domain/errors';
import { getErrorCode } from '@/lib/errors';

test('an AppError keeps its code', () => {
  expect(getErrorCode(new AppError('otp_wrong', 'the code does not match'))).toBe('otp_wrong');
});

test.each([
  ['permission-denied', 'permission_denied'],
  ['unauthenticated', 'not_signed_in'],
  ['unavailable', 'network_unavailable'],
  ['deadline-exceeded', 'network_unavailable'],
  ['auth/network-request-failed', 'network_unavailable'],
  ['functions/internal', 'network_unavailable'],
  ['functions/deadline-exceeded', 'network_unavailable'],
  ['functions/unavailable', 'server_busy'],
  ['functions/resource-exhausted', 'server_busy'],
  ['functions/not-found', 'unknown'],
  ['failed-precondition', 'unknown'],
])('the Firebase error %s maps to %s', (firebaseCode, expected) => {
  expect(getErrorCode(new FirebaseError(firebaseCode, 'message'))).toBe(expected);
});

test.each([new TypeError('not a function'), { code: 'otp_wrong' }, 'otp_wrong', null])(
  '%p maps to unknown',
  (error) => {
    expect(getErrorCode(error)).toBe('unknown');
  },
);
