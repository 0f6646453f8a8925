import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DiscardGuard } from '@/components/ui/discard-guard';
import { FieldFrame } from '@/components/ui/field-frame';
import { NetworkButton } from '@/components/ui/network-button';
import { Notice } from '@/components/ui/notice';
import { OptionGroup } from '@/components/ui/option-group';
import { PageHeading } from '@/components/ui/section';
import { Caption } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { ID_NUMBER_PARSERS, ID_PHOTO_FIELDS, ID_TYPES } from '@/domain/verification';
import { useCallable } from '@/hooks/use-callable';
import { isBlank } from '@/lib/forms';

import type { Application } from './application-gate';
import { IdPhotoField } from './id-photo-field';
import { OnboardingScreen } from './onboarding-screen';
import { RejectionNotice } from './rejection-notice';

export function VerificationForm({ draftStore, previous, consentedAt }: Application): ReactNode {
  const { t } = useTranslation();
  const { idType, idFrontKey, idBackKey, selfieKey } = useStore(draftStore);
  const { control, handleSubmit, clearErrors } = useForm({ defaultValues: { idNumber: '' } });
  const { isDirty, isSubmitted } = useFormState({ control });
  const submitVerification = useCallable('submitVerification');

  const isSubmitting = submitVerification.isPending || submitVerification.isSuccess;
  const previousNumber = previous?.idType === idType ? previous.idNumberMasked : null;
  const hasPhotos = idFrontKey !== null && idBackKey !== null && selfieKey !== null;
  const submitForm = handleSubmit(({ idNumber }) => {
    if (!hasPhotos) return;
    submitVerification.mutate({
      idType,
      idNumber: isBlank(idNumber) ? null : idNumber,
      idFrontKey,
      idBackKey,
      selfieKey,
      consentedAt,
    });
  });

  return (
    <OnboardingScreen
      stepNumber={3}
      error={submitVerification.error}
      footer={
        <>
          {isSubmitted && !hasPhotos && (
            <Caption color="danger" align="center">
              {t('verification.photosIncomplete')}
            </Caption>
          )}
          <NetworkButton
            label={t('verification.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <PageHeading title={t('verification.title')} description={t('verification.description')} />
      <RejectionNotice />
      <FieldFrame label={t('verification.idType')}>
        <OptionGroup
          variant="chip"
          label={t('verification.idType')}
          options={ID_TYPES.map((value) => ({ value, label: t(`idTypes.${value}`) }))}
          selectedValues={[idType]}
          onSelect={(value) => {
            clearErrors();
            void draftStore.updateState({ idType: value });
          }}
        />
      </FieldFrame>
      <TextField
        control={control}
        name="idNumber"
        label={t('verification.idNumber', { idType: t(`idTypes.${idType}`) })}
        hint={
          previousNumber
            ? t('verification.keepNumberHint', { previousNumber })
            : t('verification.idNumberHint')
        }
        parser={ID_NUMBER_PARSERS[idType]}
        isOptional={previousNumber !== null}
        inputMode={idType === 'aadhaar' ? 'numeric' : 'text'}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
      />
      {idType === 'aadhaar' && (
        <Notice tone="info" icon="privacy" text={t('verification.maskAadhaar')} />
      )}
      {ID_PHOTO_FIELDS.map((name) => (
        <IdPhotoField
          key={name}
          name={name}
          draftStore={draftStore}
          isFormSubmitted={isSubmitted}
        />
      ))}
      <DiscardGuard hasInput={isDirty && !isSubmitting} />
    </OnboardingScreen>
  );
}
