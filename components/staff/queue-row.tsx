import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/components/ui/icons';
import { MenuRow } from '@/components/ui/menu-row';
import { Tag } from '@/components/ui/tag';
import { useIsConnected } from '@/context/network';
import { useQueueCount } from '@/hooks/use-counts';
import type { QueueName } from '@/lib/api/queues';
import { getErrorCode } from '@/lib/errors';

export function QueueRow({ name, icon }: { name: QueueName; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  const { data: itemCount, error } = useQueueCount(name);
  const isConnected = useIsConnected();
  const counter =
    itemCount === undefined ? (
      <ActivityIndicator aria-busy />
    ) : (
      <Tag label={String(itemCount)} tone={itemCount > 0 ? 'brand' : 'neutral'} />
    );
  return (
    <MenuRow
      icon={icon}
      title={t(`queues.${name}.title`)}
      // With no network, the offline banner gives the cause.
      description={error && isConnected ? t(`errors.${getErrorCode(error)}`) : undefined}
      accessory={error ? undefined : counter}
      onPress={() => router.navigate(`/staff/${name}`)}
    />
  );
}
