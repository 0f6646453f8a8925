import {
  createFakeGateways,
  type GatewayOperation,
  getFakeGatewayState,
} from '@/dev/fakes/backend/gateways';
import type { PushEvent } from '@/domain/push';
import type { BackendServices } from '@/functions/src/services';
import { createFakePayoutGateway } from '@/test/fakes/payout-gateway';

import { FAKE_SERVER_URL } from './environment';

const gatewayState = getFakeGatewayState(FAKE_SERVER_URL);

export const payoutGateway = createFakePayoutGateway(FAKE_SERVER_URL);

/** The emulated functions and the tests share these services' state through the fake server. */
export const backendServices: BackendServices = {
  ...createFakeGateways(FAKE_SERVER_URL),
  payoutGateway,
  hashSecret: 'test-hash-secret',
  maxOtpsPerIpPerHour: 20,
};

export function getSmsMessages() {
  return gatewayState.smsMessages.values();
}

/** Resolves to the delivered messages for `event`, or for every event, oldest first. */
export async function getPushMessages(event?: PushEvent) {
  const messages = await gatewayState.pushMessages.values();
  return messages.filter(({ data }) => event === undefined || data.event === event);
}

export function getMediaKeys() {
  return gatewayState.files.keys();
}

export function setGatewayFailure(operation: GatewayOperation, isFailing = true) {
  return gatewayState.failures.set(operation, isFailing);
}
