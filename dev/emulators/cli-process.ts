import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { constants } from 'node:os';
import path from 'node:path';

import { hasErrorCode } from '@/functions/src/has-error-code';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
// The CLI waits up to 60 s for running functions before it stops their processes.
const STOP_TIMEOUT_MS = 75_000;

export interface CliProcess {
  exited: Promise<unknown>;
  isRunning(): boolean;
  /** Registers a process that the CLI detached, which survives a crash of the CLI. */
  adoptProcess(pid: number): void;
  stop(): Promise<void>;
}

function killIfRunning(pid: number): void {
  try {
    process.kill(pid, 'SIGKILL');
  } catch (error) {
    if (!hasErrorCode(error, 'ESRCH')) throw error;
  }
}

/**
 * Runs the Firebase CLI with its output in `logPath`. On a stop signal, this process stops the CLI
 * and then exits. The CLI stays in this process group, so Ctrl-C also reaches it under Jest, which
 * delivers no signal to a test.
 */
export function spawnCli(args: string[], env: Record<string, string>, logPath: string): CliProcess {
  // The CLI writes its debug logs to its working directory.
  const cwd = path.dirname(logPath);
  mkdirSync(cwd, { recursive: true });
  const logFile = openSync(logPath, 'w');
  const cli = spawn('firebase', args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);

  const adoptedPids: number[] = [];
  const exited = once(cli, 'exit').then(() => {
    adoptedPids.forEach(killIfRunning);
    process.off('exit', requestShutdown);
    STOP_SIGNALS.forEach((signal) => process.off(signal, stopAndExit));
  });

  function requestShutdown(): void {
    // A second SIGTERM makes the CLI exit without stopping its child processes.
    if (!cli.killed) cli.kill('SIGTERM');
  }

  async function stopCli(): Promise<void> {
    requestShutdown();
    const killTimer = setTimeout(() => cli.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
  }

  async function stopAndExit(signal: NodeJS.Signals): Promise<void> {
    await stopCli();
    process.exit(128 + constants.signals[signal]);
  }

  process.on('exit', requestShutdown);
  STOP_SIGNALS.forEach((signal) => process.on(signal, stopAndExit));

  return {
    exited,
    isRunning: () => cli.exitCode === null && cli.signalCode === null,
    adoptProcess: (pid) => adoptedPids.push(pid),
    stop: stopCli,
  };
}
