import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactCard } from '@/components/support/contact-card';
import { FaqRow } from '@/components/support/faq-row';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { MenuRow } from '@/components/ui/menu-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useFormatters } from '@/context/language';
import { useServices } from '@/context/services';

const FAQ_TOPICS = ['fee', 'shifts', 'skip', 'pay'] as const;

export default function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPayoutTime } = useFormatters();
  const payoutTime = formatPayoutTime(useServices().operator.payoutWorkingDays);

  return (
    <Screen
      title={t('support.helpAndSupport')}
      footer={
        <Button
          icon="message"
          label={t('support.write')}
          onPress={() => router.navigate('/profile/new-ticket')}
        />
      }
    >
      <Column gap="cards">
        <ContactCard />
        <ListCard>
          <MenuRow
            icon="message"
            title={t('support.tickets')}
            onPress={() => router.navigate('/profile/tickets')}
          />
        </ListCard>
      </Column>
      <Section title={t('support.faq')}>
        <ListCard>
          {FAQ_TOPICS.map((topic) => (
            <FaqRow
              key={topic}
              question={t(`faq.${topic}.question`)}
              explanation={t(`faq.${topic}.explanation`, { payoutTime })}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
