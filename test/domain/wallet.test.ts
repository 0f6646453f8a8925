import fc from 'fast-check';

import {
  applyLedgerEntry,
  getAdjustmentError,
  getEarningsPaise,
  isMoneyOwed,
  sumEntries,
} from '@/domain/wallet';

import { buildEntry, buildWallet, PROPERTY_OPTIONS } from './fixtures';

describe('applyLedgerEntry', () => {
  test.each([
    ['task_earning', 'available', 12_000, { balancePaise: 62_000, pendingPaise: 1_000 }],
    ['task_earning', 'pending', 12_000, { balancePaise: 50_000, pendingPaise: 13_000 }],
    ['adjustment', 'available', 5_000, { balancePaise: 55_000, pendingPaise: 1_000 }],
    ['withdrawal', 'available', -20_000, { balancePaise: 30_000, pendingPaise: 1_000 }],
    ['reversal', 'available', 20_000, { balancePaise: 70_000, pendingPaise: 1_000 }],
  ] as const)('applies a %s that is %s', (kind, state, amountPaise, expected) => {
    const wallet = buildWallet({ balancePaise: 50_000, pendingPaise: 1_000 });

    expect(applyLedgerEntry(wallet, buildEntry({ kind, state, amountPaise }))).toMatchObject(
      expected,
    );
  });

  test("counts only available earnings and adjustments as the day's earnings", () => {
    const entries = [
      buildEntry({ kind: 'task_earning', amountPaise: 12_000 }),
      buildEntry({ kind: 'adjustment', amountPaise: 500 }),
      buildEntry({ kind: 'task_earning', amountPaise: 7_000, state: 'pending' }),
      buildEntry({ kind: 'withdrawal', amountPaise: -10_000 }),
      buildEntry({ kind: 'reversal', amountPaise: 30_000 }),
    ];

    const wallet = entries.reduce(applyLedgerEntry, buildWallet());

    expect(getEarningsPaise(wallet, '2026-03-11')).toBe(12_500);
  });

  test('dates an earning in Asia/Kolkata', () => {
    const entry = buildEntry({ at: new Date('2026-03-12T00:10:00+05:30') });

    expect(applyLedgerEntry(buildWallet(), entry).earningsPaiseByDate).toEqual({
      '2026-03-12': 12_000,
    });
  });

  test('keeps the latest seven dates, in whichever order the entries arrive', () => {
    const dates = Array.from({ length: 9 }, (_, index) => `2026-03-0${index + 1}`);

    fc.assert(
      fc.property(fc.shuffledSubarray(dates, { minLength: 9 }), (shuffledDates) => {
        const entries = shuffledDates.map((date) => buildEntry({ at: new Date(date) }));

        const wallet = entries.reduce(applyLedgerEntry, buildWallet());

        expect(Object.keys(wallet.earningsPaiseByDate).sort()).toEqual(dates.slice(2));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('getEarningsPaise is 0 for a date with no earnings', () => {
  expect(getEarningsPaise(buildWallet(), '2026-03-11')).toBe(0);
});

test.each([
  [{}, false],
  [{ balancePaise: 1 }, true],
  [{ pendingPaise: 1 }, true],
  [{ openWithdrawalId: 'withdrawal-1' }, true],
])('isMoneyOwed for an empty wallet with %j is %s', (overrides, expected) => {
  expect(isMoneyOwed(buildWallet(overrides))).toBe(expected);
});

test('sumEntries adds signed amounts', () => {
  expect(
    sumEntries([buildEntry({ amountPaise: 12_000 }), buildEntry({ amountPaise: -10_000 })]),
  ).toBe(2_000);
});

describe('getAdjustmentError', () => {
  test.each([
    [-1, 'amount_not_positive'],
    [0, 'amount_not_positive'],
    [1, null],
    [1_000_000, null],
    [1_000_001, 'adjustment_above_maximum'],
  ])('for %d paise on a task that has paid its earning is %s', (amountPaise, expected) => {
    expect(getAdjustmentError([buildEntry()], amountPaise)).toBe(expected);
  });

  test.each([
    [400_000, null],
    [400_001, 'adjustment_above_maximum'],
  ])('for %d paise after an adjustment of ₹6,000 is %s', (amountPaise, expected) => {
    const entries = [buildEntry({ kind: 'adjustment', amountPaise: 600_000 })];

    expect(getAdjustmentError(entries, amountPaise)).toBe(expected);
  });
});
