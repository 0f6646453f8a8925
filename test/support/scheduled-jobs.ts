import { FUNCTIONS_REGION } from '@/domain/callables';
import type { ScheduledJobName } from '@/functions/src/scheduled-jobs';

import { EMULATOR_HOST, PORTS, PROJECT_ID } from './environment';

const JOB_URL = `http://${EMULATOR_HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/runScheduledJob`;

/** Runs the job in the Functions emulator. Rejects with the job's error message. */
export async function runScheduledJob(name: ScheduledJobName, now = new Date()) {
  const response = await fetch(JOB_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ name, now }),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`job ${name} failed: ${body}`);
}
