import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '@/components/account/language-switch';
import { DobField } from '@/components/onboarding/dob-field';
import { OnboardingScreen } from '@/components/onboarding/onboarding-screen';
import { RejectionNotice } from '@/components/onboarding/rejection-notice';
import { getWorkValues, WorkFields } from '@/components/profile/work-fields';
import { FieldFrame } from '@/components/ui/field-frame';
import { FormErrorSummary } from '@/components/ui/form-error-summary';
import { NetworkButton } from '@/components/ui/network-button';
import { PageHeading } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { useWorker } from '@/context/worker-session';
import { parseFullName, parseOrThrow } from '@/domain/parsers';
import { useUpdateWorker } from '@/hooks/use-update-worker';

export default function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const worker = useWorker();
  const form = useForm({
    defaultValues: { ...getWorkValues(worker), name: worker.name ?? '', dob: worker.dob },
  });
  const updateWorker = useUpdateWorker();

  const submitForm = form.handleSubmit((values) =>
    updateWorker.mutate(
      { ...values, name: parseOrThrow(parseFullName, values.name) },
      { onSuccess: () => router.navigate('/payout-setup') },
    ),
  );

  return (
    <OnboardingScreen
      stepNumber={1}
      error={updateWorker.error}
      footer={
        <>
          <FormErrorSummary control={form.control} />
          <NetworkButton
            label={t('common.continue')}
            isLoading={updateWorker.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <PageHeading title={t('profile.setupTitle')} description={t('profile.setupText')} />
      <RejectionNotice />
      <FormProvider {...form}>
        <TextField
          control={form.control}
          name="name"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
          parser={parseFullName}
          autoCapitalize="words"
          autoComplete="name"
        />
        <DobField />
        <WorkFields />
      </FormProvider>
      <FieldFrame label={t('profile.language')}>
        <LanguageSwitch />
      </FieldFrame>
    </OnboardingScreen>
  );
}
