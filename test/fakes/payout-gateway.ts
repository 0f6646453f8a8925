import { randomUUID } from 'node:crypto';

import { createRemoteMap } from '@/dev/fakes/backend/remote-map';
import type { Settlement } from '@/domain/withdrawal';
import { staffPayoutGateway } from '@/functions/src/gateways/staff-payout-gateway';
import type { PayoutGateway } from '@/functions/src/services';

export interface PayoutBehavior {
  outcome: 'paid' | 'failed' | 'processing' | 'error_before_payment' | 'timeout_after_payment';
  failureReason: string;
  isMethodValid: boolean;
}

export interface Payment {
  withdrawalId: string;
  amountPaise: number;
  providerFundAccountId: string;
}

export interface FakePayoutGateway extends PayoutGateway {
  configure(behavior: Partial<PayoutBehavior>): Promise<void>;
  /** Resolves to the transfers that took place. */
  getPayments(): Promise<Payment[]>;
  /** Resolves to the withdrawal ID of each call of `pay`. */
  getPayCalls(): Promise<string[]>;
}

const DEFAULT_BEHAVIOR: PayoutBehavior = {
  outcome: 'paid',
  failureReason: 'Account closed',
  isMethodValid: true,
};

export function createFakePayoutGateway(serverUrl: string): FakePayoutGateway {
  const settings = createRemoteMap<PayoutBehavior>(serverUrl, 'payoutSettings');
  const settlements = createRemoteMap<Settlement>(serverUrl, 'settlements');
  const payments = createRemoteMap<Payment>(serverUrl, 'payments');
  const payCalls = createRemoteMap<string>(serverUrl, 'payCalls');

  async function getBehavior() {
    return (await settings.get('behavior')) ?? DEFAULT_BEHAVIOR;
  }

  async function storeSettlement(withdrawalId: string, settlement: Settlement) {
    await settlements.set(withdrawalId, settlement);
    return settlement;
  }

  async function makePayment(payment: Payment) {
    const { withdrawalId } = payment;
    await payments.set(withdrawalId, payment);
    return storeSettlement(withdrawalId, {
      status: 'paid',
      providerPayoutId: `UTR${withdrawalId}`,
    });
  }

  return {
    async validate(method) {
      const { isMethodValid } = await getBehavior();
      return isMethodValid ? staffPayoutGateway.validate(method) : { isValid: false };
    },

    async pay({ id: withdrawalId, amountPaise, providerFundAccountId }) {
      const { outcome, failureReason } = await getBehavior();
      await payCalls.set(randomUUID(), withdrawalId);
      const earlierSettlement = await settlements.get(withdrawalId);
      if (earlierSettlement) return earlierSettlement;

      const payment = { withdrawalId, amountPaise, providerFundAccountId };
      switch (outcome) {
        case 'paid':
          return makePayment(payment);
        case 'failed':
          return storeSettlement(withdrawalId, { status: 'failed', failureReason });
        case 'processing':
          return { status: 'processing' };
        case 'error_before_payment':
          throw new Error(`withdrawal ${withdrawalId} failed before the transfer`);
        case 'timeout_after_payment':
          await makePayment(payment);
          throw new Error(`withdrawal ${withdrawalId} timed out after the transfer`);
      }
    },

    async configure(behavior) {
      await settings.set('behavior', { ...(await getBehavior()), ...behavior });
    },
    getPayments: payments.values,
    getPayCalls: payCalls.values,
  };
}
