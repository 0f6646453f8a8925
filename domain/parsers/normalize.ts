// Soft hyphen, zero-width space, direction marks and isolates, word joiner and byte order mark.
const FORMATTING_CHARACTERS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// The zero-width non-joiner and joiner, which select letter forms in Indian scripts.
const JOINERS = /\u200c|\u200d/g;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Trims `text` and removes the invisible characters that do not affect how it is displayed. */
export function normalizeProse(text: string): string {
  const prose = text.replace(FORMATTING_CHARACTERS, '').trim();
  return prose.replace(JOINERS, '').trim() === '' ? '' : prose;
}

/** Returns `text` with ASCII digits and hyphens, single spaces and no invisible characters. */
export function normalizeInput(text: string): string {
  return normalizeProse(text.normalize('NFKC').replace(JOINERS, ''))
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ');
}

/** Returns `text` in upper case, without the separators that people type inside an identifier. */
export function normalizeIdentifier(text: string): string {
  return normalizeInput(text)
    .replace(/[ ./()-]/g, '')
    .toUpperCase();
}
