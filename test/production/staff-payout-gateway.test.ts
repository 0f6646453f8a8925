import { staffPayoutGateway } from '@/functions/src/gateways/staff-payout-gateway';
import { readById, readCollection, setUpBackend } from '@/test/support';

setUpBackend();

const BANK_DETAILS = {
  kind: 'bank',
  accountNumber: '001234567890',
  ifsc: 'SBIN0001234',
  holderName: 'Ravi Kumar',
};

test.each([BANK_DETAILS, { kind: 'upi', upiId: 'ravi@okbank' }])(
  'validate stores valid $kind details under the returned ID',
  async (details) => {
    const { providerFundAccountId } = await staffPayoutGateway.validate({
      workerId: 'worker-1',
      details,
    });

    expect(await readById('fundAccounts', providerFundAccountId)).toEqual({
      workerId: 'worker-1',
      details,
    });
  },
);

test.each([
  { ...BANK_DETAILS, ifsc: 'SBIN' },
  { kind: 'upi', upiId: 'ravi' },
])('validate refuses malformed $kind details and stores nothing', async (details) => {
  const result = await staffPayoutGateway.validate({ workerId: 'worker-1', details });

  expect(result).toEqual({ isValid: false });
  expect(await readCollection('fundAccounts')).toEqual([]);
});

test('pay leaves the withdrawal processing, for a reviewer to settle', async () => {
  expect(await staffPayoutGateway.pay({ id: 'withdrawal-1' })).toEqual({ status: 'processing' });
});
