import { createContext, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import type { Language } from '@/domain/languages';
import { getDeviceLanguage } from '@/lib/device-language';
import { createFormatters, type Formatters } from '@/lib/formatters';
import { createI18n } from '@/lib/i18n';
import type { Preferences } from '@/lib/preferences';
import type { PersistedStore } from '@/lib/storage';

import { useRequiredContext } from './use-required-context';

type Props = { preferences: PersistedStore<Preferences>; children: ReactNode };

interface LanguageState {
  language: Language;
  /** False while `language` is only the phone's default. */
  isChosen: boolean;
  formatters: Formatters;
  chooseLanguage(language: Language): void;
}

const LanguageContext = createContext<LanguageState | null>(null);

export function LanguageProvider({ preferences, children }: Props): ReactNode {
  const chosenLanguage = useStore(preferences, (state) => state.language);
  const language = chosenLanguage ?? getDeviceLanguage();
  const isChosen = chosenLanguage !== null;
  const i18n = useMemo(() => createI18n(language), [language]);
  const state = useMemo<LanguageState>(
    () => ({
      language,
      isChosen,
      formatters: createFormatters(i18n.t, language),
      chooseLanguage: (choice) => void preferences.updateState({ language: choice }),
    }),
    [i18n, language, isChosen, preferences],
  );

  return (
    <LanguageContext value={state}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): LanguageState {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}

export function useFormatters(): Formatters {
  return useLanguage().formatters;
}
