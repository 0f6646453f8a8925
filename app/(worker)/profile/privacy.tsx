import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionSheet } from '@/components/support/deletion-sheet';
import { PrivacySummary } from '@/components/support/privacy-summary';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SheetButton } from '@/components/ui/sheet-button';
import { useWorker } from '@/context/worker-session';

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const isDeleting = useWorker().deletionRequestedAt !== null;
  return (
    <Screen
      title={t('privacy.title')}
      footer={
        !isDeleting && (
          <SheetButton
            variant="danger"
            icon="delete"
            label={t('privacy.delete')}
            renderSheet={(closeSheet) => <DeletionSheet onClose={closeSheet} />}
          />
        )
      }
    >
      {isDeleting && (
        <Notice
          tone="warning"
          title={t('status.deleting.title')}
          text={t('status.deleting.text')}
        />
      )}
      <PrivacySummary />
    </Screen>
  );
}
