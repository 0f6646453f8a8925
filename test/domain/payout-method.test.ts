import { normalizePayoutDetails, type PayoutDetails } from '@/domain/payout-method';

const BANK_DETAILS = {
  kind: 'bank',
  accountNumber: '0012 3456 7890',
  ifsc: 'sbino001234',
  holderName: ' Ravi  Kumar',
} as const;

test('normalizePayoutDetails normalizes each bank field', () => {
  expect(normalizePayoutDetails(BANK_DETAILS)).toEqual({
    kind: 'bank',
    accountNumber: '001234567890',
    ifsc: 'SBIN0001234',
    holderName: 'Ravi Kumar',
  });
});

test('normalizePayoutDetails keeps only the UPI ID of a UPI method', () => {
  expect(normalizePayoutDetails({ ...BANK_DETAILS, kind: 'upi', upiId: 'Ravi@YBL' })).toEqual({
    kind: 'upi',
    upiId: 'ravi@ybl',
  });
});

test.each<[string, PayoutDetails]>([
  ['account_number_format', { ...BANK_DETAILS, accountNumber: '1234' }],
  ['ifsc_format', { ...BANK_DETAILS, ifsc: 'SBIN' }],
  ['field_required', { ...BANK_DETAILS, holderName: '' }],
  ['upi_is_email', { kind: 'upi', upiId: 'ravi@gmail.com' }],
])('normalizePayoutDetails throws %s', (code, details) => {
  expect(() => normalizePayoutDetails(details)).toThrow(expect.objectContaining({ code }));
});
