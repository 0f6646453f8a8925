import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/ui/discard-guard';
import { NetworkButton } from '@/components/ui/network-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { PageHeading, Section } from '@/components/ui/section';
import { PayoutFields, usePayoutForm } from '@/components/wallet/payout-form';
import { PayoutMethodCard } from '@/components/wallet/payout-method-card';
import { useToast } from '@/context/toast';
import { useWorkerSession } from '@/context/worker-session';

export default function PayoutMethodScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { worker, wallet } = useWorkerSession();
  const { control, isDirty, saveMethod, submitForm } = usePayoutForm(() =>
    showToast(t('common.saved')),
  );
  const canChange = wallet.openWithdrawalId === null;

  return (
    <Screen
      title={t('payout.title')}
      error={saveMethod.error}
      footer={
        canChange && (
          <NetworkButton
            label={t('common.save')}
            isLoading={saveMethod.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      {worker.payoutMethodId !== null && (
        <Section title={t('payout.current')}>
          <PayoutMethodCard methodId={worker.payoutMethodId} />
        </Section>
      )}
      {canChange ? (
        <>
          <PageHeading title={t('payout.change')} description={t('payout.ownAccount')} />
          <PayoutFields control={control} />
          <DiscardGuard hasInput={isDirty} />
        </>
      ) : (
        <Notice tone="info" text={t('payout.lockedByWithdrawal')} />
      )}
    </Screen>
  );
}
