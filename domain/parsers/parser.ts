import { AppError, type ErrorCode } from '../errors';

export type ParseResult<T> = { ok: true; value: T } | { ok: false; error: ErrorCode };
export type Parser<T> = (text: string) => ParseResult<T>;

export function acceptValue<T>(value: T): ParseResult<T> {
  return { ok: true, value };
}

export function rejectInput(error: ErrorCode): ParseResult<never> {
  return { ok: false, error };
}

/** Returns the parsed value. The thrown `AppError` omits `text`, which can be personal data. */
export function parseOrThrow<T>(parser: Parser<T>, text: string): T {
  const result = parser(text);
  if (!result.ok) throw new AppError(result.error, `${parser.name} returned "${result.error}"`);
  return result.value;
}
