import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';

import { MAP_COLORS } from '@/components/map/map-colors';
import { type Point, TILE_SIZE_DP, type TileAddress } from '@/lib/map/projection';

import { type Label, LABEL_STYLES } from './labels';
import { createGradient, parseColor, quantizePixels } from './palette';
import type { Scene } from './scene';

const PIXELS_PER_DP = 2;
const TILE_SIZE_PX = TILE_SIZE_DP * PIXELS_PER_DP;
const GRID_STEP_DP = 32;

// Few colors compress well. The gradients hold the shades of antialiased edges.
const PALETTE = [
  ...Object.values(MAP_COLORS).map(parseColor),
  ...createGradient(MAP_COLORS.serviceArea, MAP_COLORS.water, 1),
  ...createGradient(MAP_COLORS.serviceArea, MAP_COLORS.ringLabel, 2),
  ...createGradient(MAP_COLORS.serviceArea, MAP_COLORS.placeLabel, 3),
];

function createCircle({ x, y }: Point, radius: number): Path2D {
  const path = new Path2D();
  path.arc(x, y, radius, 0, 2 * Math.PI);
  return path;
}

function drawLabel(context: SKRSContext2D, label: Label): void {
  const { font, color, dotRadius, offsetY } = LABEL_STYLES[label.kind];
  // At whole pixels, repeated text has identical pixels and compresses better.
  const x = Math.round(label.x);
  const y = Math.round(label.y);
  context.font = font;
  context.fillStyle = color;
  context.strokeText(label.text, x, y + offsetY);
  context.fillText(label.text, x, y + offsetY);
  context.fill(createCircle({ x, y }, dotRadius));
}

/** Returns the tile as a lossless WebP. */
export function drawTile({ sea, areas, labels }: Scene, tile: TileAddress): Promise<Buffer> {
  const left = tile.x * TILE_SIZE_DP;
  const top = tile.y * TILE_SIZE_DP;
  const context = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX).getContext('2d');
  context.scale(PIXELS_PER_DP, PIXELS_PER_DP);
  context.translate(-left, -top);

  context.fillStyle = MAP_COLORS.land;
  context.fillRect(left, top, TILE_SIZE_DP, TILE_SIZE_DP);
  context.fillStyle = MAP_COLORS.serviceArea;
  for (const area of areas) context.fill(createCircle(area.center, area.radiusDp));

  context.fillStyle = MAP_COLORS.grid;
  for (let offset = 0; offset < TILE_SIZE_DP; offset += GRID_STEP_DP) {
    context.fillRect(left + offset, top, 1 / PIXELS_PER_DP, TILE_SIZE_DP);
    context.fillRect(left, top + offset, TILE_SIZE_DP, 1 / PIXELS_PER_DP);
  }

  context.fillStyle = MAP_COLORS.water;
  context.fill(sea, 'evenodd');

  context.strokeStyle = MAP_COLORS.ring;
  for (const area of areas) {
    for (const { radiusDp } of [area, ...area.rings])
      context.stroke(createCircle(area.center, radiusDp));
  }

  context.textAlign = 'center';
  context.textBaseline = 'middle';
  // The stroke of a text is its halo.
  context.strokeStyle = MAP_COLORS.serviceArea;
  context.lineJoin = 'round';
  context.lineWidth = 3;
  for (const label of labels) drawLabel(context, label);

  const { data, width, height } = context.getImageData(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  return sharp(quantizePixels(data, PALETTE), { raw: { width, height, channels: 4 } })
    .webp({ lossless: true })
    .toBuffer();
}
