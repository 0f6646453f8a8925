import { openSettings, openURL, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { links } from '@/lib/device/links';

jest.mock('expo-linking', () => ({
  openSettings: jest.fn(),
  openURL: jest.fn(),
  sendIntent: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('openUrl passes the URL on unchanged', async () => {
  await links.openUrl('geo:28.6,77.2?q=28.6,77.2(A%26B)');

  expect(openURL).toHaveBeenCalledWith('geo:28.6,77.2?q=28.6,77.2(A%26B)');
});

test('openUrl rejects when no app handles the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('no activity found'));

  await expect(links.openUrl('mailto:support@example.com')).rejects.toThrow('no activity found');
});

test("openAppSettings opens the app's settings", async () => {
  await links.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('openLocationSettings opens the location screen on Android', async () => {
  await links.openLocationSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test("openLocationSettings opens the app's settings on iOS", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await links.openLocationSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
