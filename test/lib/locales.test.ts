import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ERROR_CODES } from '@/domain/errors';
import { LANGUAGES } from '@/domain/languages';
import { REASON_PRESETS } from '@/domain/reasons';
import { createI18n } from '@/lib/i18n';
import { en } from '@/locales/en';
import { hi } from '@/locales/hi';
import { hinglish } from '@/locales/hinglish';

const SOURCE_DIRECTORIES = ['app', 'components', 'context', 'domain', 'hooks', 'lib'];
const VARIABLE = /{{\w+}}/g;
const DEVANAGARI = /\p{Script_Extensions=Devanagari}/u;
// Hindi writes these in Latin letters: abbreviations, and examples of UPI IDs and ID numbers.
const LATIN_TERM = /\b(ID|IFSC|KB|PaasKaam|SMS|UPI|UTR)\b|\w+@\w+|\b[A-Z]+\d\w+/g;

/** Returns each text with its dotted key. */
function listTexts(texts, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function findKeys(texts, predicate: (text: string, key: string) => boolean) {
  return listTexts(texts)
    .filter(([key, text]) => predicate(text, key))
    .map(([key]) => key);
}

function getVariablesByKey(texts) {
  return Object.fromEntries(
    listTexts(texts).map(([key, text]) => [key, new Set(text.match(VARIABLE))]),
  );
}

function readSource() {
  return SOURCE_DIRECTORIES.map((name) => join(__dirname, '../..', name))
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'utf8'))
    .join('\n');
}

/** Returns a pattern for each template literal in `source` that has the form of a dotted key. */
function getKeyPatterns(source: string) {
  return [...source.matchAll(/`((?:[\w.]|\$\{[^}]*\})+)`/g)]
    .map(([, template]) => template.replace(/\$\{[^}]*\}/g, '*'))
    .filter((template) => /\w\.|\.\w/.test(template))
    .map((template) => new RegExp(`^${template.replaceAll('.', '\\.').replaceAll('*', '(.+)')}$`));
}

/** A key is used as a literal, or as a template whose substitutions are all values in `source`. */
function createUsageCheck(source: string) {
  const patterns = getKeyPatterns(source);
  const literals = new Set(source.match(/(?<=['"`])[\w.]+?(?=['"]|\.\$)/g));
  const hasLiterals = (values: string[]) =>
    values.flatMap((value) => value.split('.')).every((value) => literals.has(value));

  return (key: string) =>
    literals.has(key) ||
    patterns
      .map((pattern) => pattern.exec(key))
      .some((match) => match !== null && hasLiterals(match.slice(1)));
}

test.each([
  ['hi', hi],
  ['hinglish', hinglish],
])('%s has the keys and the variables of English', (_, texts) => {
  expect(getVariablesByKey(texts)).toEqual(getVariablesByKey(en));
});

test.each([
  ['en', en],
  ['hi', hi],
  ['hinglish', hinglish],
])('no text in %s is empty, padded or has a malformed variable', (_, texts) => {
  const keys = findKeys(texts, (text) => /^$|^\s|\s$| {2}|[{}]/.test(text.replace(VARIABLE, 'x')));

  expect(keys).toEqual([]);
});

test('Hindi has no Latin word other than an abbreviation or an example', () => {
  const keys = findKeys(hi, (text) =>
    /[a-z]/i.test(text.replace(VARIABLE, '').replace(LATIN_TERM, '')),
  );

  expect(keys).toEqual([]);
});

test.each([
  ['en', en],
  ['hinglish', hinglish],
])('%s has no Devanagari', (_, texts) => {
  expect(findKeys(texts, (text) => DEVANAGARI.test(text))).toEqual([]);
});

test('no Hinglish sentence is a copy of the English one', () => {
  const englishTexts = new Map(listTexts(en));

  const keys = findKeys(
    hinglish,
    (text, key) => /[.?]$/.test(text) && text === englishTexts.get(key),
  );

  expect(keys).toEqual([]);
});

test.each(LANGUAGES)('no error text in %s needs a variable from its caller', (language) => {
  const { t } = createI18n(language);

  expect(ERROR_CODES.filter((code) => t(`errors.${code}`).includes('{{'))).toEqual([]);
});

test.each([
  ['errors', ERROR_CODES],
  ['reasons', Object.values(REASON_PRESETS).flat()],
])('the keys under %s are exactly the IDs that the domain declares', (group, ids) => {
  expect(Object.keys(en[group]).sort()).toEqual([...ids].sort());
});

test('the source uses every key', () => {
  const isUsed = createUsageCheck(readSource());

  expect(findKeys(en, (_, key) => !isUsed(key))).toEqual([]);
});

test.each(['common.unusedText', 'taskTypes.unusedType'])(
  'the usage check reports %s as unused',
  (key) => {
    expect(createUsageCheck(readSource())(key)).toBe(false);
  },
);
