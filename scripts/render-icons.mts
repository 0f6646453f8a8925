import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { MARK } from '@/components/brand/mark';

interface Icon {
  fileName: string;
  sizePx: number;
  /** The side of the mark's square, as a fraction of `sizePx`. */
  markScale: number;
  variant: 'opaque' | 'transparent' | 'monochrome';
}

const OUTPUT_DIRECTORY = 'assets/images';

// Android may mask all of an adaptive icon except a central circle of 66/108 of its side.
const ADAPTIVE_MARK_SCALE = 0.62;

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.94, variant: 'opaque' },
  {
    fileName: 'adaptive-icon.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    variant: 'transparent',
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    variant: 'monochrome',
  },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 1.18, variant: 'monochrome' },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 1, variant: 'transparent' },
];

function drawMark(context: SKRSContext2D, ringColor: string): void {
  context.lineCap = 'round';
  context.fillStyle = MARK.pin.color;
  context.fill(new Path2D(MARK.pin.path));
  context.strokeStyle = ringColor;
  context.lineWidth = MARK.ring.strokeWidth;
  context.stroke(new Path2D(MARK.ring.path));
  // The letter is transparent, because Android reads only the alpha channel of a monochrome icon.
  context.globalCompositeOperation = 'destination-out';
  context.lineWidth = MARK.letter.strokeWidth;
  context.stroke(new Path2D(MARK.letter.path));
}

function renderIcon({ sizePx, markScale, variant }: Icon): Promise<Buffer> {
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  const pixelsPerUnit = (sizePx * markScale) / MARK.size;
  const marginPx = (sizePx * (1 - markScale)) / 2;
  context.setTransform(pixelsPerUnit, 0, 0, pixelsPerUnit, marginPx, marginPx);
  drawMark(context, variant === 'monochrome' ? MARK.pin.color : MARK.ring.color);
  if (variant === 'opaque') {
    context.resetTransform();
    context.globalCompositeOperation = 'destination-over';
    context.fillStyle = MARK.tileColor;
    context.fillRect(0, 0, sizePx, sizePx);
  }
  return canvas.encode('png');
}

for (const icon of ICONS) {
  const filePath = path.join(OUTPUT_DIRECTORY, icon.fileName);
  await writeFile(filePath, await renderIcon(icon));
  console.log(`Wrote ${filePath}`);
}
