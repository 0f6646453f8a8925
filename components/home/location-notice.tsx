import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useServices } from '@/context/services';
import { useLocationAccess } from '@/hooks/use-location-access';
import { usePermission } from '@/hooks/use-permission';

/** Explains what prevents an exact location, and opens the setting that fixes it. */
export function LocationNotice(): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const access = useLocationAccess();
  const { requestPermission, requestOrOpenSettings } = usePermission('location');
  if (access === 'granted' || access === 'loading') return null;

  const label = t('common.openSettings');
  const actions = {
    undetermined: { label: t('location.allow'), onPress: requestPermission },
    denied: { label, onPress: requestOrOpenSettings },
    approximate: { label, onPress: () => links.openAppSettings() },
    switched_off: { label, onPress: () => links.openLocationSettings() },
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
