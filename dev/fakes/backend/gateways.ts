import { randomUUID } from 'node:crypto';

import type { BackendServices, PushMessage, SmsMessage } from '@/functions/src/services';

import { createRemoteMap, type RemoteMap } from './remote-map';

export const SMS_MAP_NAME = 'smsMessages';
export const PUSH_MAP_NAME = 'pushMessages';

export type GatewayOperation =
  'sms.send' | 'push.send' | 'media.put' | 'media.getUrl' | 'media.delete';

export interface FakeGatewayState {
  smsMessages: RemoteMap<SmsMessage>;
  pushMessages: RemoteMap<PushMessage>;
  /** Base64 content by media key. */
  files: RemoteMap<string>;
  /** Whether each `GatewayOperation` rejects. */
  failures: RemoteMap<boolean>;
}

export function getFakeGatewayState(serverUrl: string): FakeGatewayState {
  return {
    smsMessages: createRemoteMap(serverUrl, SMS_MAP_NAME),
    pushMessages: createRemoteMap(serverUrl, PUSH_MAP_NAME),
    files: createRemoteMap(serverUrl, 'files'),
    failures: createRemoteMap(serverUrl, 'failures'),
  };
}

/** Returns gateways that keep their messages and files in the fake server at `serverUrl`. */
export function createFakeGateways(
  serverUrl: string,
): Pick<BackendServices, 'smsGateway' | 'pushSender' | 'mediaStore'> {
  const { smsMessages, pushMessages, files, failures } = getFakeGatewayState(serverUrl);

  async function throwIfFailing(operation: GatewayOperation): Promise<void> {
    if (await failures.get(operation)) throw new Error(`${operation} is configured to fail`);
  }

  return {
    smsGateway: {
      async send(message) {
        await throwIfFailing('sms.send');
        await smsMessages.set(randomUUID(), message);
      },
    },
    pushSender: {
      async send(message) {
        await throwIfFailing('push.send');
        await pushMessages.set(randomUUID(), message);
      },
    },
    mediaStore: {
      async put(key, bytes) {
        await throwIfFailing('media.put');
        await files.set(key, bytes.toString('base64'));
      },
      async getUrl(key) {
        await throwIfFailing('media.getUrl');
        const base64 = await files.get(key);
        return base64 === null ? null : `data:image/jpeg;base64,${base64}`;
      },
      async delete(key) {
        await throwIfFailing('media.delete');
        await files.delete(key);
      },
    },
  };
}
