import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '@/domain/languages';
import type { SpeechService } from '@/lib/services';

/** Hinglish is Hindi in Latin letters, which an English voice mispronounces. */
const VOICE_LANGUAGES: Record<Language, string> = { en: 'en', hi: 'hi', hinglish: 'hi' };

/**
 * Matches up to 3,900 characters, ending at whitespace where possible. Android refuses an
 * utterance above 4,000 characters without calling any callback.
 */
const UTTERANCE_PATTERN = /[\s\S]{1,3800}\S{0,100}/g;

function getVoiceLocale(language: Language): string {
  // On Android, expo-speech passes the value to `Locale(language)`, which parses no region.
  return Platform.OS === 'android' ? VOICE_LANGUAGES[language] : `${VOICE_LANGUAGES[language]}-IN`;
}

function speakUtterance(utterance: string, language: Language): Promise<'done' | 'stopped'> {
  return new Promise((resolve, reject) => {
    Speech.speak(utterance, {
      language: getVoiceLocale(language),
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: reject,
    });
  });
}

export const speech: SpeechService = {
  async speakText(text, language) {
    for (const utterance of text.match(UTTERANCE_PATTERN) ?? []) {
      if ((await speakUtterance(utterance, language)) === 'stopped') return;
    }
  },

  stopSpeaking: () => Speech.stop(),
};
