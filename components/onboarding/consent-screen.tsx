import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivacySummary } from '@/components/support/privacy-summary';
import { Button } from '@/components/ui/button';
import { PageHeading } from '@/components/ui/section';

import { OnboardingScreen } from './onboarding-screen';

type Props = { stepNumber: 2 | 3; onConsent(): void };

export function ConsentScreen({ stepNumber, onConsent }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <OnboardingScreen
      stepNumber={stepNumber}
      footer={<Button label={t('verification.consent')} onPress={onConsent} />}
    >
      <PageHeading
        title={t('verification.consentTitle')}
        description={t('verification.consentText')}
      />
      <PrivacySummary />
    </OnboardingScreen>
  );
}
