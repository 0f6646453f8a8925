import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH } from '@/domain/otp';
import { parseOtp } from '@/domain/parsers';
import { normalizeIdentifier } from '@/domain/parsers/normalize';
import { createFieldValidator } from '@/lib/forms';
import { SPACING } from '@/lib/theme';

import { FieldFrame, useInputBoxStyles } from './field-frame';
import { Text } from './text';

export interface CodeValues {
  code: string;
}

type Props = {
  control: Control<CodeValues>;
  label: string;
  /** Focuses the field and offers the code of an incoming SMS. */
  isSignInCode?: boolean;
  onComplete?(): void;
};

/** Keeps only the digits, since any other character would be invisible in the boxes. */
function extractDigits(text: string): string {
  const result = parseOtp(text);
  return result.ok ? result.value : normalizeIdentifier(text).replace(/\D/g, '');
}

/** Six boxes over one invisible input, so that paste and SMS autofill work. */
export function CodeField({ control, label, isSignInCode, onComplete }: Props): ReactNode {
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code', rules: { validate: createFieldValidator(parseOtp) } });
  const focusedIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function changeCode(text: string): void {
    const digits = extractDigits(text);
    // A whole code that is pasted after earlier digits replaces them.
    const isPastedAfterDigits = digits.length === value.length + CODE_LENGTH;
    const code = isPastedAfterDigits ? digits.slice(value.length) : digits;
    if (code.length > CODE_LENGTH) {
      // Submitting the first six digits of a longer paste would use up an attempt.
      if (value.length < CODE_LENGTH) control.setError('code', { message: 'code_format' });
      return;
    }
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete?.();
  }

  return (
    <FieldFrame label={label} error={error}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              boxStyles.box,
              styles.box,
              index === focusedIndex && boxStyles.focused,
              error && boxStyles.invalid,
            ]}
          >
            <Text variant="heading">{value.charAt(index)}</Text>
          </View>
        ))}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoFocus={isSignInCode}
          autoComplete={isSignInCode ? 'one-time-code' : 'off'}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.inline },
  box: { flex: 1, justifyContent: 'center', minHeight: 56, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, color: 'transparent' },
});
