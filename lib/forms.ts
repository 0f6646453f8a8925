import type { ErrorCode } from '@/domain/errors';
import { type Parser, parseShortText } from '@/domain/parsers';

export interface FieldRules<Parsed> {
  /** A further rule for the parsed value. */
  getValueError?(value: Parsed): ErrorCode | null;
  isOptional?: boolean;
}

/** Returns whether `text` has no visible character. */
export function isBlank(text: string): boolean {
  const result = parseShortText(text);
  return !result.ok && result.error === 'field_required';
}

/** Returns a react-hook-form validator whose message is an `ErrorCode`. */
export function createFieldValidator<Parsed>(
  parser: Parser<Parsed>,
  { getValueError, isOptional }: FieldRules<Parsed> = {},
): (text: string) => ErrorCode | true {
  return (text) => {
    if (isBlank(text)) return isOptional || 'field_required';
    const result = parser(text);
    if (!result.ok) return result.error;
    return getValueError?.(result.value) ?? true;
  };
}
