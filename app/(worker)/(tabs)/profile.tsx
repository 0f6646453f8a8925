import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '@/components/account/language-switch';
import { SignOutButton } from '@/components/account/sign-out-button';
import { WorkerDetails, WorkerSummary } from '@/components/profile/worker-summary';
import { ListCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useWorker } from '@/context/worker-session';
import { useOutboxState } from '@/hooks/use-outbox';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const worker = useWorker();
  const { queue } = useOutboxState();

  return (
    <Screen isTab title={t('tabs.profile')}>
      <WorkerSummary worker={worker} />
      <ListCard>
        <MenuRow
          icon="history"
          title={t('history.title')}
          onPress={() => router.navigate('/tasks/history')}
        />
        <MenuRow
          icon="skills"
          tone="info"
          title={t('profile.work')}
          onPress={() => router.navigate('/profile/work')}
        />
        <MenuRow
          icon="bank"
          tone="success"
          title={t('payout.title')}
          onPress={() => router.navigate('/profile/payout-method')}
        />
        <MenuRow
          icon="support"
          tone="warning"
          title={t('support.helpAndSupport')}
          onPress={() => router.navigate('/profile/support')}
        />
        <MenuRow
          icon="privacy"
          tone="neutral"
          title={t('privacy.title')}
          onPress={() => router.navigate('/profile/privacy')}
        />
      </ListCard>
      <Section title={t('profile.language')}>
        <LanguageSwitch />
      </Section>
      <Section title={t('profile.details')}>
        <WorkerDetails worker={worker} />
      </Section>
      <SignOutButton hasUnsentWork={queue.length > 0} />
    </Screen>
  );
}
