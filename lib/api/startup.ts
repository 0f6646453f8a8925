import { hashKey, type QueryKey } from '@tanstack/react-query';

import type { Task } from '@/domain/task';
import type { Wallet } from '@/domain/wallet';
import type { Worker } from '@/domain/worker';

import { createDocumentListener, createFirstItemListener, type Listener } from './listeners';
import { queryWorkerTasks } from './tasks';

type StartupListeners = {
  worker: Listener<Worker | null>;
  wallet: Listener<Wallet | null>;
  latestTask: Listener<Task | null>;
};

/** The data that the app shows at startup with no network. */
export function createStartupListeners(workerId: string): StartupListeners {
  return {
    worker: createDocumentListener('workers', workerId),
    wallet: createDocumentListener('wallets', workerId),
    latestTask: createFirstItemListener(queryWorkerTasks(workerId)),
  };
}

export function isStartupQueryKey(workerId: string, queryKey: QueryKey): boolean {
  return Object.values(createStartupListeners(workerId)).some(
    ({ key }) => hashKey(key) === hashKey(queryKey),
  );
}
