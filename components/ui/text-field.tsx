import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { Parser } from '@/domain/parsers';
import { getFontStyle } from '@/lib/fonts';
import { createFieldValidator, type FieldRules } from '@/lib/forms';
import { createThemedStyles, MIN_TOUCH_TARGET, SPACING, useColors } from '@/lib/theme';

import { FieldFrame, useInputBoxStyles } from './field-frame';
import { Text } from './text';

// `maxLength` would cut a paste short; the parser reports a limit instead.
type Props<Values extends FieldValues, Parsed> = Omit<
  TextInputProps,
  'maxLength' | 'style' | 'value'
> &
  FieldRules<Parsed> & {
    control: Control<Values>;
    name: FieldPathByValue<Values, string>;
    label: string;
    parser: Parser<Parsed>;
    hint?: string;
    prefix?: string;
    /** Makes the return key move the focus to the next input. */
    hasNextField?: boolean;
  };

const NEXT_KEY_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  parser,
  getValueError,
  isOptional,
  hint,
  prefix,
  hasNextField,
  ...inputProps
}: Props<Values, Parsed>): ReactNode {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { validate: createFieldValidator(parser, { getValueError, isOptional }) },
  });
  const { fontFamily } = getFontStyle('body', value || (inputProps.placeholder ?? ''));

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, error && boxStyles.invalid]}>
        {!!prefix && (
          <View>
            <Text variant="label" color="secondaryText">
              {prefix}
            </Text>
          </View>
        )}
        <TextInput
          autoCorrect={inputProps.multiline === true}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...(hasNextField && NEXT_KEY_PROPS)}
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, inputProps.multiline && styles.multiline, { fontFamily }]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.cards,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 88, maxHeight: 176, verticalAlign: 'top' },
}));
