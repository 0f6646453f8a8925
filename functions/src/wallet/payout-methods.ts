import { z } from 'zod';

import { AppError } from '@/domain/errors';
import {
  normalizePayoutDetails,
  type PayoutDetails,
  type PayoutMethod,
} from '@/domain/payout-method';

import { getCollection } from '../firestore';
import type { PayoutGateway } from '../services';

export const payoutDetailsSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('upi'), upiId: z.string() }),
    z.object({
      kind: z.literal('bank'),
      accountNumber: z.string(),
      ifsc: z.string(),
      holderName: z.string(),
    }),
  ])
  .transform(normalizePayoutDetails);

function maskDetails(
  details: PayoutDetails,
): Pick<PayoutMethod, 'kind' | 'accountLast4' | 'ifsc' | 'holderName' | 'upiId'> {
  if (details.kind === 'upi') {
    return { kind: 'upi', upiId: details.upiId, accountLast4: null, ifsc: null, holderName: null };
  }
  const { accountNumber, ifsc, holderName } = details;
  return { kind: 'bank', upiId: null, accountLast4: accountNumber.slice(-4), ifsc, holderName };
}

/** Resolves to a method that is not yet stored, or rejects with `payout_method_invalid`. */
export async function validatePayoutMethod(
  payoutGateway: PayoutGateway,
  workerId: string,
  details: PayoutDetails,
): Promise<Omit<PayoutMethod, 'redirection' | 'createdAt'>> {
  const validation = await payoutGateway.validate({ workerId, details });
  if (!validation.isValid) {
    throw new AppError(
      'payout_method_invalid',
      `payoutGateway.validate refused a method of kind "${details.kind}"`,
    );
  }
  return {
    ...maskDetails(details),
    id: getCollection('payoutMethods').doc().id,
    workerId,
    providerFundAccountId: validation.providerFundAccountId,
    validated: true,
  };
}
