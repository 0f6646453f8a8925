import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { NetworkButton } from '@/components/ui/network-button';
import { Sheet } from '@/components/ui/sheet';
import { useCallable } from '@/hooks/use-callable';

export function DeletionSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const requestDeletion = useCallable('requestDeletion', onClose);
  return (
    <Sheet
      title={t('privacy.confirmTitle')}
      description={t('privacy.confirmText')}
      error={requestDeletion.error}
      onClose={onClose}
      footer={
        <NetworkButton
          variant="danger"
          label={t('privacy.confirm')}
          isLoading={requestDeletion.isPending}
          onPress={() => requestDeletion.mutate({})}
        />
      }
    >
      <ListCard>
        <MenuRow
          icon="delete"
          tone="danger"
          title={t('privacy.deletedTitle')}
          description={t('privacy.deletedText')}
        />
        <MenuRow
          icon="history"
          tone="neutral"
          title={t('privacy.retainedTitle')}
          description={t('privacy.retainedText')}
        />
        <MenuRow
          icon="wallet"
          tone="success"
          title={t('privacy.balanceTitle')}
          description={t('privacy.balanceText')}
        />
      </ListCard>
    </Sheet>
  );
}
