import isMobilePhone from 'validator/lib/isMobilePhone';

import { CODE_LENGTH } from '../otp';

import { normalizeIdentifier, normalizeInput } from './normalize';
import { acceptValue, type ParseResult, rejectInput } from './parser';

const COUNTRY_CODE = '+91';

/** Returns the ten digits of an Indian mobile number, without its country code or trunk prefix. */
export function parsePhone(text: string): ParseResult<string> {
  // A bare 91 is a country code only before ten more digits: a number can itself start with 91.
  const phone = normalizeIdentifier(text)
    .replace(/^(\+91|0{0,2}91(?=0?\d{10}$))/, '')
    .replace(/^0(?=\d{10}$)/, '');
  if (phone.startsWith('+')) return rejectInput('phone_prefix');
  if (/\D/.test(phone)) return rejectInput('phone_characters');
  if (phone.length !== 10) return rejectInput('phone_length');
  return isMobilePhone(phone, 'en-IN') ? acceptValue(phone) : rejectInput('phone_prefix');
}

/** Returns a result of `parsePhone` in E.164 format. */
export function addCountryCode(phone: string): string {
  return `${COUNTRY_CODE}${phone}`;
}

function isCode(text: string): boolean {
  return text.length === CODE_LENGTH && /^\d+$/.test(text);
}

/** Parses a sign-in code or a proof code, alone or as the only code in a pasted SMS. */
export function parseOtp(text: string): ParseResult<string> {
  const input = normalizeInput(text);
  const candidates = /\p{L}/u.test(input) ? input.split(/[ ,।]/) : [input];
  const [code, otherCode] = new Set(candidates.map(normalizeIdentifier).filter(isCode));
  return code && !otherCode ? acceptValue(code) : rejectInput('code_format');
}
