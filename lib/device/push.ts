import * as Notifications from 'expo-notifications';

import { isOneOf } from '@/domain/is-one-of';
import { PUSH_CHANNEL_ID, PUSH_EVENTS, type PushData } from '@/domain/push';
import type { PushService } from '@/lib/services';

// Without a handler, a notification that arrives while the app is in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function parsePushData({ content, trigger }: Notifications.NotificationRequest): PushData | null {
  // FCM's `data` becomes `content.data`. The custom keys of APNs are only in `trigger.payload`.
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  const { event, subjectId } = { ...apnsPayload, ...content.data };
  return isOneOf(PUSH_EVENTS, event) && typeof subjectId === 'string' ? { event, subjectId } : null;
}

export const push: PushService = {
  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report the status `denied` before the first prompt.
    return !granted && canAskAgain ? 'undetermined' : status;
  },

  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

  async createChannel(channelName) {
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  /** The token is FCM's on Android and APNs' on iOS. Expo's push service is not involved. */
  getToken: async () => (await Notifications.getDevicePushTokenAsync()).data,

  watchToken(onToken) {
    const subscription = Notifications.addPushTokenListener((token) => onToken(token.data));
    return () => subscription.remove();
  },

  watchTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // The native module keeps the last response, which the next subscriber would report again.
      Notifications.clearLastNotificationResponse();
      const data = parsePushData(response.notification.request);
      if (data) onTap(data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      // The event for the launch response can still be queued when the listener is added.
      const { identifier } = response.notification.request;
      if (identifier !== launchResponse?.notification.request.identifier) handleResponse(response);
    });
    return () => subscription.remove();
  },
};
