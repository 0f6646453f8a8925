import { normalizeIdentifier, normalizeLabelledInput } from './normalize';
import { acceptValue, type ParseResult, rejectInput } from './parser';

export function parseIfsc(text: string): ParseResult<string> {
  // The fifth character is always a zero, so a letter O there is unambiguous.
  const ifsc = normalizeIdentifier(text).replace(/^(.{4})O/, (_, bankCode) => `${bankCode}0`);
  return /^[A-Z]{4}0[A-Z0-9]{6}$/.test(ifsc) ? acceptValue(ifsc) : rejectInput('ifsc_format');
}

export function parseAccountNumber(text: string): ParseResult<string> {
  const digits = normalizeIdentifier(text);
  return /^\d{9,18}$/.test(digits) ? acceptValue(digits) : rejectInput('account_number_format');
}

export function parseUpiId(text: string): ParseResult<string> {
  const upiId = normalizeLabelledInput(text).replace(/ ?@ ?/, '@').toLowerCase();
  if (/^[\w.-]{2,256}@[a-z]{2,64}$/.test(upiId)) return acceptValue(upiId);
  return rejectInput(/^[^@]+@[\w-]+\.[a-z.]+$/.test(upiId) ? 'upi_is_email' : 'upi_format');
}

/** Parses the reference (UTR) that a bank or UPI app gives a transfer. */
export function parseBankReference(text: string): ParseResult<string> {
  const reference = normalizeIdentifier(text);
  const isValid = /^[A-Z\d]{6,40}$/.test(reference);
  return isValid ? acceptValue(reference) : rejectInput('bank_reference_format');
}
