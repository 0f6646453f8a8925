import { defineSecret, defineString } from 'firebase-functions/params';

import { parseConfig } from './config';
import { createFunctions } from './create-functions';
import { firestoreMediaStore } from './gateways/firestore-media-store';
import { createHttpPushSender } from './gateways/http-push-sender';
import { createHttpSmsGateway } from './gateways/http-sms-gateway';
import { staffPayoutGateway } from './gateways/staff-payout-gateway';
import type { BackendServices } from './services';

const hashSecret = defineSecret('HASH_SECRET');
const gatewayConfig = defineSecret('GATEWAY_CONFIG');
// `defineInt` would read a malformed value such as "10s" as 10.
const gatewayTimeoutMs = defineString('GATEWAY_TIMEOUT_MS', {
  default: '10000',
  description: 'The timeout of one SMS or push request, in milliseconds',
});
const maxOtpsPerIpPerHour = defineString('MAX_OTPS_PER_IP_PER_HOUR', {
  default: '200',
  description: 'The number of sign-in codes that one IP address can request in an hour',
});

function createServices(): BackendServices {
  const config = parseConfig({
    HASH_SECRET: hashSecret.value(),
    GATEWAY_CONFIG: gatewayConfig.value(),
    GATEWAY_TIMEOUT_MS: gatewayTimeoutMs.value(),
    MAX_OTPS_PER_IP_PER_HOUR: maxOtpsPerIpPerHour.value(),
  });
  return {
    smsGateway: createHttpSmsGateway(config.GATEWAY_CONFIG.sms, config.GATEWAY_TIMEOUT_MS),
    pushSender: createHttpPushSender(config.GATEWAY_CONFIG.push, config.GATEWAY_TIMEOUT_MS),
    mediaStore: firestoreMediaStore,
    payoutGateway: staffPayoutGateway,
    hashSecret: config.HASH_SECRET,
    maxOtpsPerIpPerHour: config.MAX_OTPS_PER_IP_PER_HOUR,
  };
}

let services: BackendServices | undefined;

function getServices(): BackendServices {
  services ??= createServices();
  return services;
}

// An invalid setting must fail the start, so that the previous revision keeps serving; `onInit` runs
// only on the first request. K_SERVICE is unset while the Firebase CLI lists the functions.
if (process.env.K_SERVICE) getServices();

export = createFunctions(getServices, [hashSecret, gatewayConfig]);
