import type { Settlement, Withdrawal } from '@/domain/withdrawal';

import { notifyWorker } from '../push/notify-worker';
import type { PushSender } from '../services';

export function notifySettlement(
  pushSender: PushSender,
  { id, workerId, amountPaise }: Withdrawal,
  { status }: Settlement,
): Promise<void> {
  return notifyWorker(pushSender, workerId, {
    event: `withdrawal_${status}`,
    subjectId: id,
    amountPaise,
  });
}
