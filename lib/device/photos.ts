import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@/domain/media';
import type { PhotoService } from '@/lib/services';

const ORIGINALS_DIRECTORY_NAMES = ['Camera', 'ImagePicker'];
const JPEG_QUALITIES = [0.7, 0.5, 0.3, 0.1];

async function loadResizedImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Decoding applies the EXIF orientation, so these are the dimensions of the upright image.
    const original = await context.renderAsync();
    const longEdge = original.width >= original.height ? 'width' : 'height';
    if (original[longEdge] <= MAX_PHOTO_EDGE_PX) return original;
    original.release();
    return await context.resize({ [longEdge]: MAX_PHOTO_EDGE_PX }).renderAsync();
  } finally {
    context.release();
  }
}

/** Resolves to a base64 JPEG, or to null when it exceeds `MAX_PHOTO_BYTES` at `quality`. */
async function encodeJpeg(image: ImageRef, quality: number): Promise<string | null> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const file = new File(uri);
  try {
    return file.size <= MAX_PHOTO_BYTES ? await file.base64() : null;
  } finally {
    file.delete();
  }
}

export const photos: PhotoService = {
  async compressPhoto(uri) {
    const image = await loadResizedImage(uri);
    try {
      for (const quality of JPEG_QUALITIES) {
        const base64 = await encodeJpeg(image, quality);
        if (base64 !== null) return base64;
      }
      throw new Error(`photo exceeds ${MAX_PHOTO_BYTES} bytes at the lowest JPEG quality`);
    } finally {
      image.release();
    }
  },

  async deleteOriginals() {
    for (const name of ORIGINALS_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
