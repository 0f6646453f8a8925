import { ImageManipulator } from 'expo-image-manipulator';

import { photos } from '@/lib/device/photos';

import { contentsByUri, resetFileSystem } from './fake-file-system';

jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The saved file holds a description of the image, padded to `bytesAtFullQuality * compress`. */
function mockImage(size, bytesAtFullQuality = 1000) {
  const images = [];
  let resize = null;
  const context = {
    release: jest.fn(),
    resize(targetSize) {
      resize = targetSize;
      return context;
    },
    async renderAsync() {
      const description = { resize };
      async function saveAsync(options) {
        const text = JSON.stringify({ ...description, ...options });
        const uri = `file:///cache/${options.compress}.jpg`;
        contentsByUri.set(uri, Buffer.from(text.padEnd(bytesAtFullQuality * options.compress)));
        return { uri };
      }
      images.push({ ...size, saveAsync, release: jest.fn() });
      return images.at(-1);
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, images };
}

async function compressAndDescribe() {
  return JSON.parse(atob(await photos.compressPhoto('file:///cache/camera.jpg')));
}

beforeEach(resetFileSystem);

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
  [1601, 1601, { width: 1600 }],
  [1600, 1200, null],
  [480, 640, null],
])('compressPhoto gives a %i x %i image the resize %j', async (width, height, expected) => {
  mockImage({ width, height });

  expect(await compressAndDescribe()).toEqual({ resize: expected, format: 'jpeg', compress: 0.7 });
});

test.each([
  [1_800_000, 0.5],
  [1_800_002, 0.3],
])('compressPhoto lowers the quality of a %i byte image to %f', async (byteCount, expected) => {
  mockImage({ width: 1600, height: 1600 }, byteCount);

  expect(await compressAndDescribe()).toMatchObject({ compress: expected });
});

test('compressPhoto rejects when no quality fits the size limit', async () => {
  mockImage({ width: 1600, height: 1600 }, 10_000_000);

  await expect(compressAndDescribe()).rejects.toThrow('photo exceeds 900000 bytes');
});

test('compressPhoto leaves no copy of the photo in the cache directory', async () => {
  mockImage({ width: 1600, height: 1600 }, 2_000_000);

  await compressAndDescribe();

  expect([...contentsByUri.keys()]).toEqual([]);
});

test('compressPhoto releases each native object once', async () => {
  const { context, images } = mockImage({ width: 4000, height: 3000 });

  await compressAndDescribe();

  expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test.each(['Camera', 'ImagePicker'])(
  'deleteOriginals deletes only the files in %s',
  async (directoryName) => {
    contentsByUri.set(`file:///cache/${directoryName}/photo.jpg`, Buffer.from('original'));
    contentsByUri.set('file:///documents/proof-1.jpg', Buffer.from('queued'));

    await photos.deleteOriginals();

    expect([...contentsByUri.keys()]).toEqual(['file:///documents/proof-1.jpg']);
  },
);
