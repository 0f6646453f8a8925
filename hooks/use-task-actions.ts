/** Each mutation succeeds once its action is saved on the phone. The outbox sends it from there. */
import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { useWorkerSession } from '@/context/worker-session';
import type { DevicePosition } from '@/domain/geo';
import type { UnfinishedReason } from '@/domain/proof';
import { SECOND_MS } from '@/domain/time';
import { findPosition } from '@/lib/location';
import { type ActionDetails, createAction, getPhotoFileName } from '@/lib/outbox/actions';
import { enqueueAction, enqueueWithPosition } from '@/lib/outbox/store';
import { hashProofCode } from '@/lib/proof-code';

import type { Mutation } from './use-callable';

// The position of a code only informs a reviewer, so it is not worth the full timeout.
const CODE_POSITION_TIMEOUT_MS = 2 * SECOND_MS;

export interface ProofCapture {
  capturedAt: Date;
  /** Requested when the photo was taken. */
  position: Promise<DevicePosition | null>;
}

export function useQueueAction(
  taskId: string,
): Mutation<ActionDetails & { kind: 'step' | 'skip' }> {
  const { outbox } = useWorkerSession();
  return useMutation({
    mutationFn: (details) => enqueueAction(outbox, createAction(taskId, details)),
  });
}

export function useQueueCodeProof(taskId: string): Mutation<string> {
  const { location } = useServices();
  const { outbox } = useWorkerSession();
  return useMutation({
    async mutationFn(code) {
      const [codeHash, position] = await Promise.all([
        hashProofCode(taskId, code),
        findPosition(location, CODE_POSITION_TIMEOUT_MS),
      ]);
      await enqueueAction(outbox, createAction(taskId, { kind: 'code', codeHash, position }));
    },
  });
}

export function useQueuePhotoProof(
  taskId: string,
  unfinishedReason: UnfinishedReason | null,
  onSuccess: () => void,
): Mutation<ProofCapture & { uri: string }> {
  const { photos, files } = useServices();
  const { outbox } = useWorkerSession();
  return useMutation({
    async mutationFn(capture) {
      const action = createAction(
        taskId,
        { kind: 'photo', unfinishedReason, position: null },
        capture.capturedAt,
      );
      await files.writeFile(getPhotoFileName(action), await photos.compressPhoto(capture.uri));
      await enqueueWithPosition(outbox, action, capture.position);
    },
    onSuccess,
  });
}
