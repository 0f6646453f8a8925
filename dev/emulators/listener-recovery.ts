import { clearInterval, setInterval } from 'node:timers';

import { SECOND_MS } from '@/domain/time';

const RESTART_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Calls `restartListeners` periodically until `screenUpdate` settles. The Firestore emulator omits
 * a write that commits while it registers a listener, and sends it only to a restarted listener.
 */
export function waitWithListenerRestarts<T>(
  screenUpdate: Promise<T>,
  restartListeners: () => unknown,
): Promise<T> {
  const timer = setInterval(restartListeners, RESTART_INTERVAL_MS);
  return screenUpdate.finally(() => clearInterval(timer));
}
