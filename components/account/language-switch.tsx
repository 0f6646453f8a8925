import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionGroup } from '@/components/ui/option-group';
import { useLanguage } from '@/context/language';
import { type Language, LANGUAGES } from '@/domain/languages';

// Each name is in its own language, so that a reader of any of them can find theirs.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'EN', hi: 'हिं', hinglish: 'Hinglish' };

export function LanguageSwitch(): ReactNode {
  const { t } = useTranslation();
  const { language, chooseLanguage } = useLanguage();
  return (
    <OptionGroup
      variant="chip"
      label={t('profile.language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      selectedValues={[language]}
      onSelect={chooseLanguage}
    />
  );
}
