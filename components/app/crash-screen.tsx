import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { BrandBar } from '@/components/app/brand-bar';
import { Button } from '@/components/ui/button';
import { ResultView } from '@/components/ui/result-view';
import { Screen } from '@/components/ui/screen';
import { getDeviceLanguage } from '@/lib/device-language';
import { createI18n } from '@/lib/i18n';
import { openPreferences } from '@/lib/preferences';

/** The error boundary's screen. It replaces the providers, so it reads the language itself. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const [i18n, setI18n] = useState(() => createI18n(getDeviceLanguage()));
  const { t } = i18n;

  useEffect(() => {
    openPreferences()
      .then((store) => setI18n(createI18n(store.getState().language ?? getDeviceLanguage())))
      // Unreadable preferences can be the cause of the crash. The phone's language then remains.
      .catch(() => null);
  }, []);

  return (
    <I18nextProvider i18n={i18n}>
      <Screen header={<BrandBar />} footer={<Button label={t('common.retry')} onPress={retry} />}>
        <ResultView
          icon="warning"
          tone="warning"
          title={t('common.crashTitle')}
          text={t('common.crashText')}
        />
      </Screen>
    </I18nextProvider>
  );
}
