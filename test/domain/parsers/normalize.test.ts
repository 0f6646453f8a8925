import fc from 'fast-check';

import { isErrorCode } from '@/domain/errors';
import {
  parseAadhaar,
  parseAccountNumber,
  parseBankReference,
  parseCoordinates,
  parseDrivingLicence,
  parseFullName,
  parseIfsc,
  parseMinutes,
  parseOtp,
  parsePan,
  parsePhone,
  parseRupees,
  parseUpiId,
} from '@/domain/parsers';

import { PROPERTY_OPTIONS } from '../fixtures';

const INVISIBLE_CHARACTERS = [
  ...'\u00ad\u200b\u200c\u200d\u200e\u200f\u202a\u202c\u2060\u2066\u2069\u3164\ufeff',
];

const NUMERIC_CASES = [
  ['parsePhone', parsePhone, '+91 98765 43210', '9876543210'],
  ['parseOtp', parseOtp, '012345', '012345'],
  ['parseAadhaar', parseAadhaar, '2341 2341 2346', '234123412346'],
  ['parsePan', parsePan, 'ABCPE1234F', 'ABCPE1234F'],
  ['parseDrivingLicence', parseDrivingLicence, 'DL-1420110012345', 'DL1420110012345'],
  ['parseIfsc', parseIfsc, 'SBIN0001234', 'SBIN0001234'],
  ['parseAccountNumber', parseAccountNumber, '0012 3456 7890', '001234567890'],
  ['parseUpiId', parseUpiId, 'ravi98@ybl', 'ravi98@ybl'],
  ['parseBankReference', parseBankReference, 'SBIN42607123', 'SBIN42607123'],
  ['parseRupees', parseRupees, 'Rs 1,250.50', 125_050],
  ['parseMinutes', parseMinutes, '45 min', 45],
  ['parseCoordinates', parseCoordinates, '28.6315 N, 77.2167 E', { lat: 28.6315, lng: 77.2167 }],
] as const;

describe.each([
  ...NUMERIC_CASES,
  ['parseFullName', parseFullName, 'K. Ramesh', 'K. Ramesh'] as const,
])('%s with pasted text', (_, parseText, text, value) => {
  test('ignores surrounding whitespace', () => {
    expect(parseText(` \t\u00a0${text}\u202f \r\n`)).toEqual({ ok: true, value });
  });

  test('ignores an invisible character at any index', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...INVISIBLE_CHARACTERS),
        fc.nat(text.length),
        (character, index) => {
          expect(parseText(text.slice(0, index) + character + text.slice(index))).toEqual({
            ok: true,
            value,
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('returns a value or a known error code for any string', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (input) => {
        const result = parseText(input);

        expect(result.ok || isErrorCode(result.error)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe.each(NUMERIC_CASES)('%s with typed text', (_, parseText, text, value) => {
  test.each([text.toLowerCase(), text.toUpperCase()])('accepts the letter case of %j', (input) => {
    expect(parseText(input)).toEqual({ ok: true, value });
  });

  test('accepts Devanagari digits', () => {
    const input = text.replace(/\d/g, (digit) => '०१२३४५६७८९'.charAt(Number(digit)));

    expect(parseText(input)).toEqual({ ok: true, value });
  });
});

test.each([
  ['Bengali', '৯৮৭৬৫৪৩২১০'],
  ['Gurmukhi', '੯੮੭੬੫੪੩੨੧੦'],
  ['Gujarati', '૯૮૭૬૫૪૩૨૧૦'],
  ['Odia', '୯୮୭୬୫୪୩୨୧୦'],
  ['Tamil', '௯௮௭௬௫௪௩௨௧௦'],
  ['Telugu', '౯౮౭౬౫౪౩౨౧౦'],
  ['Kannada', '೯೮೭೬೫೪೩೨೧೦'],
  ['Malayalam', '൯൮൭൬൫൪൩൨൧൦'],
  ['Urdu', '۹۸۷۶۵۴۳۲۱۰'],
  ['full-width', '９８７６５４３２１０'],
])('%s digits are parsed as ASCII digits', (_, text) => {
  expect(parsePhone(text)).toEqual({ ok: true, value: '9876543210' });
});
