import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkService } from '@/lib/services';

export const links: LinkService = {
  // `openURL` rejects when no app handles the URL, and unlike `canOpenURL` needs no manifest entry.
  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: () => Linking.openSettings(),

  // iOS has no public URL for its Location Services screen.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
