import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { NetworkButton } from '@/components/ui/network-button';
import { Notice } from '@/components/ui/notice';
import { ResultView } from '@/components/ui/result-view';
import { Screen } from '@/components/ui/screen';
import { PageHeading, Section } from '@/components/ui/section';
import { PayoutFields, usePayoutForm } from '@/components/wallet/payout-form';
import { PayoutMethodCard } from '@/components/wallet/payout-method-card';
import { useWorkerSession } from '@/context/worker-session';
import { goBack } from '@/lib/routes';

export default function PayoutMethodScreen(): ReactNode {
  const { t } = useTranslation();

  const { worker, wallet } = useWorkerSession();
  const { form, isDirty, saveMethod, submitForm } = usePayoutForm();
  const canChange = wallet.openWithdrawalId === null;

  if (saveMethod.isSuccess) {
    return (
      <Screen title={t('payout.title')} footer={<Button label={t('common.ok')} onPress={goBack} />}>
        <ResultView
          icon="success"
          tone="success"
          title={t('common.saved')}
          text={t('payout.savedText')}
        />
        {worker.payoutMethodId !== null && <PayoutMethodCard methodId={worker.payoutMethodId} />}
      </Screen>
    );
  }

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
          <FormProvider {...form}>
            <PayoutFields />
          </FormProvider>
          <DiscardGuard hasInput={isDirty} />
        </>
      ) : (
        <Notice tone="info" text={t('payout.lockedByWithdrawal')} />
      )}
    </Screen>
  );
}
