// Soft hyphen, zero-width space, direction marks and isolates, word joiner, byte order mark, and
// the Hangul fillers, which are invisible although Unicode classifies them as letters.
const FORMATTING_CHARACTERS =
  /[\u00ad\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u3164\ufeff\uffa0]/g;
// The zero-width non-joiner and joiner, which select letter forms in Indian scripts, and the
// variation selectors, which select the form of an emoji.
const FORM_SELECTORS = /\u200c|\u200d|\ufe0e|\ufe0f/g;
// Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and Malayalam.
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const INDIC_ZERO_OFFSET = 6;
const URDU_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Trims `text` and removes the invisible characters that do not affect how it is displayed. */
export function normalizeProse(text: string): string {
  const prose = text.replace(FORMATTING_CHARACTERS, '').trim();
  return prose.replace(FORM_SELECTORS, '').trim() === '' ? '' : prose;
}

/** Returns `text` with single spaces. A joiner stays only after a mark, where it forms a letter. */
export function normalizeName(text: string): string {
  const name = text.replace(/(\p{M}(?:\u200c|\u200d))|\u200c|\u200d/gu, '$1');
  return normalizeProse(name.replace(/[`´‘]/g, '’').normalize('NFKC')).replace(/\s+/g, ' ');
}

/** Returns `text` with ASCII digits and hyphens, single spaces and no invisible characters. */
export function normalizeInput(text: string): string {
  return normalizeProse(text.normalize('NFKC').replace(FORM_SELECTORS, ''))
    .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 16) - INDIC_ZERO_OFFSET))
    .replace(URDU_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ');
}

/** Normalizes `text` and removes a label that was copied with it, such as `A/c No:-` or `tel:`. */
export function normalizeLabelledInput(text: string): string {
  return normalizeInput(text).replace(/^[\p{L}\p{M} ./]+:-? ?/u, '');
}

/** Returns `text` in upper case, without the separators that people type inside an identifier. */
export function normalizeIdentifier(text: string): string {
  return normalizeLabelledInput(text)
    .replace(/[ ./()-]/g, '')
    .toUpperCase();
}
