import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { execa } from 'execa';

import { assertPortFree, StartupError } from '../emulators';
import { EXPO_PORTS, HOST } from '../environment';

const EXPO_LOG_DIRECTORY = path.join('.output', 'expo');
const POLL_INTERVAL_MS = 200;

const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // A lazily loaded module outside the Expo project's directory has no URL.
  EXPO_NO_METRO_LAZY: '1',
  // Disables the Bonjour announcement and the download of the DevTools app.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Expo listens on "localhost" but gives phones 127.0.0.1, so the name must not resolve to ::1.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
};

export interface ExpoOptions {
  /** With this address, the server listens on every interface. */
  lanAddress?: string;
  env?: Record<string, string>;
}

export interface ExpoServer {
  logPath: string;
  exited: Promise<unknown>;
}

function isResponding(port: number): Promise<boolean> {
  return fetch(`http://${HOST}:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Metro for an Expo project under dev/. execa terminates it when this process exits. */
export async function startExpoServer(
  projectName: keyof typeof EXPO_PORTS,
  { lanAddress, env }: ExpoOptions = {},
): Promise<ExpoServer> {
  const port = EXPO_PORTS[projectName];
  await assertPortFree(port, `Metro for dev/${projectName}`);
  await mkdir(EXPO_LOG_DIRECTORY, { recursive: true });

  const logPath = path.join(EXPO_LOG_DIRECTORY, `${projectName}.log`);
  const logFile = { file: logPath };
  const subprocess = execa(
    'expo',
    ['start', `dev/${projectName}`, '--go', `--port=${port}`, lanAddress ? '--lan' : '--localhost'],
    {
      env: { ...EXPO_ENV, ...env, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      stdio: ['ignore', logFile, logFile],
      buffer: false,
      preferLocal: true,
      reject: false,
    },
  );

  while (!(await isResponding(port))) {
    const exitResult = await Promise.race([subprocess, sleep(POLL_INTERVAL_MS)]);
    if (exitResult) throw new StartupError(`Metro did not start. See ${logPath}`);
  }
  return { logPath, exited: subprocess };
}
