import { MAX_PHOTO_BYTES } from '@/domain/media';
import { firestoreMediaStore } from '@/functions/src/gateways/firestore-media-store';
import { backendServices, setUpBackend } from '@/test/support';

setUpBackend();

const BYTES = Buffer.from([0xff, 0xd8, 0xff, 0x00, 0x80]);
const DATA_URL = 'data:image/jpeg;base64,/9j/AIA=';

describe.each([
  ['the Firestore media store', firestoreMediaStore],
  ['the fake media store', backendServices.mediaStore],
])('%s', (_name, mediaStore) => {
  test('getUrl returns the stored bytes as a data URL', async () => {
    await mediaStore.put('key-1', BYTES);

    expect(await mediaStore.getUrl('key-1')).toBe(DATA_URL);
  });

  test('getUrl returns null for an unknown key', async () => {
    expect(await mediaStore.getUrl('key-1')).toBeNull();
  });

  test('put can be repeated', async () => {
    await mediaStore.put('key-1', BYTES);

    await mediaStore.put('key-1', BYTES);

    expect(await mediaStore.getUrl('key-1')).toBe(DATA_URL);
  });

  test('a photo of the maximum size is stored intact', async () => {
    const bytes = Buffer.alloc(MAX_PHOTO_BYTES, BYTES);
    await mediaStore.put('key-1', bytes);

    const [, base64] = (await mediaStore.getUrl('key-1')).split(',');

    expect(Buffer.from(base64, 'base64').equals(bytes)).toBe(true);
  });

  test('delete removes only the given key', async () => {
    await mediaStore.put('key-1', BYTES);
    await mediaStore.put('key-2', BYTES);

    await mediaStore.delete('key-1');

    expect([await mediaStore.getUrl('key-1'), await mediaStore.getUrl('key-2')]).toEqual([
      null,
      DATA_URL,
    ]);
  });

  test('delete succeeds for an unknown key', async () => {
    await expect(mediaStore.delete('key-1')).resolves.toBeUndefined();
  });
});
