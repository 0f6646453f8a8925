import { z } from 'zod';

import { PUSH_CHANNEL_ID } from '@/domain/push';

import type { PushSender } from '../services';

import { findUnknownPlaceholders, requestTemplateSchema } from './request-template';
import { sendRequest } from './send-request';

const PLACEHOLDER_NAMES = ['token', 'title', 'body', 'event', 'subjectId', 'channelId'];

export const pushConfigSchema = z
  .strictObject({ request: requestTemplateSchema })
  .superRefine(({ request }, context) => {
    for (const name of findUnknownPlaceholders(request, PLACEHOLDER_NAMES)) {
      context.addIssue({
        code: 'custom',
        path: ['request'],
        message: `unknown placeholder {{${name}}}`,
      });
    }
  });

export type PushConfig = z.output<typeof pushConfigSchema>;

/** With no `config`, the sender discards every message. */
export function createHttpPushSender(
  config: PushConfig | undefined,
  timeoutMs: number,
): PushSender {
  return {
    async send({ token, title, body, data }) {
      if (!config) return;
      const values = { ...data, token, title, body, channelId: PUSH_CHANNEL_ID };
      await sendRequest(config.request, values, timeoutMs);
    },
  };
}
