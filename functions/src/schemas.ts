import { z } from 'zod';

import { LANGUAGES } from '@/domain/languages';
import { parseOrThrow, type Parser, parseShortText } from '@/domain/parsers';

/** Returns a schema that applies a form's `parser`, so that both report the same error code. */
export function createParsedSchema<T>(parser: Parser<T>): z.ZodType<T, string> {
  return z.string().transform((text) => parseOrThrow(parser, text));
}

/** An ID becomes a path segment: it has no slash, and Firestore reserves a leading `__`. */
export const idSchema = z.string().regex(/^[A-Za-z\d][\w-]{0,199}$/);

const MIN_FIRESTORE_DATE = new Date('0001-01-01T00:00:00Z');

export const dateTimeSchema = z.iso
  .datetime()
  .transform((text) => new Date(text))
  .pipe(z.date().min(MIN_FIRESTORE_DATE));
export const languageSchema = z.enum(LANGUAGES).default('en');
export const shortTextSchema = createParsedSchema(parseShortText);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const reviewDecisionSchema = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('approve') }),
  z.object({ decision: z.literal('reject'), reason: shortTextSchema }),
]);

/** Returns the path and the message of each issue. Neither quotes the input. */
export function formatIssues(error: z.ZodError): string[] {
  return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}
