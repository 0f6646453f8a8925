import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getWorkValues, WorkFields } from '@/components/profile/work-fields';
import { FormErrorSummary } from '@/components/ui/form-error-summary';
import { NetworkButton } from '@/components/ui/network-button';
import { Screen } from '@/components/ui/screen';
import { useToast } from '@/context/toast';
import { useWorker } from '@/context/worker-session';
import { useUpdateWorker } from '@/hooks/use-update-worker';
import { goBack } from '@/lib/routes';

export default function WorkDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useForm({ defaultValues: getWorkValues(useWorker()) });
  const updateWorker = useUpdateWorker();

  function confirmSave(): void {
    showToast(t('common.saved'));
    goBack();
  }

  return (
    <Screen
      title={t('profile.work')}
      error={updateWorker.error}
      footer={
        <>
          <FormErrorSummary control={form.control} />
          <NetworkButton
            label={t('common.save')}
            isLoading={updateWorker.isPending}
            onPress={form.handleSubmit((values) =>
              updateWorker.mutate(values, { onSuccess: confirmSave }),
            )}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <WorkFields />
      </FormProvider>
    </Screen>
  );
}
