import { getLocales, type Locale } from 'expo-localization';

import { getDeviceLanguage } from '@/lib/device-language';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function buildLocale(languageTag) {
  const { language, script = null } = new Intl.Locale(languageTag);
  return { languageTag, languageCode: language, languageScriptCode: script } as Locale;
}

test.each([
  ['hi-IN', 'hi'],
  ['hi-Deva-IN', 'hi'],
  ['hi-Latn-IN', 'hinglish'],
  ['en-IN', 'en'],
  ['en-Latn-IN', 'en'],
  ['ta-IN', 'en'],
])('the first language of a phone set to %s is %s', (languageTag, expected) => {
  jest.mocked(getLocales).mockReturnValue([buildLocale(languageTag)]);

  expect(getDeviceLanguage()).toBe(expected);
});

test('only the first locale of the phone selects the language', () => {
  jest.mocked(getLocales).mockReturnValue([buildLocale('en-IN'), buildLocale('hi-IN')]);

  expect(getDeviceLanguage()).toBe('en');
});
