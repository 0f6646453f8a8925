import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { MAX_UPLOADS_PER_DAY } from '@/domain/media';
import { DAY_MS } from '@/domain/time';

import { allowMissing, getRef, queryByWorker, readBatch } from '../firestore';
import { computeSha256 } from '../hashing';
import type { RateLimit } from '../rate-limit';
import type { Upload } from '../server-collections';
import type { MediaStore } from '../services';

export function getUploadLimit(workerId: string): RateLimit {
  return { id: `upload_${workerId}`, maxCount: MAX_UPLOADS_PER_DAY, windowMs: DAY_MS };
}

/** A retry stores nothing twice under this key, and no image can be replaced after its review. */
export function deriveMediaKey(workerId: string, bytes: Buffer): string {
  return `${workerId}_${computeSha256(bytes)}`;
}

export function assertKeyOwner(key: string, workerId: string): void {
  if (key.slice(0, key.lastIndexOf('_')) !== workerId) {
    throw new AppError(
      'permission_denied',
      `media key ${key} does not belong to worker ${workerId}`,
    );
  }
}

export async function assertOwnUploads(
  transaction: Transaction,
  keys: string[],
  workerId: string,
): Promise<void> {
  for (const key of keys) assertKeyOwner(key, workerId);
  const uploadRefs = keys.map((key) => allowMissing(getRef('uploads', key)));
  const uploads = await readBatch(transaction, uploadRefs);
  const missingKey = keys.find((_key, index) => !uploads[index]?.isStored);
  if (missingKey) throw new AppError('photo_missing', `media key ${missingKey} is not stored`);
}

/** Deletes the worker's images that have `purpose`, except for `retainedKeys`. */
export async function deleteUploads(
  mediaStore: MediaStore,
  { workerId, purpose }: Pick<Upload, 'workerId' | 'purpose'>,
  retainedKeys: string[] = [],
): Promise<void> {
  const uploads = await queryByWorker('uploads', workerId).where('purpose', '==', purpose).get();
  await Promise.all(
    uploads.docs
      .filter((upload) => !retainedKeys.includes(upload.id))
      .map(async (upload) => {
        // The image is deleted first, so that a rerun after a crash still finds its record.
        await mediaStore.delete(upload.id);
        await upload.ref.delete();
        // A concurrent `uploadMedia` can store the image between the two deletions above.
        await mediaStore.delete(upload.id);
      }),
  );
}
