import { z } from 'zod';

import type { SmsGateway } from '../services';

import { fillPlaceholders, findPlaceholders } from './placeholders';
import { findUnknownPlaceholders, requestTemplateSchema } from './request-template';
import { sendRequest } from './send-request';

const textSchema = z.string().refine((text) => {
  const names = findPlaceholders(text);
  return names.length > 0 && names.every((name) => name === 'code');
}, 'expected {{code}} and no other placeholder');

/** Every key becomes a placeholder of the request, such as the ID of the registered template. */
const messageSchema = z.object({ text: textSchema }).catchall(z.string());

const translationsSchema = z.strictObject({
  en: messageSchema,
  hi: messageSchema.optional(),
  hinglish: messageSchema.optional(),
});

export const smsConfigSchema = z
  .strictObject({
    request: requestTemplateSchema,
    messages: z.strictObject({ otp: translationsSchema, proofCode: translationsSchema }),
  })
  .superRefine(({ request, messages }, context) => {
    for (const [template, translations] of Object.entries(messages)) {
      for (const [language, message] of Object.entries(translations)) {
        for (const name of findUnknownPlaceholders(request, [
          'phone',
          'code',
          ...Object.keys(message),
        ])) {
          context.addIssue({
            code: 'custom',
            path: ['messages', template, language],
            message: `expected a value for the request's {{${name}}}`,
          });
        }
      }
    }
  });

export type SmsConfig = z.output<typeof smsConfigSchema>;

export function createHttpSmsGateway(
  { request, messages }: SmsConfig,
  timeoutMs: number,
): SmsGateway {
  return {
    async send({ phone, template, language, code }) {
      const message = messages[template][language] ?? messages[template].en;
      const text = fillPlaceholders(message.text, { code });
      await sendRequest(request, { ...message, text, phone, code }, timeoutMs);
    },
  };
}
