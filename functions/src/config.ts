import { z } from 'zod';

import { pushConfigSchema } from './gateways/http-push-sender';
import { smsConfigSchema } from './gateways/http-sms-gateway';
import { formatIssues } from './schemas';

const MIN_HASH_SECRET_LENGTH = 32;
// A rate limit's window is one document, with one timestamp per event.
const MAX_RATE_LIMIT_COUNT = 10_000;
// Half of a callable's timeout, so that the handler can still report the failure.
const MAX_GATEWAY_TIMEOUT_MS = 30_000;

// The errors of `JSON.parse` and `defineJsonSecret` quote the text, which holds credentials.
const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue(text === '' ? 'expected a value' : 'expected valid JSON');
    return z.NEVER;
  }
});

const positiveIntegerSchema = z.coerce.number<string>().int().positive();

const configSchema = z.object({
  HASH_SECRET: z.string().trim().min(MIN_HASH_SECRET_LENGTH),
  GATEWAY_CONFIG: jsonTextSchema.pipe(
    z.strictObject({ sms: smsConfigSchema, push: pushConfigSchema.optional() }),
  ),
  GATEWAY_TIMEOUT_MS: positiveIntegerSchema.max(MAX_GATEWAY_TIMEOUT_MS),
  MAX_OTPS_PER_IP_PER_HOUR: positiveIntegerSchema.max(MAX_RATE_LIMIT_COUNT),
});

/** Throws an error that names each missing or malformed setting, and quotes no value. */
export function parseConfig(settings: z.input<typeof configSchema>): z.output<typeof configSchema> {
  const result = configSchema.safeParse(settings);
  if (result.success) return result.data;
  const problems = formatIssues(result.error);
  throw new Error(['invalid configuration (see docs/deployment.md)', ...problems].join('\n'));
}
