import { type ReactNode, useEffect } from 'react';
import {
  useForm,
  useFormContext,
  type UseFormReturn,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/choice-field';
import { TextField } from '@/components/ui/text-field';
import type { ErrorCode } from '@/domain/errors';
import { parseAccountNumber, parseFullName, parseIfsc, parseUpiId } from '@/domain/parsers';
import { normalizePayoutDetails, PAYOUT_KINDS, type PayoutKind } from '@/domain/payout-method';
import { type CallableMutation, useCallable } from '@/hooks/use-callable';

type PayoutValues = { kind: PayoutKind } & Record<
  'upiId' | 'accountNumber' | 'repeatedAccountNumber' | 'ifsc' | 'holderName',
  string
>;

interface PayoutForm {
  form: UseFormReturn<PayoutValues>;
  isDirty: boolean;
  saveMethod: CallableMutation<'savePayoutMethod'>;
  submitForm(): void;
  clearForm(): void;
}

export const EMPTY_PAYOUT_VALUES: PayoutValues = {
  kind: 'upi',
  upiId: '',
  accountNumber: '',
  repeatedAccountNumber: '',
  ifsc: '',
  holderName: '',
};

export function usePayoutForm(onSaved?: () => void): PayoutForm {
  const form = useForm({ defaultValues: EMPTY_PAYOUT_VALUES });
  const { control, handleSubmit, reset } = form;
  const { isDirty } = useFormState({ control });
  const saveMethod = useCallable('savePayoutMethod', () => {
    reset();
    onSaved?.();
  });
  const submitForm = handleSubmit((values) => saveMethod.mutate(normalizePayoutDetails(values)));

  function clearForm(): void {
    reset();
    saveMethod.reset();
  }

  return { form, isDirty, saveMethod, submitForm, clearForm };
}

function BankFields(): ReactNode {
  const { t } = useTranslation();
  const { control, clearErrors } = useFormContext<PayoutValues>();
  const accountNumberText = useWatch({ control, name: 'accountNumber' });
  const accountNumber = parseAccountNumber(accountNumberText);

  // A mismatch is shown on the second field, but can be corrected in the first.
  useEffect(() => clearErrors('repeatedAccountNumber'), [accountNumberText, clearErrors]);

  function getMismatchError(repeatedNumber: string): ErrorCode | null {
    return accountNumber.ok && accountNumber.value !== repeatedNumber
      ? 'account_number_mismatch'
      : null;
  }

  return (
    <>
      <TextField
        control={control}
        name="accountNumber"
        label={t('payout.accountNumber')}
        parser={parseAccountNumber}
        inputMode="numeric"
        autoComplete="off"
        hasNextField
      />
      <TextField
        control={control}
        name="repeatedAccountNumber"
        label={t('payout.repeatAccountNumber')}
        parser={parseAccountNumber}
        getValueError={getMismatchError}
        inputMode="numeric"
        autoComplete="off"
        hasNextField
      />
      <TextField
        control={control}
        name="ifsc"
        label={t('payout.ifsc')}
        hint={t('payout.ifscHint')}
        parser={parseIfsc}
        autoCapitalize="characters"
        autoComplete="off"
        hasNextField
      />
      <TextField
        control={control}
        name="holderName"
        label={t('payout.holderName')}
        hint={t('payout.holderNameHint')}
        parser={parseFullName}
        autoCapitalize="words"
        autoComplete="name"
      />
    </>
  );
}

/** The payout fields of the enclosing `FormProvider`. */
export function PayoutFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<PayoutValues>();
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t('payout.kind')}
        options={PAYOUT_KINDS.map((value) => ({
          value,
          icon: value,
          label: t(`payoutKinds.${value}`),
        }))}
      />
      {kind === 'bank' ? (
        <BankFields />
      ) : (
        <TextField
          control={control}
          name="upiId"
          label={t('payout.upiId')}
          hint={t('payout.upiIdHint')}
          parser={parseUpiId}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
        />
      )}
    </>
  );
}
