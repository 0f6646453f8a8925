import fc from 'fast-check';

import { formatRupees } from '@/domain/money';
import { parseMinutes, parseRupees } from '@/domain/parsers';

import { PROPERTY_OPTIONS } from '../fixtures';

describe('parseRupees', () => {
  test.each([
    ['₹1,250', 125_000],
    ['1 250', 125_000],
    ['Rs 100.50', 10_050],
    ['100.5', 10_050],
    ['500', 50_000],
    ['500.', 50_000],
    ['₹ 500', 50_000],
    ['Rs.500/-', 50_000],
    ['500/=', 50_000],
    ['500 rs', 50_000],
    ['500 Rs/-', 50_000],
    ['Rs 500/- only', 50_000],
    ['INR 500.00', 50_000],
    ['500 rupees', 50_000],
    ['500 rupaye', 50_000],
    ['500 rupya', 50_000],
    ['५०० रुपये', 50_000],
    ['रु. 500', 50_000],
    ['500 रूपए', 50_000],
    ['1,25,000', 12_500_000],
    ['125,000', 12_500_000],
    ['0.01', 1],
    ['19.99', 1_999],
    ['1.15', 115],
  ])('parses %j as %j', (text, value) => {
    expect(parseRupees(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['100.505', 'amount_precision'],
    ['-100', 'amount_not_positive'],
    ['−₹100', 'amount_not_positive'],
    ['₹-100', 'amount_not_positive'],
    ['0', 'amount_not_positive'],
    ['0.00', 'amount_not_positive'],
    ['', 'amount_format'],
    ['₹', 'amount_format'],
    ['100,50', 'amount_format'],
    ['1,2,500', 'amount_format'],
    ['1.250,00', 'amount_format'],
    ['1e3', 'amount_format'],
    ['0x10', 'amount_format'],
    ['5k', 'amount_format'],
    ['$100', 'amount_format'],
    ['100-200', 'amount_format'],
    ['Infinity', 'amount_format'],
    ['99999999999999999999', 'amount_format'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseRupees(text)).toEqual({ ok: false, error });
  });

  test('parses every formatted amount back to its paise', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10 ** 12 }), (value) => {
        expect(parseRupees(formatRupees(value))).toEqual({ ok: true, value });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseMinutes', () => {
  test.each([
    ['1', 1],
    ['600', 600],
    ['30m', 30],
    ['30 min', 30],
    ['30 Mins.', 30],
    ['30 minutes', 30],
    ['३० मिनट', 30],
  ])('parses %j as %j', (text, value) => {
    expect(parseMinutes(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'minutes_out_of_range'],
    ['0', 'minutes_out_of_range'],
    ['601', 'minutes_out_of_range'],
    ['-5', 'minutes_out_of_range'],
    ['1.5', 'minutes_out_of_range'],
    ['20-30', 'minutes_out_of_range'],
    ['1 hour', 'minutes_out_of_range'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseMinutes(text)).toEqual({ ok: false, error });
  });
});
