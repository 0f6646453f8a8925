import { createContext } from 'react';

import type { Task } from '@/domain/task';
import type { Wallet } from '@/domain/wallet';
import type { Worker } from '@/domain/worker';
import type { OutboxStore } from '@/lib/outbox/store';

import { useRequiredContext } from './use-required-context';

/** What every worker screen can use without a loading state. */
export interface WorkerSession {
  worker: Worker;
  wallet: Wallet;
  /** The most recently accepted task that the worker has not left. */
  latestTask: Task | null;
  outbox: OutboxStore;
}

export const WorkerSessionContext = createContext<WorkerSession | null>(null);

export function useWorkerSession(): WorkerSession {
  return useRequiredContext(WorkerSessionContext, 'WorkerSessionContext');
}

export function useWorker(): Worker {
  return useWorkerSession().worker;
}
