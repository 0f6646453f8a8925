import type { Locator, Page } from 'playwright-core';

import { waitWithListenerRestarts } from '../emulators/listener-recovery';
import { PREVIEW_URL } from '../environment';
import type { DeviceSettings } from '../fakes/device/settings';

import { type CaptureOptions, saveScreenshots } from './save-screenshots';

/** The app on one phone, operated by role and label. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly createFilePath: (screenName: string) => string,
  ) {}

  /** Restarts the app at `route`. */
  async openRoute(route: string): Promise<void> {
    await this.page.goto(PREVIEW_URL + route);
  }

  pressButton(name: string): Promise<void> {
    return this.waitForAction(this.findControl('button', name).click());
  }

  /** Presses the first row or card that contains `text`. */
  pressRow(text: string): Promise<void> {
    const has = this.page.getByText(text, { exact: true });
    return this.waitForAction(this.page.getByRole('button').filter({ has }).first().click());
  }

  pressControl(role: 'tab' | 'radio' | 'checkbox' | 'switch', name: string): Promise<void> {
    return this.waitForAction(this.findControl(role, name).click());
  }

  fillField(label: string, text: string): Promise<void> {
    return this.waitForAction(this.findControl('textbox', label).fill(text));
  }

  waitForText(text: string): Promise<void> {
    return this.waitForAction(this.findText(text, { exact: true }).waitFor());
  }

  /** Waits until no text contains `text`. */
  waitForRemoval(text: string): Promise<void> {
    return this.waitForAction(this.findText(text, { exact: false }).waitFor({ state: 'detached' }));
  }

  waitUntilEnabled(buttonName: string): Promise<void> {
    return this.waitForAction(
      this.page.getByRole('button', { name: buttonName, exact: true, disabled: false }).waitFor(),
    );
  }

  scrollToButton(name: string): Promise<void> {
    return this.waitForAction(this.findControl('button', name).scrollIntoViewIfNeeded());
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  changeSettings(changes: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate((settings) => window.setDeviceSettings(settings), changes);
  }

  /** Saves a screenshot once the screen shows `expectedText`. */
  async captureScreen(
    screenName: string,
    expectedText: string,
    options?: CaptureOptions,
  ): Promise<void> {
    await this.waitForText(expectedText);
    await this.waitForAction(saveScreenshots(this.page, this.createFilePath(screenName), options));
  }

  // Firestore restarts its streams on the browser's `online` event. A reload rejects `evaluate`.
  private waitForAction(action: Promise<void>): Promise<void> {
    return waitWithListenerRestarts(action, () =>
      this.page
        .evaluate(() => navigator.onLine && window.dispatchEvent(new Event('online')))
        .catch(() => null),
    );
  }

  // A sheet follows its screen in the document, so the last match is the topmost.
  private findControl(role: Parameters<Page['getByRole']>[0], name: string): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  private findText(text: string, options: { exact: boolean }): Locator {
    const exposedElements = this.page.locator(':not([aria-hidden=true] *)');
    return this.page
      .getByText(text, options)
      .and(exposedElements)
      .filter({ visible: true })
      .first();
  }
}
