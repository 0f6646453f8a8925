import { type Browser, chromium, type ConsoleMessage, type Page } from 'playwright-core';
import which from 'which';

import { SECOND_MS } from '@/domain/time';

import { StartupError } from '../emulators';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 45 * SECOND_MS;

/** Playwright's default arguments disable background networking, updates and sync. */
export function launchBrowser(): Promise<Browser> {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new StartupError(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/** The flows cause failed requests, lost connections and one crash, each of which is logged. */
function isAppError(message: ConsoleMessage): boolean {
  return (
    message.type() === 'error' &&
    !/^Failed to load resource|Could not reach Cloud Firestore backend|simulatesCrash is true/.test(
      message.text(),
    )
  );
}

/** Opens a page with a phone's viewport and empty storage. */
export async function openPage(
  browser: Browser,
  onError: (description: string) => void,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: 360, height: 640 },
    deviceScaleFactor: 2,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => onError(`page error: ${error.stack || error.message}`));
  page.on('console', (message) => {
    if (isAppError(message)) onError(`console error: ${message.text()}`);
  });
  // Disconnects Fast Refresh, so that an edit during the run cannot change the page.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  return page;
}
