import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '@/components/account/language-switch';
import { SignOutButton } from '@/components/account/sign-out-button';
import { BrandBar } from '@/components/app/brand-bar';
import { QueueRow } from '@/components/staff/queue-row';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';

export default function StaffHomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <BrandBar>
          <Tag label={t('staff.badge')} tone="brand" />
        </BrandBar>
      }
      footer={
        <Button
          icon="add"
          label={t('newTask.title')}
          onPress={() => router.navigate('/staff/tasks/new')}
        />
      }
    >
      <Section title={t('staff.queues')}>
        <ListCard>
          <QueueRow name="profiles" icon="idCard" />
          <QueueRow name="proofs" icon="photo" />
          <QueueRow name="withdrawals" icon="bank" />
          <QueueRow name="tickets" icon="message" />
          <QueueRow name="overdue" icon="clock" />
        </ListCard>
        <ListCard>
          <MenuRow
            icon="tasks"
            tone="info"
            title={t('staff.tasks')}
            onPress={() => router.navigate('/staff/tasks')}
          />
          <MenuRow
            icon="search"
            tone="info"
            title={t('staff.findWorker')}
            onPress={() => router.navigate('/staff/workers')}
          />
        </ListCard>
      </Section>
      <Section title={t('profile.language')}>
        <LanguageSwitch />
      </Section>
      <SignOutButton />
    </Screen>
  );
}
