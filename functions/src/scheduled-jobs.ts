import { processDeletionRequests } from './deletion/process-deletion-requests';
import type { BackendServices } from './services';
import { expireTasks } from './tasks/expire-tasks';
import { retryWithdrawals } from './wallet/retry-withdrawals';
import { setIdleWorkersOffline } from './workers/set-idle-workers-offline';

export type ScheduledJobName =
  'expireTasks' | 'setIdleWorkersOffline' | 'retryWithdrawals' | 'processDeletionRequests';

export interface ScheduledJob {
  /** In Cloud Scheduler's syntax. */
  schedule: string;
  run(now: Date, services: BackendServices): Promise<void>;
}

export const SCHEDULED_JOBS: Record<ScheduledJobName, ScheduledJob> = {
  expireTasks: { schedule: 'every 1 minutes', run: expireTasks },
  setIdleWorkersOffline: { schedule: 'every 10 minutes', run: setIdleWorkersOffline },
  retryWithdrawals: { schedule: 'every 15 minutes', run: retryWithdrawals },
  processDeletionRequests: { schedule: 'every 60 minutes', run: processDeletionRequests },
};
