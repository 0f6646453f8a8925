import { createHash } from 'node:crypto';

import { addMilliseconds, HOUR_MS } from '@/domain/time';
import { getRef } from '@/functions/src/firestore';
import { deleteUploads, getUploadLimit } from '@/functions/src/media/uploads';
import {
  backendServices,
  createDraftWorker,
  createJpeg,
  getMediaKeys,
  getRefusalCode,
  readCollection,
  setGatewayFailure,
  setUpBackend,
  type TestUser,
  uploadPhoto,
} from '@/test/support';

import { callInProcess } from '../call-in-process';
import { callConcurrently, getOutcome } from '../call-outcomes';

setUpBackend();

const { mediaStore } = backendServices;
const JPEG = createJpeg('');
const base64 = JPEG.toString('base64');
let worker: TestUser;

beforeEach(async () => {
  worker = await createDraftWorker();
});

function recordEarlierUploads(uploadCount: number, ageHours: number) {
  const eventTimes = Array(uploadCount).fill(addMilliseconds(new Date(), -ageHours * HOUR_MS));
  return getRef('rateLimits', getUploadLimit(worker.id).id).set({
    eventTimes,
    expiresAt: new Date(),
  });
}

test("the key is the uploader's ID and the SHA-256 of the bytes", async () => {
  const { key } = await worker.api.uploadMedia({ base64 });

  expect(key).toBe(`${worker.id}_${createHash('sha256').update(JPEG).digest('hex')}`);
  expect(await getMediaKeys()).toEqual([key]);
});

test.each([
  [900_000, 'ok'],
  [900_001, 'photo_too_large'],
])('a JPEG of %d bytes has the outcome %s', async (byteCount, expected) => {
  const request = { base64: Buffer.concat([JPEG], byteCount).toString('base64') };

  expect(await getOutcome(worker.api.uploadMedia(request))).toBe(expected);
});

test.each([
  ['a PNG', 'iVBORw0KGgo='],
  ['an empty file', ''],
])('%s is refused', async (_, content) => {
  expect(await getRefusalCode(worker.api.uploadMedia({ base64: content }))).toBe('photo_not_jpeg');
  expect(await getMediaKeys()).toEqual([]);
});

test('a retry after a storage failure stores the image', async () => {
  await setGatewayFailure('media.put');
  await getRefusalCode(worker.api.uploadMedia({ base64 }));
  await setGatewayFailure('media.put', false);

  const { key } = await worker.api.uploadMedia({ base64 });

  expect(await getMediaKeys()).toEqual([key]);
  expect(await readCollection('uploads')).toMatchObject([{ isStored: true }]);
});

test.each([
  [23.9, 'upload_limit'],
  [24, 'ok'],
])('an upload %d hours after 100 others has the outcome %s', async (ageHours, expected) => {
  await recordEarlierUploads(100, ageHours);

  expect(await getOutcome(uploadPhoto(worker))).toBe(expected);
});

test('a repeat of the hundredth upload succeeds and stores nothing twice', async () => {
  await recordEarlierUploads(99, 1);
  await worker.api.uploadMedia({ base64 });

  const { key } = await worker.api.uploadMedia({ base64 });

  expect(await getMediaKeys()).toEqual([key]);
});

test('concurrent uploads stop at the daily limit', async () => {
  await recordEarlierUploads(99, 1);

  await callConcurrently(2, () => uploadPhoto(worker));

  expect(await getMediaKeys()).toHaveLength(1);
});

test('a deletion request during an upload leaves no image', async () => {
  async function putAfterDeletion(key: string, bytes: Buffer) {
    await worker.api.requestDeletion({});
    await mediaStore.put(key, bytes);
  }

  const call = callInProcess(
    worker,
    'uploadMedia',
    { base64 },
    { mediaStore: { ...mediaStore, put: putAfterDeletion } },
  );

  await expect(call).rejects.toMatchObject({ code: 'server_busy' });
  expect(await getMediaKeys()).toEqual([]);
});

test('an upload during deleteUploads leaves no image without a record', async () => {
  await worker.api.uploadMedia({ base64 });
  const deleteImage = jest.fn(mediaStore.delete).mockImplementationOnce(async (key) => {
    await mediaStore.delete(key);
    await worker.api.uploadMedia({ base64 });
  });

  await deleteUploads(
    { ...mediaStore, delete: deleteImage },
    { workerId: worker.id, purpose: 'identity' },
  );

  expect(await readCollection('uploads')).toEqual([]);
  expect(await getMediaKeys()).toEqual([]);
});
