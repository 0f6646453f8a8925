import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAppBundles } from './release/app-bundles.mts';
import { checkFunctionsPackage } from './release/functions-package.mts';
import { checkNativeProjects } from './release/native-projects.mts';

// Each check works in an empty temporary directory and resolves to the violations that it found.
for (const runCheck of [checkNativeProjects, checkFunctionsPackage, checkAppBundles]) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'paaskaam-release-'));
  try {
    for (const violation of await runCheck(temporaryDirectory)) {
      console.error(`FAILED: ${violation}`);
      process.exitCode = 1;
    }
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

if (!process.exitCode) console.log('The release checks passed.');
