import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Logo } from '@/components/brand/logo';
import { ContentBar } from '@/components/ui/app-bar';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

export function BrandBar({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <ContentBar>
      <Logo size={36} />
      <Column grows>
        <Text role="heading" variant="heading">
          {t('common.appName')}
        </Text>
      </Column>
      {children}
    </ContentBar>
  );
}
