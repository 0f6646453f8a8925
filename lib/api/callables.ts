import { type Functions, type FunctionsError, httpsCallable } from 'firebase/functions';

import type { CallableName, RequestOf, ResponseOf } from '@/domain/callables';
import { AppError, isErrorCode } from '@/domain/errors';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

const TIMEOUT_MS = 30 * SECOND_MS;
// The largest photo is 1.2 MB in base64: four minutes at 40 kbit/s.
const UPLOAD_TIMEOUT_MS = 4 * MINUTE_MS;

/** Rejects with an `AppError` when the function refuses, and with the SDK's error otherwise. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: RequestOf<Name>,
): Promise<ResponseOf<Name>> {
  const timeout = name === 'uploadMedia' ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS;
  const sendRequest = httpsCallable<RequestOf<Name>, ResponseOf<Name>>(functions, name, {
    timeout,
  });
  try {
    return (await sendRequest(request)).data;
  } catch (error) {
    const { details, message } = error as FunctionsError & { details?: { code?: unknown } };
    throw isErrorCode(details?.code) ? new AppError(details.code, message) : error;
  }
}
