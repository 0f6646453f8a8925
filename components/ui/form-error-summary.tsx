import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption } from './text';

/** For the footer of a long form, whose invalid field can be out of view. */
export function FormErrorSummary<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const { t } = useTranslation();
  const { isSubmitted, isValid } = useFormState({ control });
  if (!isSubmitted || isValid) return null;
  return (
    <Caption color="danger" align="center">
      {t('common.fixFields')}
    </Caption>
  );
}
