import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { MAX_PHOTO_BYTES, MAX_UPLOADS_PER_DAY } from '@/domain/media';
import { isVerified } from '@/domain/worker';

import { type CallerContext, defineCallable } from '../callable';
import { findDocument, getRef, readDocument, runTransaction } from '../firestore';
import { hasErrorCode } from '../has-error-code';
import { readRateLimit } from '../rate-limit';
import type { MediaStore } from '../services';

import { deriveMediaKey, getUploadLimit } from './uploads';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function decodeJpeg(base64: string): Buffer {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new AppError(
      'photo_too_large',
      `base64 decodes to ${bytes.length} bytes, expected at most ${MAX_PHOTO_BYTES}`,
    );
  }
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new AppError('photo_not_jpeg', 'base64 does not start with the JPEG signature');
  }
  return bytes;
}

async function recordUpload(key: string, { callerId, now }: CallerContext): Promise<void> {
  const uploadRef = getRef('uploads', key);
  await runTransaction(async (transaction) => {
    const [worker, upload, limit] = await Promise.all([
      readDocument(getRef('workers', callerId), transaction),
      findDocument(uploadRef, transaction),
      readRateLimit(transaction, getUploadLimit(callerId), now),
    ]);
    if (worker.deletionRequestedAt !== null) {
      throw new AppError('deletion_requested', `worker ${callerId} requested deletion`);
    }
    if (upload) return;
    if (limit.isExhausted) {
      throw new AppError(
        'upload_limit',
        `worker ${callerId} reached ${MAX_UPLOADS_PER_DAY} uploads in a day`,
      );
    }

    limit.recordEvent();
    const purpose = isVerified(worker) ? 'proof' : 'identity';
    transaction.create(uploadRef, { workerId: callerId, purpose, isStored: false });
  });
}

async function storeImage(mediaStore: MediaStore, key: string, bytes: Buffer): Promise<void> {
  await mediaStore.put(key, bytes);
  try {
    await getRef('uploads', key).update({ isStored: true });
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.NOT_FOUND)) throw error;
    // `deleteUploads` ran during the `put`. No later deletion would find an image with no record.
    await mediaStore.delete(key);
    throw new AppError('server_busy', `media key ${key} was deleted during its upload`);
  }
}

export const uploadMedia = defineCallable({
  name: 'uploadMedia',
  roles: ['worker'],
  schema: z.object({ base64: z.string() }),
  async handle({ base64 }, context) {
    const bytes = decodeJpeg(base64);
    const key = deriveMediaKey(context.callerId, bytes);

    // The record precedes the image, so that deletion finds the image even after a crash here.
    await recordUpload(key, context);
    await storeImage(context.services.mediaStore, key, bytes);
    return { key };
  },
});
