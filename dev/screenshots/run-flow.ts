import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { inspect } from 'node:util';

import type { TFunction } from 'i18next';
import type { Browser } from 'playwright-core';

import { type Language, LANGUAGES } from '@/domain/languages';
import { createI18n } from '@/lib/i18n';

import { clearBackend } from '../emulators/admin-sdk';
import { DEV_EMULATORS, FAKE_SERVER_URL } from '../environment';
import type { Actor } from '../seed/actor';
import { type QueueSeed, seedBaseData } from '../seed/seed-database';

import { openPage } from './browser';
import { Device } from './device';

export const OUTPUT_DIRECTORY = path.join('.output', 'screenshots');

export interface FlowContext {
  t: TFunction;
  language: Language;
  /** Acts on the backend directly, as a reviewer on another phone. */
  reviewer: Actor;
  /** Resolves to a new phone that shows the sign-in screen in `language`. */
  openDevice(): Promise<Device>;
}

export interface QueueFlowContext extends FlowContext {
  seed: QueueSeed;
}

export type Flow = (context: FlowContext) => Promise<void>;

async function deleteScreenshots(directory: string, flowName: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  const fileNames = (await readdir(directory)).filter((name) => name.startsWith(`${flowName}-`));
  await Promise.all(fileNames.map((name) => rm(path.join(directory, name))));
}

/** Runs `flow` on a newly seeded backend. Resolves to a description of each error. */
export async function runFlow(
  browser: Browser,
  language: Language,
  flowName: string,
  flow: Flow,
): Promise<string[]> {
  const directory = path.join(OUTPUT_DIRECTORY, language);
  const { t } = createI18n(language);
  const devices: Device[] = [];
  const errors = new Set<string>();
  let screenCount = 0;

  function createFilePath(screenName: string): string {
    screenCount += 1;
    return path.join(
      directory,
      `${flowName}-${String(screenCount).padStart(2, '0')}-${screenName}`,
    );
  }

  async function openDevice(): Promise<Device> {
    const page = await openPage(browser, (description) => errors.add(description));
    const device = new Device(page, createFilePath);
    devices.push(device);
    await device.openRoute('/');
    await page.getByRole('radio').nth(LANGUAGES.indexOf(language)).click();
    return device;
  }

  await deleteScreenshots(directory, flowName);
  await clearBackend(DEV_EMULATORS, FAKE_SERVER_URL);
  try {
    await flow({ t, language, reviewer: await seedBaseData(), openDevice });
  } catch (error) {
    // tsx reports some stack frames with the whole module as a `data:` URL.
    errors.add(inspect(error).replace(/data:text\S+/g, ''));
    for (const { page } of devices)
      await page.screenshot({ path: `${createFilePath('FAILED')}.png` });
  }
  await Promise.all(devices.map(({ page }) => page.close()));
  return [...errors];
}
