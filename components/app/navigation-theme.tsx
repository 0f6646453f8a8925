import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';

import { useColors } from '@/lib/theme';

/** Colors the status bar and the background that shows during a screen transition. */
export function NavigationTheme({ children }: PropsWithChildren): ReactNode {
  const { background } = useColors();
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
