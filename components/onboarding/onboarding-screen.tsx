import { type Href, router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpButton } from '@/components/support/help-button';
import { StepBar } from '@/components/ui/app-bar';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useWorker } from '@/context/worker-session';
import { useSignOut } from '@/hooks/use-sign-out';

const STEP_ROUTES: Href[] = ['/profile-setup', '/payout-setup', '/verification'];

type Props = ComponentProps<typeof Screen> & { stepNumber: 1 | 2 | 3 };

export function OnboardingScreen({ stepNumber, ...screenProps }: Props): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const exitRoute = useWorker().status === 'rejected' ? '/home' : undefined;
  const previousRoute = STEP_ROUTES[stepNumber - 2] ?? exitRoute;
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
              <ErrorNotice error={signOut.error} />
              <Button
                variant="danger"
                icon="signOut"
                label={t('profile.signOut')}
                isLoading={signOut.isPending}
                onPress={signOut.mutate}
              />
            </HelpButton>
          }
        />
      }
    />
  );
}
