import {
  getMaxWithdrawalPaise,
  getWithdrawalError,
  isWithdrawalOpen,
  type Withdrawal,
} from '@/domain/withdrawal';

import { buildWallet } from './fixtures';

test.each([
  [9_000, 9_000, 'amount_below_minimum'],
  [50_000, -10_000, 'amount_below_minimum'],
  [50_000, 9_999, 'amount_below_minimum'],
  [50_000, 10_000, null],
  [50_000, 50_000, null],
  [50_000, 50_001, 'amount_exceeds_balance'],
  [20_000_000, 10_000_000, null],
  [20_000_000, 10_000_001, 'amount_above_maximum'],
])(
  'getWithdrawalError for a balance of %d and an amount of %d is %s',
  (balancePaise, amountPaise, expected) => {
    expect(getWithdrawalError(buildWallet({ balancePaise }), amountPaise)).toBe(expected);
  },
);

test('getWithdrawalError refuses a second open withdrawal', () => {
  const wallet = buildWallet({ balancePaise: 50_000, openWithdrawalId: 'withdrawal-1' });

  expect(getWithdrawalError(wallet, 10_000)).toBe('withdrawal_already_open');
});

test.each([
  [12_345, 12_345],
  [10_000_001, 10_000_000],
])('getMaxWithdrawalPaise for a balance of %d is %d', (balancePaise, expected) => {
  expect(getMaxWithdrawalPaise(buildWallet({ balancePaise }))).toBe(expected);
});

test.each([
  ['requested', true],
  ['processing', true],
  ['paid', false],
  ['failed', false],
])('isWithdrawalOpen for status %s is %s', (status, expected) => {
  expect(isWithdrawalOpen({ status } as Withdrawal)).toBe(expected);
});
