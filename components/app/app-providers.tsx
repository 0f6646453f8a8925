import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { ToastHost } from '@/components/ui/toast-host';
import { LanguageProvider } from '@/context/language';
import { NetworkProvider } from '@/context/network';
import { RootQueryProvider } from '@/context/query';
import { SessionProvider } from '@/context/session';
import { FONTS } from '@/lib/fonts';
import { openPreferences } from '@/lib/preferences';

/** Keeps the splash screen until the fonts and the preferences are read. Neither needs a network. */
function PreferenceProviders({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { data: preferences } = useQuery({
    queryKey: ['preferences'],
    queryFn: openPreferences,
    staleTime: Infinity,
    throwOnError: true,
  });
  const isReady = preferences !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <LanguageProvider preferences={preferences}>
      <SessionProvider preferences={preferences}>{children}</SessionProvider>
    </LanguageProvider>
  );
}

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <RootQueryProvider>
      <NetworkProvider>
        <PreferenceProviders>
          <ToastHost>{children}</ToastHost>
        </PreferenceProviders>
      </NetworkProvider>
    </RootQueryProvider>
  );
}
