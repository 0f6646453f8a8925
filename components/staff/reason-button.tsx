import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useFormState, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { NetworkButton } from '@/components/ui/network-button';
import { Sheet } from '@/components/ui/sheet';
import { SheetButton } from '@/components/ui/sheet-button';
import type { ReasonCategory } from '@/domain/reasons';

import { EMPTY_REASON_VALUES, getReason, ReasonFields } from './reason-fields';

/** The other categories belong to forms with more fields than a reason. */
export type SheetCategory = Exclude<ReasonCategory, 'adjustment' | 'redirection'>;

type Action = {
  /** Selects the presets and the texts. */
  category: SheetCategory;
  variant?: 'danger' | 'secondary';
  onSubmit(reason: string): Promise<unknown>;
};

function ReasonSheet({
  category,
  variant,
  onSubmit,
  onClose,
}: Action & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_REASON_VALUES });
  const { isDirty } = useFormState({ control: form.control });
  const submission = useMutation({
    mutationFn: (reason: string) => onSubmit(reason),
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={t(`staffActions.${category}.title`)}
      description={t(`staffActions.${category}.text`)}
      error={submission.error}
      hasInput={isDirty}
      onClose={onClose}
      footer={
        <NetworkButton
          variant={variant === 'danger' ? 'danger' : 'primary'}
          label={t(`staffActions.${category}.confirm`)}
          isLoading={submission.isPending}
          onPress={form.handleSubmit((values) => submission.mutate(getReason(values)))}
        />
      }
    >
      <FormProvider {...form}>
        <ReasonFields category={category} />
      </FormProvider>
    </Sheet>
  );
}

/** A staff action that asks for a reason before it runs. */
export function ReasonButton({
  category,
  variant = 'danger',
  onSubmit,
  ...buttonProps
}: Action & Pick<ButtonProps, 'grows' | 'isDisabled'>): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetButton
      variant={variant}
      {...buttonProps}
      label={t(`staffActions.${category}.label`)}
      renderSheet={(closeSheet) => (
        <ReasonSheet
          category={category}
          variant={variant}
          onSubmit={onSubmit}
          onClose={closeSheet}
        />
      )}
    />
  );
}
