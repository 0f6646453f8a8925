import { usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepBar } from '@/components/ui/app-bar';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Screen } from '@/components/ui/screen';
import { PageHeading } from '@/components/ui/section';
import type { RequestOf } from '@/domain/callables';
import { generateProofCode } from '@/lib/proof-code';
import { goBack } from '@/lib/routes';

import { LocationFields } from './location-fields';
import { ReviewScreen } from './review-screen';
import { parseTaskValues, type TaskValues } from './task-values';
import { TermsFields } from './terms-fields';

const STEP_COUNT = 3;

type PostRequest = RequestOf<'postTask'>;

/** Unchanged values keep `previous`, so that a post whose response was lost is not made twice. */
function createRequest(values: TaskValues, previous: PostRequest | null): PostRequest {
  const draft = parseTaskValues(values);
  if (previous && JSON.stringify({ ...previous, ...draft }) === JSON.stringify(previous)) {
    return previous;
  }
  const proofCode = values.proofType === 'code' ? generateProofCode() : null;
  return { ...draft, proofCode, requestId: randomUUID() };
}

/** Three steps on one route. Going back, by any means, returns to the previous step. */
export function TaskForm({ defaultValues }: { defaultValues: TaskValues }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const [page, setPage] = useState<'location' | 'terms' | 'review'>('location');
  const [request, setRequest] = useState<PostRequest | null>(null);
  usePreventRemove(page === 'terms', () => setPage('location'));

  function renderHeader(stepNumber: number): ReactNode {
    return (
      <StepBar
        title={t('newTask.title')}
        stepNumber={stepNumber}
        stepCount={STEP_COUNT}
        onBack={goBack}
      />
    );
  }

  if (page === 'review' && request !== null) {
    return (
      <ReviewScreen
        request={request}
        header={renderHeader(STEP_COUNT)}
        onBack={() => setPage('terms')}
      />
    );
  }

  const isFirstPage = page === 'location';
  // `handleSubmit` validates only the fields that are mounted.
  const submitPage = form.handleSubmit((values) => {
    if (!isFirstPage) setRequest(createRequest(values, request));
    setPage(isFirstPage ? 'terms' : 'review');
  });
  return (
    <Screen
      key={page}
      header={renderHeader(isFirstPage ? 1 : 2)}
      footer={<Button label={t('common.continue')} onPress={submitPage} />}
    >
      <PageHeading title={t(`newTask.${page}Title`)} description={t(`newTask.${page}Text`)} />
      <FormProvider {...form}>{isFirstPage ? <LocationFields /> : <TermsFields />}</FormProvider>
      <DiscardGuard hasInput={isFirstPage && isDirty} />
    </Screen>
  );
}
