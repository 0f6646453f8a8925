import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

export function AdjustButton(params: { taskId: string; workerId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="add"
      label={t('adjust.title')}
      onPress={() => router.push({ pathname: '/staff/adjust', params })}
    />
  );
}
