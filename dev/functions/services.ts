import { staffPayoutGateway } from '@/functions/src/gateways/staff-payout-gateway';
import type { BackendServices } from '@/functions/src/services';

import { FAKE_SERVER_URL } from '../environment';
import { createFakeGateways } from '../fakes/backend/gateways';

export const devServices: BackendServices = {
  ...createFakeGateways(FAKE_SERVER_URL),
  payoutGateway: staffPayoutGateway,
  hashSecret: 'dev-hash-secret',
  maxOtpsPerIpPerHour: 200,
};
