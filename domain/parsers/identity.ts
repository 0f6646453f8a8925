import isIdentityCard from 'validator/lib/isIdentityCard';

import { normalizeIdentifier, normalizeName } from './normalize';
import { acceptValue, type ParseResult, rejectInput } from './parser';

export const MAX_NAME_LENGTH = 100;

/** Accepts a slash and a comma, because banks print names such as `Ravi Kumar, S/O Suresh`. */
export function parseFullName(text: string): ParseResult<string> {
  const name = normalizeName(text);
  if (name === '') return rejectInput('field_required');
  if (name.length > MAX_NAME_LENGTH) return rejectInput('name_too_long');
  const isValid = /^\p{L}(?:[\p{L}\p{M} .॰,/'’\u2010-\u2015-]|\u200c|\u200d)*$/u.test(name);
  return isValid ? acceptValue(name) : rejectInput('name_characters');
}

export function parseAadhaar(text: string): ParseResult<string> {
  const aadhaar = normalizeIdentifier(text);
  if (!/^\d{12}$/.test(aadhaar)) return rejectInput('aadhaar_format');
  return isIdentityCard(aadhaar, 'IN') ? acceptValue(aadhaar) : rejectInput('aadhaar_checksum');
}

export function parsePan(text: string): ParseResult<string> {
  const pan = normalizeIdentifier(text);
  return /^[A-Z]{5}\d{4}[A-Z]$/.test(pan) ? acceptValue(pan) : rejectInput('pan_format');
}

/** Formats differ by state and decade, so only the state prefix and the length are checked. */
export function parseDrivingLicence(text: string): ParseResult<string> {
  const licence = normalizeIdentifier(text);
  const isValid = /^[A-Z]{2}[A-Z\d]{7,23}$/.test(licence) && /\d/.test(licence);
  return isValid ? acceptValue(licence) : rejectInput('driving_licence_format');
}
