import { FirebaseError } from 'firebase/app';

import { AppError, type ErrorCode } from '@/domain/errors';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'permission_denied',
  unauthenticated: 'not_signed_in',
  unavailable: 'network_unavailable',
  'deadline-exceeded': 'network_unavailable',
  'auth/network-request-failed': 'network_unavailable',
  // The Functions SDK reports a failed `fetch` as "internal".
  'functions/internal': 'network_unavailable',
  'functions/deadline-exceeded': 'network_unavailable',
  'functions/unavailable': 'server_busy',
  'functions/resource-exhausted': 'server_busy',
};

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  if (error instanceof FirebaseError) return ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? 'unknown';
  return 'unknown';
}
