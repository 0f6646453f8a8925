import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandBar } from '@/components/app/brand-bar';
import { useAccountStatus } from '@/components/profile/account-status';
import { HelpButton } from '@/components/support/help-button';
import { Button } from '@/components/ui/button';
import { ResultView } from '@/components/ui/result-view';
import { Screen } from '@/components/ui/screen';
import { useWorker } from '@/context/worker-session';
import { getApplicationError } from '@/domain/worker';
import { usePermission } from '@/hooks/use-permission';
import { goHome } from '@/lib/routes';

export default function ReviewStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const worker = useWorker();
  const status = useAccountStatus(worker);
  const push = usePermission('push');
  const canApply = getApplicationError(worker) === null;

  return (
    <Screen
      header={
        <BrandBar>
          <HelpButton />
        </BrandBar>
      }
      footer={
        <>
          {worker.status === 'pending_review' && push.status === 'undetermined' && (
            <Button
              variant="secondary"
              icon="notification"
              label={t('status.notifyMe')}
              onPress={push.requestPermission}
            />
          )}
          <Button
            variant={canApply ? 'plain' : 'primary'}
            label={t('common.goHome')}
            onPress={goHome}
          />
          {canApply && (
            <Button label={t('status.resubmit')} onPress={() => router.replace('/profile-setup')} />
          )}
        </>
      }
    >
      <ResultView {...status} />
    </Screen>
  );
}
