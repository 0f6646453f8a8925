import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountStatus } from '@/components/profile/account-status';
import { Notice } from '@/components/ui/notice';
import { useWorker } from '@/context/worker-session';

export function AccountNotice(): ReactNode {
  const { t } = useTranslation();
  const status = useAccountStatus(useWorker());
  return (
    <Notice
      {...status}
      action={{ label: t('home.viewStatus'), onPress: () => router.navigate('/review-status') }}
    />
  );
}
