import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { SmsStatus } from '@/domain/callables';
import { CITY_IDS } from '@/domain/cities';
import { AppError } from '@/domain/errors';
import { MAX_EST_MINUTES, parseOtp, parsePhone } from '@/domain/parsers';
import { getProofCodeHashInput } from '@/domain/proof';
import { MAX_EXPIRY_MINUTES, POINT_NAMES, PROOF_TYPES, type Task, TASK_TYPES } from '@/domain/task';
import { createOpenTask, getDraftError } from '@/domain/task-draft';

import { defineCallable } from '../callable';
import { findDocument, getRef, runTransaction } from '../firestore';
import { computeSha256, deriveDocumentId } from '../hashing';
import { coordinatesSchema, createParsedSchema, idSchema, shortTextSchema } from '../schemas';
import type { SmsGateway } from '../services';

import { writeTask } from './task-documents';

const pointSchema = coordinatesSchema.extend({ label: shortTextSchema });

const schema = z
  .object({
    requestId: idSchema,
    type: z.enum(TASK_TYPES),
    city: z.enum(CITY_IDS),
    pickup: pointSchema,
    drop: pointSchema.nullable(),
    customSteps: z.array(z.object({ text: shortTextSchema, point: z.enum(POINT_NAMES) })),
    proofType: z.enum(PROOF_TYPES),
    proofCode: createParsedSchema(parseOtp).nullable(),
    payPaise: z.int(),
    estMinutes: z.int().min(1).max(MAX_EST_MINUTES),
    expiresInMinutes: z.int().min(1).max(MAX_EXPIRY_MINUTES),
    recipientPhone: createParsedSchema(parsePhone).nullable(),
  })
  .refine(({ proofType, proofCode }) => (proofType === 'code') === (proofCode !== null), {
    path: ['proofCode'],
    message: 'expected a code exactly when proofType is "code"',
  });

/** Resolves to false when an earlier request with the same `requestId` stored the task. */
function storeTask(task: Task, proofCode: string | null): Promise<boolean> {
  return runTransaction(async (transaction) => {
    if (await findDocument(getRef('tasks', task.id), transaction)) return false;

    writeTask(transaction, task);
    if (proofCode !== null) {
      transaction.create(getRef('taskSecrets', task.id), {
        proofCodeHash: computeSha256(getProofCodeHashInput(task.id, proofCode)),
        wrongRequestIds: [],
        // The status is "failed" until the gateway confirms, in case this call crashes first.
        smsStatus: task.recipientPhone === null ? 'not_required' : 'failed',
      });
    }
    return true;
  });
}

async function sendProofCode(
  smsGateway: SmsGateway,
  taskId: string,
  phone: string,
  code: string,
): Promise<SmsStatus> {
  try {
    await smsGateway.send({ phone, template: 'proofCode', language: 'en', code });
  } catch (error) {
    logger.error('proof code SMS failed', error, { taskId });
    return 'failed';
  }
  await getRef('taskSecrets', taskId).update({ smsStatus: 'sent' });
  return 'sent';
}

export const postTask = defineCallable({
  name: 'postTask',
  roles: ['reviewer'],
  schema,
  async handle({ requestId, proofCode, ...draft }, { callerId, services, now }) {
    const errorCode = getDraftError(draft);
    if (errorCode) throw new AppError(errorCode, `getDraftError returned "${errorCode}"`);

    const taskId = deriveDocumentId(callerId, requestId);
    const task = createOpenTask(draft, { id: taskId, createdBy: callerId, createdAt: now });
    if (!(await storeTask(task, proofCode))) {
      const secret = await findDocument(getRef('taskSecrets', taskId));
      return { taskId, smsStatus: secret?.smsStatus ?? 'not_required' };
    }

    const { recipientPhone } = draft;
    if (proofCode === null || recipientPhone === null) return { taskId, smsStatus: 'not_required' };
    const smsStatus = await sendProofCode(services.smsGateway, taskId, recipientPhone, proofCode);
    return { taskId, smsStatus };
  },
});
