import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { useWorkerSession } from '@/context/worker-session';
import { formatRupees } from '@/domain/money';
import { getIndiaDate, MINUTE_MS } from '@/domain/time';
import { getEarningsPaise } from '@/domain/wallet';
import { useNow } from '@/hooks/use-now';

function openWallet(): void {
  router.navigate('/wallet');
}

export function EarningsSummary(): ReactNode {
  const { t } = useTranslation();
  const { wallet } = useWorkerSession();
  const today = getIndiaDate(useNow(MINUTE_MS));
  return (
    <Row gap="cards" align="stretch">
      <Card grows variant="primary" onPress={openWallet}>
        <Column>
          <Caption color="onPrimary">{t('home.today')}</Caption>
          <Text variant="heading" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
            {formatRupees(getEarningsPaise(wallet, today))}
          </Text>
        </Column>
      </Card>
      <Card grows onPress={openWallet}>
        <Column>
          <Caption>{t('wallet.balance')}</Caption>
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {formatRupees(wallet.balancePaise)}
          </Text>
        </Column>
      </Card>
    </Row>
  );
}
