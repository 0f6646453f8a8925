import pTimeout from 'p-timeout';

import { AppError } from '@/domain/errors';
import type { DevicePosition } from '@/domain/geo';
import { SECOND_MS } from '@/domain/time';

import type { LocationService } from './services';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with `location_timeout` or `location_unavailable`. */
export function requestPosition(
  location: LocationService,
  timeoutMs = POSITION_TIMEOUT_MS,
): Promise<DevicePosition> {
  const position = location.getPosition().catch((error: unknown) => {
    throw new AppError('location_unavailable', `getPosition rejected: ${String(error)}`);
  });
  return pTimeout(position, {
    milliseconds: timeoutMs,
    message: new AppError('location_timeout', `getPosition did not settle in ${timeoutMs} ms`),
  });
}

/** Resolves to null on failure: a missing position never blocks a proof. */
export function findPosition(
  location: LocationService,
  timeoutMs?: number,
): Promise<DevicePosition | null> {
  return requestPosition(location, timeoutMs).catch(() => null);
}
