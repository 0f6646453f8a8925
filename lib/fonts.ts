import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import type { TextStyle } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from './theme';

export const FONTS = {
  Latin400: Geist_400Regular,
  Latin500: Geist_500Medium,
  Latin600: Geist_600SemiBold,
  Latin700: Geist_700Bold,
  Devanagari400: NotoSansDevanagari_400Regular,
  Devanagari500: NotoSansDevanagari_500Medium,
  Devanagari600: NotoSansDevanagari_600SemiBold,
  Devanagari700: NotoSansDevanagari_700Bold,
};

const LATIN_LINE_HEIGHT = 1.35;
// Any less clips the vowel signs.
const DEVANAGARI_LINE_HEIGHT = 1.5;

/** Selects the font by `text`, not by language: a name or an address can be in either script. */
export function getFontStyle(variant: TextVariant, text: string): TextStyle {
  const { fontSize, weight } = TEXT_VARIANTS[variant];
  const hasDevanagari = /[\u0900-\u097f]/.test(text);
  const fontFamily: keyof typeof FONTS = hasDevanagari ? `Devanagari${weight}` : `Latin${weight}`;
  const lineHeight = Math.ceil(
    fontSize * (hasDevanagari ? DEVANAGARI_LINE_HEIGHT : LATIN_LINE_HEIGHT),
  );
  return { fontFamily, fontSize, lineHeight };
}
