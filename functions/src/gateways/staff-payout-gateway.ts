import { AppError } from '@/domain/errors';
import { normalizePayoutDetails } from '@/domain/payout-method';

import { getCollection } from '../firestore';
import type { PayoutGateway } from '../services';

/** Payouts that a reviewer transfers, between `lockWithdrawal` and `settleWithdrawal`. */
export const staffPayoutGateway: PayoutGateway = {
  async validate({ workerId, details }) {
    try {
      const fundAccount = { workerId, details: normalizePayoutDetails(details) };
      const { id } = await getCollection('fundAccounts').add(fundAccount);
      return { isValid: true, providerFundAccountId: id };
    } catch (error) {
      if (error instanceof AppError) return { isValid: false };
      throw error;
    }
  },

  async pay() {
    return { status: 'processing' };
  },
};
