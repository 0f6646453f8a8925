import type { Auth } from 'firebase/auth';

import type { PushService, Unsubscribe } from '@/lib/services';

import { createFakePermission } from './settings';

function ignoreListener(): Unsubscribe {
  return () => {};
}

/** Receives nothing. Its token is the user's phone number, so that a printed push names its recipient. */
export function createFakePush(auth: Auth): PushService {
  return {
    ...createFakePermission('pushPermission'),
    createChannel: async () => {},
    async getToken() {
      const phoneNumber = auth.currentUser?.phoneNumber;
      if (!phoneNumber) throw new Error('getToken was called with no signed-in user');
      return phoneNumber;
    },
    watchToken: ignoreListener,
    watchTaps: ignoreListener,
  };
}
