import fc from 'fast-check';

import { addCountryCode, parseOtp, parsePhone } from '@/domain/parsers';

import { PROPERTY_OPTIONS } from '../fixtures';

describe('parsePhone', () => {
  test.each([
    ['9876543210', '9876543210'],
    ['+91 98765 43210', '9876543210'],
    ['098765-43210', '9876543210'],
    ['९८७६५४३२१०', '9876543210'],
    ['919876543210', '9876543210'],
    ['0091 98765 43210', '9876543210'],
    ['(+91) 98765-43210', '9876543210'],
    ['+91 (0) 98765 43210', '9876543210'],
    ['987.654.3210', '9876543210'],
    ['98765\u201143210', '9876543210'],
    ['\u202a+91\u00a098765\u00a043210\u202c', '9876543210'],
    ['tel:+919876543210', '9876543210'],
    ['Mob. No:- 98765 43210', '9876543210'],
    ['मोबाइल: ९८७६५ ४३२१०', '9876543210'],
    ['9198765432', '9198765432'],
    ['+91 91987 65432', '9198765432'],
    ['6000000000', '6000000000'],
  ])('parses %j as %j', (text, value) => {
    expect(parsePhone(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['5876543210', 'phone_prefix'],
    ['0987654321', 'phone_prefix'],
    ['011 2345 6789', 'phone_prefix'],
    ['+1 415 555 2671', 'phone_prefix'],
    ['+977 9876543210', 'phone_prefix'],
    ['', 'phone_length'],
    ['987654321', 'phone_length'],
    ['98765432101', 'phone_length'],
    ['+91 98765 432', 'phone_length'],
    ['9876543210 / 9123456780', 'phone_length'],
    ['98765 4321O', 'phone_characters'],
    ['98765*43210', 'phone_characters'],
  ])('refuses %j with %s', (text, error) => {
    expect(parsePhone(text)).toEqual({ ok: false, error });
  });

  test('parses every mobile number with every prefix as its ten digits', () => {
    const prefixes = fc.constantFrom('', '0', '91', '+91', '+91-', '091 ', '0091', '+91 0');

    fc.assert(
      fc.property(prefixes, fc.stringMatching(/^(91|[6-9]\d)\d{8}$/), (prefix, value) => {
        expect(parsePhone(prefix + value)).toEqual({ ok: true, value });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('addCountryCode returns the E.164 format', () => {
  expect(addCountryCode('9876543210')).toBe('+919876543210');
});

describe('parseOtp', () => {
  test.each([
    ['475 939', '475939'],
    ['475-939', '475939'],
    ['4 7 5 9 3 9', '475939'],
    ['४७५९३९', '475939'],
    ['OTP:475939', '475939'],
    ['475939 is your PaasKaam code. It expires in 5 minutes.', '475939'],
    ['Your code is 475939. Questions? Call 9876543210.', '475939'],
    ['आपका PaasKaam कोड है 475939। किसी को न बताएँ।', '475939'],
    ['012345', '012345'],
    ['000000', '000000'],
  ])('parses %j as %j', (text, value) => {
    expect(parseOtp(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'code_format'],
    ['47593', 'code_format'],
    ['4759391', 'code_format'],
    ['475939 1', 'code_format'],
    ['47593O', 'code_format'],
    ['Call 9876543210', 'code_format'],
    ['Old code 111111, new code 475939', 'code_format'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseOtp(text)).toEqual({ ok: false, error });
  });
});
