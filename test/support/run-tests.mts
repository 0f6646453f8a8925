import path from 'node:path';

import { execa } from 'execa';

import { exitOnStartupError, startEmulators } from '@/dev/emulators';
import { startFakeServer } from '@/dev/fakes/backend/server';

import { EMULATOR_OPTIONS, FIRESTORE_HOST, PORTS, PROJECT_ID } from './environment';
import { checkIndexCoverage } from './index-coverage';
import projectDirectories from './project-directories.json';

const jestArguments = process.argv.slice(2);
const execute = execa({ preferLocal: true, reject: false });

async function hasEmulatorTests() {
  const { stdout } = await execute('jest', ['--listTests=true', ...jestArguments]);
  return [...projectDirectories.backend, ...projectDirectories.app].some((directory) =>
    stdout.includes(path.resolve('test', directory) + path.sep),
  );
}

/** Resolves to whether the tests passed. */
async function runJest() {
  const { failed } = await execute('jest', jestArguments, { stdio: 'inherit' });
  return !failed;
}

async function runJestWithEmulators() {
  const fakeServer = await startFakeServer({ port: PORTS.fakeServer }).catch(exitOnStartupError);
  const emulators = await startEmulators(EMULATOR_OPTIONS).catch(exitOnStartupError);
  try {
    const hasPassed = await runJest();
    if (hasPassed) {
      await checkIndexCoverage({ firestoreHost: FIRESTORE_HOST, projectId: PROJECT_ID });
    }
    return hasPassed;
  } finally {
    await emulators.stop();
    await fakeServer.stop();
  }
}

const hasPassed = (await hasEmulatorTests()) ? await runJestWithEmulators() : await runJest();
process.exitCode = hasPassed ? 0 : 1;
