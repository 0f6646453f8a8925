import { randomUUID } from 'node:crypto';

/** 8 × 8 gray pixels. */
const JPEG_BYTES = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

/** Returns a valid JPEG. Decoders ignore `trailer`, which gives the image its own media key. */
export function createJpeg(trailer: string = randomUUID()) {
  return Buffer.concat([JPEG_BYTES, Buffer.from(trailer)]);
}
