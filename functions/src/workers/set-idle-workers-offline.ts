import { addMilliseconds } from '@/domain/time';
import { IDLE_TIMEOUT_MS } from '@/domain/worker';

import { getCollection, updateIfUnchanged } from '../firestore';
import { notifyWorker } from '../push/notify-worker';
import type { BackendServices } from '../services';

export async function setIdleWorkersOffline(
  now: Date,
  { pushSender }: BackendServices,
): Promise<void> {
  const idleWorkers = await getCollection('workers')
    .where('online', '==', true)
    .where('lastLocation.at', '<=', addMilliseconds(now, -IDLE_TIMEOUT_MS))
    .get();

  await Promise.all(
    idleWorkers.docs.map(async (worker) => {
      if (await updateIfUnchanged(worker, { online: false, idleOfflineAt: now })) {
        await notifyWorker(pushSender, worker.data(), {
          event: 'set_offline',
          subjectId: worker.id,
        });
      }
    }),
  );
}
