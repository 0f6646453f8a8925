import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { bundleFunctions } from './bundle-functions';
import { type CliProcess, spawnCli } from './cli-process';
import {
  type EmulatorPorts,
  type FirebaseConfig,
  getEmulatorPorts,
  readJsonFile,
} from './firebase-config';
import { assertCommandsInstalled, assertPortFree, LOOPBACK_HOST } from './prerequisites';
import { StartupError } from './startup-error';

const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

const CLI_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // In seconds. The default of 10 is too short on a loaded machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // Each concurrent invocation needs its own process of about 90 MB.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
};

export interface EmulatorOptions {
  /** A Firebase config whose `functions.source` contains a package.json with `main`. */
  configPath: string;
  /** The TypeScript module that exports the functions. */
  entryPoint: string;
  /** The prefix keeps the CLI and the SDKs from contacting a real project. */
  projectId: `demo-${string}`;
  /** Additional environment variables for the CLI and the functions. */
  env?: Record<string, string>;
}

export interface Emulators extends Pick<CliProcess, 'exited' | 'stop'> {
  ports: EmulatorPorts;
  logPath: string;
}

async function fetchJson<T>(port: number, pathname: string): Promise<T> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}${pathname}`);
  return response.json();
}

async function waitUntilReady(cli: CliProcess, logPath: string): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await readFile(logPath, 'utf8')).includes('All emulators ready')) {
    if (!cli.isRunning() || Date.now() > deadlineMs) {
      throw new StartupError(`The emulators did not start. See ${logPath}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

async function getFirestorePid({ hub }: EmulatorPorts): Promise<number> {
  const { firestore } = await fetchJson<{ firestore: { pid: number } }>(hub, '/emulators');
  return firestore.pid;
}

/** The CLI reports readiness even when the functions' module threw while loading. */
async function assertFunctionsLoaded({ functions }: EmulatorPorts, logPath: string): Promise<void> {
  const { backends } = await fetchJson<{ backends: { functionTriggers: unknown[] }[] }>(
    functions,
    '/backends',
  );
  if (!backends.some((backend) => backend.functionTriggers.length > 0)) {
    throw new StartupError(`The Functions emulator loaded no function. See ${logPath}`);
  }
}

/**
 * Starts the Auth, Firestore and Functions emulators, and resolves once the functions have loaded.
 * Paths are relative to the working directory, which is the repository root.
 */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const configPath = path.resolve(options.configPath);
  const config = await readJsonFile<FirebaseConfig>(configPath);
  const ports = getEmulatorPorts(config);
  await assertCommandsInstalled();
  for (const [name, port] of Object.entries(ports)) await assertPortFree(port, `${name} emulator`);

  const sourceDirectory = path.join(path.dirname(configPath), config.functions.source);
  await bundleFunctions(options.entryPoint, sourceDirectory);

  const logPath = path.join('.output', 'emulators', options.projectId, 'emulators.log');
  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--config=${configPath}`,
    `--project=${options.projectId}`,
  ];
  const cli = spawnCli(args, { ...CLI_ENV, ...options.env }, logPath);
  try {
    await waitUntilReady(cli, logPath);
    cli.adoptProcess(await getFirestorePid(ports));
    await assertFunctionsLoaded(ports, logPath);
  } catch (error) {
    await cli.stop();
    throw error;
  }
  return { ports, logPath, exited: cli.exited, stop: cli.stop };
}
