export type NameMatch = 'match' | 'partial' | 'different' | 'cannot_compare';

const TITLES = new Set(
  'mr mrs ms miss dr shri sri shree sh smt shrimati km श्री श्रीमती सुश्री डॉ'.split(' '),
);

function splitName(name: string): string[] {
  const parts = name
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s.,-]+/)
    .filter((part) => part !== '');
  const hasTitle = parts.length > 1 && TITLES.has(parts[0] ?? '');
  return hasTitle ? parts.slice(1) : parts;
}

/** Latin and each Indian script occupy their own 128-code-point Unicode block. */
function getScriptBlock(parts: string[]): number {
  return Math.floor(parts.join('').normalize('NFD').charCodeAt(0) / 128);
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
  const profileParts = splitName(profileName ?? '');
  const holderParts = splitName(holderName ?? '');
  if (profileParts.length === 0 || holderParts.length === 0) return 'cannot_compare';
  if (getScriptBlock(profileParts) !== getScriptBlock(holderParts)) return 'cannot_compare';
  if (profileParts.join('') === holderParts.join('')) return 'match';

  const hasSharedWord = profileParts.some((part) => part.length > 1 && holderParts.includes(part));
  if (!hasSharedWord) return 'different';

  const unequalParts = removePairs(profileParts, holderParts, (left, right) => left === right);
  const unmatchedParts = removePairs(...unequalParts, isInitialPair).flat();
  return unmatchedParts.length === 0 ? 'match' : 'partial';
}
