import type { ErrorCode } from '@/domain/errors';

/** Resolves to `'ok'` or to the `details.code` of the refusal. Rejects on any other error. */
export function getOutcome(call: Promise<unknown>): Promise<ErrorCode | 'ok'> {
  return call.then(
    () => 'ok',
    (error) => error.details?.code ?? Promise.reject(error),
  );
}

/** Starts `callCount` calls at once and resolves to their sorted outcomes. */
export async function callConcurrently(
  callCount: number,
  startCall: (index: number) => Promise<unknown>,
) {
  const calls = Array.from({ length: callCount }, (_, index) => getOutcome(startCall(index)));
  return (await Promise.all(calls)).sort();
}

export function countOutcome(outcomes: string[], expected: ErrorCode | 'ok') {
  return outcomes.filter((outcome) => outcome === expected).length;
}
