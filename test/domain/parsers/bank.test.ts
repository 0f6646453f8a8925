import { parseAccountNumber, parseBankReference, parseIfsc, parseUpiId } from '@/domain/parsers';

describe('parseIfsc', () => {
  test.each([
    ['idib000k023', 'IDIB000K023'],
    ['SBINO001234', 'SBIN0001234'],
    ['sbino001234', 'SBIN0001234'],
    ['SBIN 000 1234', 'SBIN0001234'],
    ['SBIN०००१२३४', 'SBIN0001234'],
    ['IFSC Code:- SBIN0001234', 'SBIN0001234'],
    ['BARBOOKHLAX', 'BARB0OKHLAX'],
    ['IOBA0001234', 'IOBA0001234'],
  ])('parses %j as %j', (text, value) => {
    expect(parseIfsc(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'ifsc_format'],
    ['SBIN1001234', 'ifsc_format'],
    ['SBI00001234', 'ifsc_format'],
    ['SBIN000123', 'ifsc_format'],
    ['SBIN00012345', 'ifsc_format'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseIfsc(text)).toEqual({ ok: false, error });
  });
});

describe('parseAccountNumber', () => {
  test.each([
    ['0012 3456 7890', '001234567890'],
    ['0012-3456-7890', '001234567890'],
    ['००१२३४५६७८९०', '001234567890'],
    ['A/c No: 001234567890', '001234567890'],
    ['123456789', '123456789'],
    ['123456789012345678', '123456789012345678'],
  ])('parses %j as %j', (text, value) => {
    expect(parseAccountNumber(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'account_number_format'],
    ['12345678', 'account_number_format'],
    ['1234567890123456789', 'account_number_format'],
    ['XXXXXXXX7890', 'account_number_format'],
    ['1.23457E+11', 'account_number_format'],
    ['SBIN0001234', 'account_number_format'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseAccountNumber(text)).toEqual({ ok: false, error });
  });
});

describe('parseUpiId', () => {
  test.each([
    ['9876543210-2@YBL', '9876543210-2@ybl'],
    ['Ravi.Kumar_1@OkHdfcBank', 'ravi.kumar_1@okhdfcbank'],
    ['९८७६५४३२१०@paytm', '9876543210@paytm'],
    ['ravi @ ybl', 'ravi@ybl'],
    ['UPI ID: ravi@ybl', 'ravi@ybl'],
    ['ab@cd', 'ab@cd'],
  ])('parses %j as %j', (text, value) => {
    expect(parseUpiId(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['ravi@gmail.com', 'upi_is_email'],
    ['Ravi@Yahoo.co.in', 'upi_is_email'],
    ['', 'upi_format'],
    ['9876543210', 'upi_format'],
    ['r@ybl', 'upi_format'],
    ['ravi@y', 'upi_format'],
    ['ravi@ybl2', 'upi_format'],
    ['ravi@', 'upi_format'],
    ['ravi@@ybl', 'upi_format'],
    ['ravi kumar@ybl', 'upi_format'],
    ['रवि@ybl', 'upi_format'],
    ['ra\\vi@ybl', 'upi_format'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseUpiId(text)).toEqual({ ok: false, error });
  });
});

describe('parseBankReference', () => {
  test.each([
    ['4123 4567 8901', '412345678901'],
    ['UPI Ref No: 412345678901', '412345678901'],
    ['sbin426071234567', 'SBIN426071234567'],
    ['123456', '123456'],
  ])('parses %j as %j', (text, value) => {
    expect(parseBankReference(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'bank_reference_format'],
    ['12345', 'bank_reference_format'],
    ['11111111111111111111111111111111111111111', 'bank_reference_format'],
    ['₹500 paid', 'bank_reference_format'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseBankReference(text)).toEqual({ ok: false, error });
  });
});
