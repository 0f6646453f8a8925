import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/choice-field';
import { TextField } from '@/components/ui/text-field';
import { useFormatters } from '@/context/language';
import { parseMinutes, parsePhone, parseRupees } from '@/domain/parsers';
import { getTaskPayError, PROOF_TYPES } from '@/domain/task';

import { StepFields } from './step-fields';
import { EXPIRY_OPTIONS_MINUTES, type TaskValues } from './task-values';

export function TermsFields(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { control } = useFormContext<TaskValues>();
  return (
    <>
      <TextField
        control={control}
        name="pay"
        label={t('newTask.pay')}
        hint={t('newTask.payHint')}
        prefix="₹"
        parser={parseRupees}
        getValueError={getTaskPayError}
        inputMode="decimal"
        hasNextField
      />
      <TextField
        control={control}
        name="estMinutes"
        label={t('newTask.estMinutes')}
        parser={parseMinutes}
        inputMode="numeric"
      />
      <ChoiceField
        control={control}
        name="expiresInMinutes"
        variant="chip"
        label={t('newTask.expiry')}
        options={EXPIRY_OPTIONS_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
      />
      <ChoiceField
        control={control}
        name="proofType"
        variant="chip"
        label={t('task.proof')}
        options={PROOF_TYPES.map((value) => ({
          value,
          icon: value,
          label: t(`proofTypes.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="recipientPhone"
        label={t('newTask.recipientPhone')}
        hint={t('newTask.recipientPhoneHint')}
        prefix="+91"
        parser={parsePhone}
        isOptional
        inputMode="tel"
        autoComplete="off"
      />
      <StepFields />
    </>
  );
}
