import { type Href, router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { SignOutButton } from '@/components/account/sign-out-button';
import { HelpButton } from '@/components/support/help-button';
import { StepBar } from '@/components/ui/app-bar';
import { Screen } from '@/components/ui/screen';

const STEP_ROUTES: Href[] = ['/profile-setup', '/payout-setup', '/verification'];

type Props = ComponentProps<typeof Screen> & { stepNumber: 1 | 2 | 3 };

export function OnboardingScreen({ stepNumber, ...screenProps }: Props): ReactNode {
  const previousRoute = STEP_ROUTES[stepNumber - 2];
  return (
    <Screen
      {...screenProps}
      header={
        <StepBar
          stepNumber={stepNumber}
          stepCount={STEP_ROUTES.length}
          // After a restart the previous step is not in the history; `dismissTo` then opens it.
          onBack={previousRoute ? () => router.dismissTo(previousRoute) : undefined}
          accessory={
            <HelpButton>
              <SignOutButton />
            </HelpButton>
          }
        />
      }
    />
  );
}
