import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { useServices } from '@/context/services';
import { useOpenUrl } from '@/hooks/use-open-url';

export function ContactCard(): ReactNode {
  const { t } = useTranslation();
  const { supportPhone, supportEmail } = useServices().operator;
  const openUrl = useOpenUrl();
  return (
    <ListCard>
      <MenuRow
        icon="phone"
        tone="success"
        title={t('support.call')}
        description={supportPhone}
        onPress={() => openUrl(`tel:${supportPhone.replace(/\s/g, '')}`)}
      />
      <MenuRow
        icon="email"
        tone="info"
        title={t('support.email')}
        description={supportEmail}
        onPress={() => openUrl(`mailto:${supportEmail}`)}
      />
    </ListCard>
  );
}
