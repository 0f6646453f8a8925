import { StyleSheet, useColorScheme } from 'react-native';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger' | 'info';

export const LIGHT_COLORS = {
  background: '#f9f9fb',
  surface: '#ffffff',
  fill: '#f2f2f7',
  border: '#e0e0ea',
  backdrop: '#11112266',
  text: '#111122',
  secondaryText: '#5a5a70',
  inactive: '#78788c',
  primary: '#6c3bff',
  onPrimary: '#ffffff',
  // A tone is a foreground color with a tint to draw it on.
  neutral: '#5a5a70',
  neutralTint: '#f2f2f7',
  brand: '#4621c0',
  brandTint: '#f3eeff',
  success: '#0d6639',
  successTint: '#edfaf3',
  warning: '#b45309',
  warningTint: '#fffbea',
  danger: '#b01515',
  dangerTint: '#fff1f1',
  info: '#1d4ed8',
  infoTint: '#eff6ff',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0f0f1a',
  surface: '#1a1a29',
  fill: '#252538',
  border: '#34344b',
  backdrop: '#000000a6',
  text: '#f4f4fa',
  secondaryText: '#b0b0c6',
  inactive: '#8c8ca3',
  primary: '#7548ff',
  onPrimary: '#ffffff',
  neutral: '#b0b0c6',
  neutralTint: '#252538',
  brand: '#c4b0ff',
  brandTint: '#2a2052',
  success: '#74dba6',
  successTint: '#12301f',
  warning: '#f7c168',
  warningTint: '#35280e',
  danger: '#ff9d9d',
  dangerTint: '#3b1719',
  info: '#9cc0ff',
  infoTint: '#15254a',
};

export const SPACING = { tight: 4, inline: 8, cards: 12, gutter: 16, sheet: 20, sections: 24 };
export const RADIUS = { input: 8, button: 12, card: 16, sheet: 24, full: 999 };
export const MIN_TOUCH_TARGET = 48;
export const APP_BAR_HEIGHT = 56;

export const TEXT_VARIANTS = {
  amount: { fontSize: 34, weight: 700 },
  total: { fontSize: 26, weight: 700 },
  result: { fontSize: 24, weight: 700 },
  heading: { fontSize: 22, weight: 700 },
  appBar: { fontSize: 20, weight: 600 },
  title: { fontSize: 17, weight: 600 },
  label: { fontSize: 16, weight: 600 },
  body: { fontSize: 15, weight: 400 },
  caption: { fontSize: 13, weight: 500 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Creates one style sheet per color scheme, and returns the hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: Colors) => T,
): () => T {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles(): T {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
