import { execFile } from 'node:child_process';

/** Runs a TypeScript file in a new process that inherits no environment variable. */
export function runScript(scriptPath, args, env) {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', scriptPath, ...args],
      { env: { METADATA_SERVER_DETECTION: 'none', ...env } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}
