import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ContactCard } from '@/components/support/contact-card';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { NetworkButton } from '@/components/ui/network-button';
import { Notice } from '@/components/ui/notice';
import { ResultView } from '@/components/ui/result-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { parseMessage, parseOrThrow } from '@/domain/parsers';
import { useCreateTicket } from '@/hooks/use-create-ticket';

export default function NewTicketScreen(): ReactNode {
  const { t } = useTranslation();
  const { taskId = null } = useLocalSearchParams<{ taskId?: string }>();
  const { control, handleSubmit } = useForm({ defaultValues: { message: '' } });
  const { isDirty } = useFormState({ control });
  const createTicket = useCreateTicket(taskId);

  if (createTicket.isSuccess) {
    return (
      <Screen
        title={t('support.title')}
        footer={
          <Button
            label={t('support.viewTickets')}
            onPress={() => router.replace('/profile/tickets')}
          />
        }
      >
        <ResultView
          icon="success"
          tone="success"
          title={t('support.sentTitle')}
          text={t('support.sentText')}
        />
      </Screen>
    );
  }

  const submitForm = handleSubmit(({ message }) =>
    createTicket.mutate(parseOrThrow(parseMessage, message)),
  );
  return (
    <Screen
      title={t('support.title')}
      error={createTicket.error}
      footer={
        <NetworkButton
          label={t('support.send')}
          isLoading={createTicket.isPending}
          onPress={submitForm}
        />
      }
    >
      {taskId !== null && <Notice tone="brand" icon="tasks" text={t('support.taskAttached')} />}
      <TextField
        control={control}
        name="message"
        label={t('support.message')}
        hint={t('support.messageHint')}
        parser={parseMessage}
        multiline
      />
      <Section title={t('support.urgent')}>
        <ContactCard />
      </Section>
      <DiscardGuard hasInput={isDirty} />
    </Screen>
  );
}
