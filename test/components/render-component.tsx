import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { LanguageProvider } from '@/context/language';
import { NetworkProvider } from '@/context/network';
import { ServicesProvider } from '@/context/services';
import { openPreferences } from '@/lib/preferences';
import type { Services } from '@/lib/services';

const INSETS = { top: 24, right: 0, bottom: 0, left: 0 };

beforeEach(() => AsyncStorage.clear());

/** Renders `element` in the stored language, or else in English, with no backend. */
export async function renderComponent(element, { isConnected = true } = {}) {
  const preferences = await openPreferences();
  const services = {
    network: {
      watchConnection(onChange) {
        onChange(isConnected);
        return () => {};
      },
    },
  } as Services;

  function Providers({ children }) {
    return (
      <ServicesProvider services={services}>
        <NetworkProvider>
          <LanguageProvider preferences={preferences}>
            <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
          </LanguageProvider>
        </NetworkProvider>
      </ServicesProvider>
    );
  }

  render(element, { wrapper: Providers });
}
