import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/app/app-providers';
import { NavigationTheme } from '@/components/app/navigation-theme';
import { useAccount } from '@/context/session';

export { CrashScreen as ErrorBoundary } from '@/components/app/crash-screen';

/** A route that the account may not open falls back to `index`. `staff` checks the role itself. */
function RootStack(): ReactNode {
  const account = useAccount();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={account?.role === 'worker'}>
        <Stack.Screen name="(worker)" />
      </Stack.Protected>
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="staff" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <NavigationTheme>
        <RootStack />
      </NavigationTheme>
    </AppProviders>
  );
}
