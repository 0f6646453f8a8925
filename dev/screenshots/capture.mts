import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { LANGUAGES } from '@/domain/languages';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { exitOnStartupError, StartupError } from '../emulators';
import { connectAdminSdk } from '../emulators/admin-sdk';
import { DEV_EMULATORS, PREVIEW_URL } from '../environment';
import { startBackend } from '../launcher/backend';
import { startExpoServer } from '../launcher/expo-server.mts';

import { launchBrowser } from './browser';
import { FLOWS } from './flows';
import { OUTPUT_DIRECTORY, runFlow } from './run-flow';

const BUILD_TIMEOUT_MS = 10 * MINUTE_MS;

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: { attach: { type: 'boolean', default: false } },
});

/** Returns the `names` that the arguments select, or all of them when they select none. */
function selectNames<Name extends string>(names: readonly Name[]): readonly Name[] {
  const selectedNames = names.filter((name) => positionals.includes(name));
  return selectedNames.length > 0 ? selectedNames : names;
}

function validateArguments(): void {
  const knownNames = [...LANGUAGES, ...FLOWS.keys()];
  const unknownName = positionals.find((name) => !knownNames.includes(name));
  if (unknownName)
    throw new StartupError(
      `Unknown argument "${unknownName}". Expected any of: ${knownNames.join(', ')}`,
    );
}

/** Metro builds the bundle on the first request, which can take longer than an action's timeout. */
async function buildPreview(browser: Browser): Promise<void> {
  if (!flags.attach) await startExpoServer('preview');
  const page = await browser.newPage();
  await page.goto(PREVIEW_URL, { timeout: BUILD_TIMEOUT_MS });
  await page.close();
}

/** Resolves to whether every flow passed. */
async function captureFlows(): Promise<boolean> {
  validateArguments();
  const browser = await launchBrowser();
  const [emulators] = await Promise.all([
    flags.attach ? null : startBackend(),
    buildPreview(browser),
  ]);
  connectAdminSdk(DEV_EMULATORS);

  const flowNames = selectNames([...FLOWS.keys()]);
  let hasPassed = true;
  for (const language of selectNames(LANGUAGES)) {
    for (const [flowName, flow] of [...FLOWS].filter(([name]) => flowNames.includes(name))) {
      const startMs = Date.now();
      const errors = await runFlow(browser, language, flowName, flow);
      const seconds = Math.round((Date.now() - startMs) / SECOND_MS);
      console.log(
        `${errors.length === 0 ? 'PASS' : 'FAIL'} ${language} ${flowName} (${seconds} s)`,
      );
      for (const error of errors) console.error(error);
      hasPassed &&= errors.length === 0;
    }
  }

  await browser.close();
  await emulators?.stop();
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}`);
  return hasPassed;
}

// Exiting also terminates Metro.
process.exit((await captureFlows().catch(exitOnStartupError)) ? 0 : 1);
