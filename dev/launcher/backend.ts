import { context, stop as stopEsbuild } from 'esbuild';

import { FUNCTIONS_REGION } from '@/domain/callables';
import { MINUTE_MS } from '@/domain/time';

import { type Emulators, startEmulators } from '../emulators';
import { getBundleOptions } from '../emulators/bundle-functions';
import { BACKEND_PORTS, FAKE_SERVER_PORT, HOST, PROJECT_ID } from '../environment';
import { type FakeServerOptions, startFakeServer } from '../fakes/backend/server';

const SOURCE_DIRECTORY = 'dev/functions';
const ENTRY_POINT = `${SOURCE_DIRECTORY}/index.ts`;
const JOBS_URL = `http://${HOST}:${BACKEND_PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/runScheduledJobs`;
const JOB_INTERVAL_MS = MINUTE_MS;

export async function startBackend(
  listeners?: Omit<FakeServerOptions, 'port'>,
): Promise<Emulators> {
  await startFakeServer({ port: FAKE_SERVER_PORT, ...listeners });
  return startEmulators({
    configPath: 'firebase.dev.json',
    entryPoint: ENTRY_POINT,
    projectId: PROJECT_ID,
  });
}

/** Rebuilds the bundle when a source file changes. The emulator then reloads it. */
export async function watchFunctions(): Promise<void> {
  const options = await getBundleOptions(ENTRY_POINT, SOURCE_DIRECTORY);
  const buildContext = await context({ ...options, logLevel: 'error' });
  await buildContext.watch();
  // A watching esbuild process outlives its parent.
  process.on('exit', stopEsbuild);
}

export function scheduleJobs({ logPath }: Emulators): void {
  setInterval(async () => {
    const response = await fetch(JOBS_URL, { method: 'POST' }).catch(() => null);
    if (!response?.ok) console.error(`A scheduled job failed. See ${logPath}`);
  }, JOB_INTERVAL_MS);
}
