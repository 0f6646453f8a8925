import type { Functions } from 'firebase/functions';

import { AppError } from '@/domain/errors';
import type { Evidence } from '@/domain/proof';

import { callFunction } from '../api/callables';
import type { FileService } from '../services';

import { type ActionOutcome, getPhotoFileName, type OutboxAction } from './actions';

export interface Transport {
  sendAction(action: OutboxAction): Promise<ActionOutcome>;
  /** Deletes what `action` kept on the phone. Called once the action has left the queue. */
  releaseAction(action: OutboxAction): Promise<void>;
}

export function createTransport(functions: Functions, files: FileService): Transport {
  // A retry of `submitProof` does not upload its photo again.
  const photoKeysByActionId = new Map<string, string>();

  async function uploadPhoto(action: OutboxAction): Promise<string> {
    const base64 = await files.readFile(getPhotoFileName(action));
    if (base64 === null)
      throw new AppError('photo_missing', `action ${action.id} has no photo file`);

    const { key } = await callFunction(functions, 'uploadMedia', { base64 });
    photoKeysByActionId.set(action.id, key);
    return key;
  }

  async function prepareEvidence(
    action: OutboxAction & { kind: Evidence['kind'] },
  ): Promise<Evidence> {
    if (action.kind === 'code') return { kind: 'code', codeHash: action.codeHash };
    const photoKey = photoKeysByActionId.get(action.id) ?? (await uploadPhoto(action));
    return { kind: 'photo', photoKey, unfinishedReason: action.unfinishedReason };
  }

  return {
    async sendAction(action) {
      const { id, taskId, at } = action;
      if (action.kind === 'step') {
        await callFunction(functions, 'completeStep', {
          taskId,
          stepIndex: action.stepIndex,
          doneAt: at,
        });
        return { status: 'stored' };
      }
      if (action.kind === 'skip') {
        await callFunction(functions, 'skipTask', { taskId, reason: action.reason, at });
        return { status: 'stored' };
      }
      const evidence = await prepareEvidence(action);
      return callFunction(functions, 'submitProof', {
        requestId: id,
        taskId,
        evidence,
        position: action.position,
        capturedAt: at,
      });
    },

    async releaseAction(action) {
      if (action.kind === 'photo') await files.deleteFile(getPhotoFileName(action));
    },
  };
}
