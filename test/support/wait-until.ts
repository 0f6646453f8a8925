import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 15;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil<T>(
  getValue: () => Promise<T> | T,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<NonNullable<T>> {
  const deadlineMs = Date.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  } while (Date.now() < deadlineMs);
  throw new Error(`getValue returned no truthy value in ${timeoutMs} ms: ${getValue}`);
}
