import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/choice-field';
import { TextField } from '@/components/ui/text-field';
import { parseShortText } from '@/domain/parsers';
import { REASON_PRESETS, type ReasonCategory } from '@/domain/reasons';

const CUSTOM_CHOICE = 'custom';

export const EMPTY_REASON_VALUES = { reasonChoice: '', customReason: '' };
type ReasonValues = typeof EMPTY_REASON_VALUES;

export function getReason({ reasonChoice, customReason }: ReasonValues): string {
  return reasonChoice === CUSTOM_CHOICE ? customReason : reasonChoice;
}

/** The reason fields of the enclosing `FormProvider`. */
export function ReasonFields({ category }: { category: ReasonCategory }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ReasonValues>();
  const reasonChoice = useWatch({ control, name: 'reasonChoice' });
  const presetOptions = REASON_PRESETS[category].map((value) => ({
    value,
    label: t(`reasons.${value}`),
  }));
  return (
    <>
      <ChoiceField
        control={control}
        name="reasonChoice"
        label={t('common.reason')}
        options={[...presetOptions, { value: CUSTOM_CHOICE, label: t('staff.otherReason') }]}
      />
      {reasonChoice === CUSTOM_CHOICE && (
        <TextField
          control={control}
          name="customReason"
          label={t('staff.writeReason')}
          hint={t('staff.writeReasonHint')}
          parser={parseShortText}
          multiline
          autoFocus
        />
      )}
    </>
  );
}
