import type { ReactNode } from 'react';

import { ApplicationGate } from '@/components/onboarding/application-gate';
import { VerificationForm } from '@/components/onboarding/verification-form';

export default function VerificationScreen(): ReactNode {
  return (
    <ApplicationGate stepNumber={3}>
      {(application) => <VerificationForm {...application} />}
    </ApplicationGate>
  );
}
