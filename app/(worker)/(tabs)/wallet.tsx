import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { NetworkButton } from '@/components/ui/network-button';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { BalanceCard } from '@/components/wallet/balance-card';
import { LedgerRow } from '@/components/wallet/ledger-row';
import { WeekChart } from '@/components/wallet/week-chart';
import { useWorkerSession } from '@/context/worker-session';
import { usePagedList } from '@/hooks/use-paged-list';
import { queryLedger } from '@/lib/api/wallet';
import { getLedgerRoute, getWithdrawalRoute } from '@/lib/routes';

export default function WalletScreen(): ReactNode {
  const { t } = useTranslation();
  const { wallet } = useWorkerSession();
  const { workerId, openWithdrawalId } = wallet;
  const ledgerQuery = usePagedList(queryLedger(workerId));

  return (
    <ScreenFrame isTab title={t('tabs.wallet')}>
      <PagedList
        query={ledgerQuery}
        renderItem={(entry) => <LedgerRow entry={entry} href={getLedgerRoute(entry)} />}
        emptyIcon="wallet"
        emptyText={t('wallet.empty')}
        header={
          <Column gap="sections">
            <Column gap="cards">
              <BalanceCard wallet={wallet}>
                {openWithdrawalId === null ? (
                  <NetworkButton
                    variant="inverse"
                    label={t('withdraw.title')}
                    onPress={() => router.navigate('/wallet/withdraw')}
                  />
                ) : (
                  <Button
                    variant="inverse"
                    label={t('wallet.trackWithdrawal')}
                    onPress={() => router.navigate(getWithdrawalRoute(openWithdrawalId))}
                  />
                )}
              </BalanceCard>
              <WeekChart wallet={wallet} />
            </Column>
            <Text role="heading" variant="title">
              {t('wallet.ledger')}
            </Text>
          </Column>
        }
      />
    </ScreenFrame>
  );
}
