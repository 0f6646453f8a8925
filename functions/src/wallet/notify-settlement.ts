import type { Settlement, Withdrawal } from '@/domain/withdrawal';
import type { Worker } from '@/domain/worker';

import { notifyWorker } from '../push/notify-worker';
import type { PushSender } from '../services';

/** Passing `worker` saves a read. */
export function notifySettlement(
  pushSender: PushSender,
  { id, workerId, amountPaise }: Withdrawal,
  { status }: Settlement,
  worker: Worker | null = null,
): Promise<void> {
  return notifyWorker(pushSender, worker ?? workerId, {
    event: `withdrawal_${status}`,
    subjectId: id,
    amountPaise,
  });
}
