import { PAISE_PER_RUPEE } from '../money';

import { normalizeInput } from './normalize';
import { acceptValue, type ParseResult, rejectInput } from './parser';

export const MAX_EST_MINUTES = 600;

const CURRENCY_UNIT = '(?:₹|inr|rupees?|rup(?:a|ai|i)?y[ae]|rs\\.?|(?:रु|रू)(?:पये|पए|पया|[.॰])?)';
const CURRENCY_PREFIX = new RegExp(`^(-?)${CURRENCY_UNIT} ?`, 'i');
const CURRENCY_SUFFIX = new RegExp(`(?: ?${CURRENCY_UNIT})?(?: ?/[-=])?(?: only)?$`, 'i');
// A separator must group digits in the Indian or the Western way: "100,50" could mean 100.50.
const AMOUNT = /^(-?)(\d+|\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d*))?$/;

/** Parses a positive amount in rupees and returns it in paise. */
export function parseRupees(text: string): ParseResult<number> {
  const amount = normalizeInput(text).replace(CURRENCY_PREFIX, '$1').replace(CURRENCY_SUFFIX, '');
  const [, sign, rupees, fraction = ''] = AMOUNT.exec(amount) ?? [];
  if (rupees === undefined) return rejectInput('amount_format');
  if (fraction.length > 2) return rejectInput('amount_precision');

  const paise =
    Number(rupees.replace(/\D/g, '')) * PAISE_PER_RUPEE + Number(fraction.padEnd(2, '0'));
  if (sign === '-' || paise === 0) return rejectInput('amount_not_positive');
  return Number.isSafeInteger(paise) ? acceptValue(paise) : rejectInput('amount_format');
}

/** Parses a task's estimated duration. */
export function parseMinutes(text: string): ParseResult<number> {
  const [, digits] = /^(\d+) ?(?:m|mins?\.?|minutes?|मिनट)?$/i.exec(normalizeInput(text)) ?? [];
  const minutes = Number(digits);
  const isValid = minutes >= 1 && minutes <= MAX_EST_MINUTES;
  return isValid ? acceptValue(minutes) : rejectInput('minutes_out_of_range');
}
