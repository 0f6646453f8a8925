import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NetworkButton } from '@/components/ui/network-button';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { parseOrThrow, parsePhone } from '@/domain/parsers';
import { useFindWorker } from '@/hooks/use-find-worker';
import { getStaffRoute } from '@/lib/routes';

export default function FindWorkerScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } });
  const findWorker = useFindWorker();
  const submitForm = handleSubmit(({ phone }) =>
    findWorker.mutate(parseOrThrow(parsePhone, phone), {
      onSuccess: (workerId) => router.push(getStaffRoute('workers', workerId)),
    }),
  );

  return (
    <Screen
      title={t('staff.findWorker')}
      error={findWorker.error}
      footer={
        <NetworkButton
          icon="search"
          label={t('staff.search')}
          isLoading={findWorker.isPending}
          onPress={submitForm}
        />
      }
    >
      <TextField
        control={control}
        name="phone"
        label={t('signIn.phone')}
        hint={t('staff.searchHint')}
        prefix="+91"
        parser={parsePhone}
        inputMode="tel"
        autoComplete="off"
        autoFocus
        returnKeyType="search"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
