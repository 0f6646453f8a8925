import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { ResultView } from '@/components/ui/result-view';
import { Screen } from '@/components/ui/screen';
import { PayoutMethodCard } from '@/components/wallet/payout-method-card';
import {
  getWithdrawalPhase,
  PHASE_STYLES,
  WithdrawalReceipt,
} from '@/components/wallet/withdrawal-receipt';
import { useFormatters } from '@/context/language';
import { useServices } from '@/context/services';
import { formatRupees } from '@/domain/money';
import type { Withdrawal } from '@/domain/withdrawal';
import { requireData } from '@/hooks/query-state';
import { useDocument } from '@/hooks/use-listener';

function WithdrawalStatus({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const { t } = useTranslation();
  const { formatPayoutTime } = useFormatters();
  const { payoutWorkingDays } = useServices().operator;
  const phase = getWithdrawalPhase(withdrawal);
  const variables = {
    amount: formatRupees(withdrawal.amountPaise),
    payoutTime: formatPayoutTime(payoutWorkingDays),
  };
  return (
    <>
      <ResultView
        {...PHASE_STYLES[phase]}
        title={t(`withdrawal.${phase}.title`, variables)}
        text={t(`withdrawal.${phase}.text`, variables)}
      />
      <Column gap="cards">
        <WithdrawalReceipt withdrawal={withdrawal} />
        <PayoutMethodCard methodId={withdrawal.methodId} />
      </Column>
    </>
  );
}

export default function WithdrawalScreen(): ReactNode {
  const { t } = useTranslation();
  const { withdrawalId } = useLocalSearchParams<{ withdrawalId: string }>();
  const withdrawalQuery = requireData(useDocument('withdrawals', withdrawalId));
  return (
    <Screen
      title={t('ledgerKinds.withdrawal')}
      footer={
        <>
          {withdrawalQuery.data?.status === 'failed' && (
            <Button
              variant="secondary"
              label={t('payout.change')}
              onPress={() => router.navigate('/profile/payout-method')}
            />
          )}
          <Button
            label={t('withdrawal.backToWallet')}
            onPress={() => router.dismissTo('/wallet')}
          />
        </>
      }
    >
      <QueryView query={withdrawalQuery}>
        {(withdrawal) => <WithdrawalStatus withdrawal={withdrawal} />}
      </QueryView>
    </Screen>
  );
}
