import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesProvider } from '@/context/services';
import type { Services } from '@/lib/services';

// The root layout hides the splash screen once the fonts and the preferences have loaded.
void preventAutoHideAsync();

const routes = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesProvider services={services}>
      {/* Outside the router's error boundary, whose screen needs it too. */}
      <KeyboardProvider>
        <ExpoRoot context={routes} />
      </KeyboardProvider>
    </ServicesProvider>
  );
}
