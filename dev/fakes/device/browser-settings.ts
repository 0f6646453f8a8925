import { type DeviceSettings, deviceSettings } from './settings';

declare global {
  interface Window {
    setDeviceSettings(changes: Partial<DeviceSettings>): void;
  }
}

const STORAGE_KEY = 'deviceSettings';

/** Applies `changes`, then reports the app as active, as a return from the system settings does. */
export function setDeviceSettings(changes: Partial<DeviceSettings>): void {
  deviceSettings.setState(changes);
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}

/** Persists the settings per tab, and exposes `setDeviceSettings` to the console and to scripts. */
export function initializeBrowserSettings(): void {
  deviceSettings.setState(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'));
  deviceSettings.subscribe((settings) =>
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings)),
  );
  window.setDeviceSettings = setDeviceSettings;
}
