import { GrpcStatus } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { reportCallableError } from '@/functions/src/https-error';

jest.mock('firebase-functions/logger');

test.each([
  ['a missing sign-in', 'unauthenticated', 'not_signed_in', new AppError('not_signed_in', '')],
  ['a domain error', 'failed-precondition', 'task_cancelled', new AppError('task_cancelled', '')],
  ['lock contention', 'aborted', 'server_busy', { code: GrpcStatus.ABORTED }],
  ['an unexpected error', 'internal', 'unknown', new TypeError('')],
])('%s has the status %s and details.code %s', (_description, status, code, error) => {
  expect(reportCallableError('acceptTask', error)).toMatchObject({
    code: status,
    details: { code },
  });
});

test('the message of an unexpected error does not reach the client', () => {
  const { message } = reportCallableError('acceptTask', new Error('connection string'));

  expect(message).toBe('acceptTask failed with an internal error');
});
