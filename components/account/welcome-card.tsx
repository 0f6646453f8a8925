import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

const BENEFITS = ['payUpFront', 'noShifts', 'noFee'] as const;

export function WelcomeCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="hero">
      <Text role="heading" variant="appBar" color="onPrimary">
        {t('signIn.title')}
      </Text>
      <Column gap="inline">
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Icon name="success" color="onPrimary" weight="fill" />
            <Text color="onPrimary">{t(`signIn.${benefit}`)}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
