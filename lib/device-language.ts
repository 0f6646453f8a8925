import { getLocales } from 'expo-localization';

import type { Language } from '@/domain/languages';

export function getDeviceLanguage(): Language {
  const [{ languageCode, languageScriptCode }] = getLocales();
  if (languageCode !== 'hi') return 'en';
  return languageScriptCode === 'Latn' ? 'hinglish' : 'hi';
}
