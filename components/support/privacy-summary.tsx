import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';

export function PrivacySummary(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <MenuRow
        icon="idCard"
        title={t('privacy.collectedTitle')}
        description={t('privacy.collectedText')}
      />
      <MenuRow
        icon="info"
        title={t('privacy.purposeTitle')}
        description={t('privacy.purposeText')}
      />
      <MenuRow
        icon="privacy"
        title={t('privacy.sharedTitle')}
        description={t('privacy.sharedText')}
      />
      <MenuRow
        icon="delete"
        title={t('privacy.deletionTitle')}
        description={t('privacy.deletionText')}
      />
    </ListCard>
  );
}
