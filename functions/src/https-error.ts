import { GrpcStatus } from 'firebase-admin/firestore';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { AppError, type ErrorCode } from '@/domain/errors';

import { hasErrorCode } from './has-error-code';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  not_signed_in: 'unauthenticated',
  permission_denied: 'permission-denied',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  server_busy: 'aborted',
  unknown: 'internal',
};

function createHttpsError(code: ErrorCode, message: string): HttpsError {
  return new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', message, { code });
}

/** Logs `error` and returns the client's version of it, whose `details.code` is an `ErrorCode`. */
export function reportCallableError(callableName: string, error: unknown): HttpsError {
  if (error instanceof AppError) {
    logger.info('callable refused', { callableName, errorCode: error.code });
    return createHttpsError(error.code, error.message);
  }
  if (hasErrorCode(error, GrpcStatus.ABORTED)) {
    logger.warn('callable aborted', { callableName });
    return createHttpsError('server_busy', `${callableName} was aborted by lock contention`);
  }
  logger.error('callable failed', error, { callableName });
  return createHttpsError('unknown', `${callableName} failed with an internal error`);
}
