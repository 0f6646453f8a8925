import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';

import { LanguageProvider } from '@/context/language';
import { NetworkProvider } from '@/context/network';
import { ServicesProvider } from '@/context/services';
import { openPreferences } from '@/lib/preferences';
import type { Services } from '@/lib/services';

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
          <LanguageProvider preferences={preferences}>{children}</LanguageProvider>
        </NetworkProvider>
      </ServicesProvider>
    );
  }

  render(element, { wrapper: Providers });
}
