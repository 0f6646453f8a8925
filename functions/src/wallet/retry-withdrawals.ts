import { addMilliseconds, MINUTE_MS } from '@/domain/time';
import { OPEN_WITHDRAWAL_STATUSES } from '@/domain/withdrawal';

import { getCollection } from '../firestore';
import { processEachDocument } from '../process-each-document';
import type { BackendServices } from '../services';

import { processWithdrawal } from './process-withdrawal';

// Longer than the trigger's timeout, so that the first attempt has ended.
const RETRY_DELAY_MS = 2 * MINUTE_MS;

export function retryWithdrawals(now: Date, services: BackendServices): Promise<void> {
  const openWithdrawals = getCollection('withdrawals')
    .where('status', 'in', OPEN_WITHDRAWAL_STATUSES)
    .where('createdAt', '<=', addMilliseconds(now, -RETRY_DELAY_MS));
  return processEachDocument(openWithdrawals, ({ id }) => processWithdrawal(id, services));
}
