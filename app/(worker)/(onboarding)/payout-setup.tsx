import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApplicationGate } from '@/components/onboarding/application-gate';
import { OnboardingScreen } from '@/components/onboarding/onboarding-screen';
import { RejectionNotice } from '@/components/onboarding/rejection-notice';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Column } from '@/components/ui/layout';
import { NetworkButton } from '@/components/ui/network-button';
import { PageHeading } from '@/components/ui/section';
import { PayoutFields, usePayoutForm } from '@/components/wallet/payout-form';
import { PayoutMethodCard } from '@/components/wallet/payout-method-card';
import { useWorker } from '@/context/worker-session';

function PayoutStep(): ReactNode {
  const { t } = useTranslation();
  const { payoutMethodId } = useWorker();
  const [isEditing, setIsEditing] = useState(payoutMethodId === null);

  function openNextStep(): void {
    setIsEditing(false);
    router.navigate('/verification');
  }

  const { form, isDirty, saveMethod, submitForm, clearForm } = usePayoutForm(openNextStep);

  function cancelChange(): void {
    clearForm();
    setIsEditing(false);
  }

  return (
    <OnboardingScreen
      stepNumber={2}
      error={saveMethod.error}
      footer={
        <NetworkButton
          label={t('common.continue')}
          isLoading={saveMethod.isPending}
          onPress={isEditing ? submitForm : openNextStep}
        />
      }
    >
      <PageHeading title={t('payout.setupTitle')} description={t('payout.ownAccount')} />
      <RejectionNotice />
      {isEditing || payoutMethodId === null ? (
        <FormProvider {...form}>
          <PayoutFields />
        </FormProvider>
      ) : (
        <Column gap="cards">
          <PayoutMethodCard methodId={payoutMethodId} />
          <Button
            variant="secondary"
            label={t('payout.change')}
            onPress={() => setIsEditing(true)}
          />
        </Column>
      )}
      {isEditing && payoutMethodId !== null && !saveMethod.isPending && (
        <Button variant="plain" label={t('common.cancel')} onPress={cancelChange} />
      )}
      <DiscardGuard hasInput={isDirty} />
    </OnboardingScreen>
  );
}

export default function PayoutSetupScreen(): ReactNode {
  return <ApplicationGate stepNumber={2}>{() => <PayoutStep />}</ApplicationGate>;
}
