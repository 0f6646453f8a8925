import { crc32, deflateSync } from 'node:zlib';

import type { ImageData } from '@napi-rs/canvas';

type Rgb = [red: number, green: number, blue: number];

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;

function splitChannels(color: number): Rgb {
  return [color >> 16, (color >> 8) & 0xff, color & 0xff];
}

/** `hexColor` has the form `#rrggbb`. */
export function parseColor(hexColor: string): Rgb {
  return splitChannels(parseInt(hexColor.slice(1), 16));
}

/** Returns `stepCount` evenly spaced colors between, and excluding, the two given colors. */
export function createGradient(startColor: string, endColor: string, stepCount: number): Rgb[] {
  const start = parseColor(startColor);
  const end = parseColor(endColor);
  return Array.from({ length: stepCount }, (_, index) => {
    const mixChannel = (channel: 0 | 1 | 2): number =>
      Math.round(
        start[channel] + ((end[channel] - start[channel]) * (index + 1)) / (stepCount + 1),
      );
    return [mixChannel(0), mixChannel(1), mixChannel(2)];
  });
}

function findNearestIndex(palette: Rgb[], [red, green, blue]: Rgb): number {
  const distances = palette.map((entry) =>
    Math.hypot(entry[0] - red, entry[1] - green, entry[2] - blue),
  );
  return distances.indexOf(Math.min(...distances));
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/**
 * Encodes an opaque image of even width with a `palette` of at most 16 colors. The canvas library
 * writes only true-color PNGs, which are several times as large.
 */
export function encodeIndexedPng({ width, height, data }: ImageData, palette: Rgb[]): Buffer {
  if (palette.length > 2 ** BIT_DEPTH) {
    throw new Error(`palette has ${palette.length} colors, expected at most ${2 ** BIT_DEPTH}`);
  }
  const rgba = Buffer.from(data);
  const indexesByColor = new Map<number, number>();
  function getPaletteIndex(x: number, y: number): number {
    const color = rgba.readUIntBE(4 * (y * width + x), 3);
    const index = indexesByColor.get(color) ?? findNearestIndex(palette, splitChannels(color));
    indexesByColor.set(color, index);
    return index;
  }

  // A scanline is the filter type 0, then two pixels per byte.
  const scanlines: number[] = [];
  for (let y = 0; y < height; y += 1) {
    scanlines.push(0);
    for (let x = 0; x < width; x += 2) {
      scanlines.push((getPaletteIndex(x, y) << BIT_DEPTH) | getPaletteIndex(x + 1, y));
    }
  }

  const format = Buffer.from([BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), format])),
    encodeChunk('PLTE', Buffer.from(palette.flat())),
    encodeChunk('IDAT', deflateSync(Buffer.from(scanlines), { level: 9 })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
