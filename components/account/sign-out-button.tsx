import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SheetButton } from '@/components/ui/sheet-button';
import { useSignOut } from '@/hooks/use-sign-out';

export function SignOutButton({ hasUnsentWork }: { hasUnsentWork?: boolean }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <SheetButton
      variant="danger"
      icon="signOut"
      label={t('profile.signOut')}
      renderSheet={(closeSheet) => (
        <Sheet
          title={t('profile.signOutTitle')}
          description={t('profile.signOutText')}
          error={signOut.error}
          onClose={closeSheet}
          footer={
            <Button
              variant="danger"
              label={t('profile.signOutConfirm')}
              isLoading={signOut.isPending}
              onPress={signOut.mutate}
            />
          }
        >
          {hasUnsentWork && <Notice tone="warning" text={t('profile.signOutUnsent')} />}
        </Sheet>
      )}
    />
  );
}
