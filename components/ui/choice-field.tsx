import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type { ErrorCode } from '@/domain/errors';

import { FieldFrame } from './field-frame';
import { type Option, OptionGroup, type OptionVariant } from './option-group';
import { Caption } from './text';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  label: string;
  hint?: string;
  options: Option<string | number>[];
  variant?: OptionVariant;
};

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...groupProps
}: Props<Values> & { name: FieldPath<Values> }): ReactNode {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: 'choice_required' satisfies ErrorCode },
  });
  return (
    <FieldFrame label={groupProps.label} hint={hint} error={fieldState.error}>
      <OptionGroup {...groupProps} selectedValues={[field.value]} onSelect={field.onChange} />
    </FieldFrame>
  );
}

type MultiChoiceProps<Values extends FieldValues> = Props<Values> & {
  name: FieldPathByValue<Values, string[]>;
  emptyError: ErrorCode;
};

export function MultiChoiceField<Values extends FieldValues>({
  control,
  name,
  hint,
  emptyError,
  ...groupProps
}: MultiChoiceProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { required: emptyError } });
  const selectedValues: (string | number)[] = field.value;

  function toggleValue(value: string | number): void {
    const otherValues = selectedValues.filter((selected) => selected !== value);
    field.onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <FieldFrame label={groupProps.label} error={fieldState.error}>
      {!!hint && <Caption>{hint}</Caption>}
      <OptionGroup
        {...groupProps}
        role="checkbox"
        selectedValues={selectedValues}
        onSelect={toggleValue}
      />
    </FieldFrame>
  );
}
