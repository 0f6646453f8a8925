import { initializeApp } from 'firebase-admin/app';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { type GlobalOptions, setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '@/domain/callables';

import { CALLABLE_HANDLERS } from './callable-handlers';
import { reportCallableError } from './https-error';
import { decodeChange } from './offers/document-change';
import { handleTaskWritten } from './offers/reconcile-task-offers';
import { handleWorkerWritten } from './offers/reconcile-worker-offers';
import { SCHEDULED_JOBS } from './scheduled-jobs';
import type { BackendServices } from './services';
import { processWithdrawal } from './wallet/process-withdrawal';

const JOB_TIMEOUT_SECONDS = 540;

// A media request holds several copies of a 1.2 MB body, so the default of 80 requests in 256 MiB
// can exhaust an instance. `maxInstances` bounds the cost of the callables that need no sign-in.
const INSTANCE_LIMITS: GlobalOptions = { memory: '512MiB', concurrency: 40, maxInstances: 20 };

/**
 * Returns every Cloud Function by its deployed name. `getServices` is called per invocation,
 * because params and `secrets` have no value while the Firebase CLI loads this module.
 */
export function createFunctions(
  getServices: () => BackendServices,
  secrets: GlobalOptions['secrets'] = [],
): Record<string, unknown> {
  initializeApp();
  setGlobalOptions({ ...INSTANCE_LIMITS, region: FUNCTIONS_REGION, secrets });

  const callables = Object.entries(CALLABLE_HANDLERS).map(([name, handleCall]) => [
    name,
    onCall(async (call) => {
      try {
        return await handleCall(call, getServices());
      } catch (error) {
        throw reportCallableError(name, error);
      }
    }),
  ]);

  const jobs = Object.entries(SCHEDULED_JOBS).map(([name, { schedule, run }]) => [
    name,
    onSchedule({ schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS }, () =>
      run(new Date(), getServices()),
    ),
  ]);

  return {
    ...Object.fromEntries([...callables, ...jobs]),
    reconcileTaskOffers: onDocumentWritten({ document: 'tasks/{id}', retry: true }, (event) =>
      handleTaskWritten(getServices(), decodeChange(event)),
    ),
    reconcileWorkerOffers: onDocumentWritten({ document: 'workers/{id}', retry: true }, (event) =>
      handleWorkerWritten(decodeChange(event)),
    ),
    // `retryWithdrawals` covers a failed invocation.
    processWithdrawal: onDocumentCreated('withdrawals/{id}', (event) =>
      processWithdrawal(event.params.id, getServices()),
    ),
  };
}
