import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useServices } from '@/context/services';
import type { LocationAccess } from '@/hooks/use-location-access';
import { usePermission } from '@/hooks/use-permission';

export function LocationNotice({ access }: { access: LocationAccess }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const { requestPermission } = usePermission('location');
  if (access === 'granted' || access === 'loading') return null;

  const actions = {
    undetermined: { label: t('location.allow'), onPress: requestPermission },
    denied: { label: t('common.openSettings'), onPress: () => links.openAppSettings() },
    switched_off: { label: t('common.openSettings'), onPress: () => links.openLocationSettings() },
  };
  return (
    <Notice
      tone={access === 'undetermined' ? 'brand' : 'warning'}
      icon="location"
      text={t(`location.${access}`)}
      action={actions[access]}
    />
  );
}
