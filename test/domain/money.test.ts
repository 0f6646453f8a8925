import fc from 'fast-check';

import { formatAmount, formatRupees } from '@/domain/money';

import { PROPERTY_OPTIONS } from './fixtures';

test.each([
  [0, '₹0'],
  [5, '₹0.05'],
  [10_000, '₹100'],
  [10_050, '₹100.50'],
  [100_000, '₹1,000'],
  [12_500_000, '₹1,25,000'],
  [1_234_567_899, '₹1,23,45,678.99'],
  [-10_050, '−₹100.50'],
])('formatRupees(%d) is %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected);
});

test('formatAmount omits the sign and the symbol', () => {
  expect(formatAmount(-125_000)).toBe('1,250');
});

test('formatAmount groups digits as the en-IN locale does', () => {
  fc.assert(
    fc.property(fc.nat(), (rupees) => {
      expect(formatAmount(rupees * 100)).toBe(rupees.toLocaleString('en-IN'));
    }),
    PROPERTY_OPTIONS,
  );
});
