import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentBar } from '@/components/ui/app-bar';
import { Avatar } from '@/components/ui/avatar';
import { IconLabel } from '@/components/ui/icon-label';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/context/language';
import { useWorker } from '@/context/worker-session';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { formatCity } = useFormatters();
  const { name, city } = useWorker();
  return (
    <ContentBar>
      <Avatar name={name} />
      <Column grows>
        <Text role="heading" variant="title" numberOfLines={1}>
          {name ? t('home.greeting', { name }) : t('common.appName')}
        </Text>
        {city && <IconLabel icon="location" label={formatCity(city)} />}
      </Column>
    </ContentBar>
  );
}
