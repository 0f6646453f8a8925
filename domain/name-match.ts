export type NameMatch = 'match' | 'partial' | 'different' | 'cannot_compare';

const TITLES = new Set([
  ...'mr mrs ms miss dr prof shri sri shree sh smt shrimati sushri km ku kum kumari'.split(' '),
  ...'श्री श्रीमती सुश्री कु कुमारी डॉ'.split(' '),
]);
// "Son of", "daughter of", "wife of" or "care of", followed by another person's name.
const RELATION_SUFFIX = /[\s,.][sdwc] ?\/ ?o\b.*$/;
// Apostrophes, Latin accents, the nukta and the joiners, which bank records usually omit.
const OPTIONAL_CHARACTERS = /['’]|[\u0300-\u036f]|\u093c|\u200c|\u200d/g;
// No word of a name lacks a vowel, so "rk" is two initials.
const JOINED_INITIALS = /^[b-df-hj-np-tv-xz]{2,4}$/;

function splitName(name: string | null): string[] {
  return (name ?? '')
    .normalize('NFD')
    .toLowerCase()
    .replace(RELATION_SUFFIX, '')
    .replace(OPTIONAL_CHARACTERS, '')
    .split(/[\s.॰,\u2010-\u2015-]+/)
    .filter((word) => word !== '');
}

function removeTitles(words: string[]): string[] {
  const firstNameIndex = words.findIndex((word) => !TITLES.has(word));
  return firstNameIndex === -1 ? words : words.slice(firstNameIndex);
}

/**
 * Returns the name without spaces and the name in sorted order, with and without each title. A
 * title can be part of the name, as in "Sridevi" and "Sunita Kumari".
 */
function getEquivalentForms(words: string[]): string[] {
  const titleCount = words.length - removeTitles(words).length;
  const variants = Array.from({ length: titleCount + 1 }, (_, index) => words.slice(index));
  return variants.flatMap((variant) => [variant.join(''), [...variant].sort().join(' ')]);
}

function getNameParts(words: string[]): string[] {
  return removeTitles(words).flatMap((word) => (JOINED_INITIALS.test(word) ? [...word] : [word]));
}

/** Latin and each Indian script occupy their own 128-code-point Unicode block. */
function getScriptBlock(parts: string[]): number {
  return Math.floor(parts.join('').charCodeAt(0) / 128);
}

function isInitialPair(left: string, right: string): boolean {
  return (left.length === 1 || right.length === 1) && left[0] === right[0];
}

/** Returns the parts of `left` and of `right` that remain after removing each matching pair. */
function removePairs(
  left: string[],
  right: string[],
  isPair: (leftPart: string, rightPart: string) => boolean,
): [string[], string[]] {
  const unpairedLeft: string[] = [];
  const unpairedRight = [...right];
  for (const leftPart of left) {
    const index = unpairedRight.findIndex((rightPart) => isPair(leftPart, rightPart));
    if (index === -1) unpairedLeft.push(leftPart);
    else unpairedRight.splice(index, 1);
  }
  return [unpairedLeft, unpairedRight];
}

/** Compares two names, ignoring case, order, spacing and titles. An initial matches its word. */
export function compareNames(profileName: string | null, holderName: string | null): NameMatch {
  const profileWords = splitName(profileName);
  const holderWords = splitName(holderName);
  const profileParts = getNameParts(profileWords);
  const holderParts = getNameParts(holderWords);
  if (profileParts.length === 0 || holderParts.length === 0) return 'cannot_compare';
  if (getScriptBlock(profileParts) !== getScriptBlock(holderParts)) return 'cannot_compare';

  const holderForms = getEquivalentForms(holderWords);
  if (getEquivalentForms(profileWords).some((form) => holderForms.includes(form))) return 'match';

  const hasSharedWord = profileParts.some((part) => part.length > 1 && holderParts.includes(part));
  if (!hasSharedWord) return 'different';

  const unequalParts = removePairs(profileParts, holderParts, (left, right) => left === right);
  const unmatchedParts = removePairs(...unequalParts, isInitialPair).flat();
  return unmatchedParts.length === 0 ? 'match' : 'partial';
}
