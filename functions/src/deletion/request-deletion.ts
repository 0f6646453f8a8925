import { z } from 'zod';

import type { RequestOf } from '@/domain/callables';
import { AppError } from '@/domain/errors';

import { type CallerContext, defineCallable } from '../callable';
import { getRef, readDocument, runTransaction } from '../firestore';
import { deleteUploads } from '../media/uploads';
import { idSchema, shortTextSchema } from '../schemas';
import type { DeletionRequest } from '../server-collections';

function createDeletionRequest(
  { workerId, reason }: RequestOf<'requestDeletion'>,
  { callerId, role, now }: CallerContext,
): DeletionRequest {
  if (role === 'worker') {
    if (workerId !== undefined && workerId !== callerId) {
      throw new AppError(
        'permission_denied',
        `worker ${callerId} cannot delete workerId ${workerId}`,
      );
    }
    return { workerId: callerId, state: 'requested', requestedAt: now, staffAction: null };
  }

  if (workerId === undefined || reason === undefined) {
    throw new AppError('invalid_request', 'a reviewer must send workerId and reason');
  }
  const staffAction = { reviewerId: callerId, at: now, reason };
  return { workerId, state: 'requested', requestedAt: now, staffAction };
}

export const requestDeletion = defineCallable({
  name: 'requestDeletion',
  roles: ['worker', 'reviewer'],
  schema: z.object({ workerId: idSchema.optional(), reason: shortTextSchema.optional() }),
  async handle(request, context) {
    const deletionRequest = createDeletionRequest(request, context);
    const { workerId, requestedAt } = deletionRequest;
    const workerRef = getRef('workers', workerId);

    await runTransaction(async (transaction) => {
      const worker = await readDocument(workerRef, transaction);
      if (worker.deletionRequestedAt !== null) return;
      if (worker.activeTaskId !== null) {
        throw new AppError(
          'active_task_exists',
          `worker ${workerId} holds task ${worker.activeTaskId}`,
        );
      }

      transaction.create(getRef('deletionRequests', workerId), deletionRequest);
      transaction.update(workerRef, {
        online: false,
        deletionRequestedAt: requestedAt,
        status: worker.status === 'pending_review' ? 'draft' : worker.status,
      });
    });

    await deleteUploads(context.services.mediaStore, { workerId, purpose: 'identity' });
    return null;
  },
});
