import type { Transaction } from 'firebase-admin/firestore';

import { addMilliseconds } from '@/domain/time';

import { findDocument, getRef } from './firestore';

export interface RateLimit {
  /** The ID of the document in `rateLimits`. It contains no personal data. */
  id: string;
  maxCount: number;
  windowMs: number;
}

export interface RateLimitState {
  isExhausted: boolean;
  /** Writes to the transaction, so it must follow the transaction's last read. */
  recordEvent(): void;
}

/** Reads the events of `limit` in the sliding window that ends at `now`. */
export async function readRateLimit(
  transaction: Transaction,
  limit: RateLimit,
  now: Date,
): Promise<RateLimitState> {
  const windowRef = getRef('rateLimits', limit.id);
  const storedWindow = await findDocument(windowRef, transaction);
  const windowStart = addMilliseconds(now, -limit.windowMs);
  const eventTimes = storedWindow?.eventTimes.filter((time) => time > windowStart) ?? [];

  return {
    isExhausted: eventTimes.length >= limit.maxCount,
    recordEvent() {
      const expiresAt = addMilliseconds(now, limit.windowMs);
      transaction.set(windowRef, { eventTimes: [...eventTimes, now], expiresAt });
    },
  };
}
