import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconLabel } from '@/components/ui/icon-label';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { formatRupees } from '@/domain/money';
import type { Wallet } from '@/domain/wallet';

export function BalanceCard({
  wallet,
  children,
}: {
  wallet: Wallet;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="hero">
      <Column>
        <Text color="onPrimary">{t('wallet.balance')}</Text>
        <Text variant="amount" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {formatRupees(wallet.balancePaise)}
        </Text>
        <IconLabel
          icon="pending"
          color="onPrimary"
          label={t('wallet.pending', { amount: formatRupees(wallet.pendingPaise) })}
        />
      </Column>
      {children}
    </Card>
  );
}
