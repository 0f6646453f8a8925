import type { Coordinates } from '@/domain/geo';

import {
  getMetersPerDp,
  type Point,
  projectCoordinates,
  TILE_SIZE_DP,
  type TileAddress,
  unprojectPoint,
} from './projection';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle of the world map at the integer `zoom`, in dp. */
export interface Viewport extends Size {
  zoom: number;
  left: number;
  top: number;
}

export interface PositionedTile extends TileAddress {
  /** Relative to the viewport. */
  frame: Size & { left: number; top: number };
}

/** A pin's tip is at the center of its bottom edge. */
export const PIN_SIZE: Size = { width: 28, height: 36 };

/** The least distance from a pin's tip to the edges of the view. */
const PADDING = { top: PIN_SIZE.height + 6, bottom: 8, horizontal: PIN_SIZE.width / 2 + 8 };

const MAX_SCALE_BAR_WIDTH_DP = 64;

function selectZoom(
  pickup: Coordinates,
  drop: Coordinates,
  size: Size,
  maxTileZoom: number,
): number {
  const start = projectCoordinates(pickup, maxTileZoom);
  const end = projectCoordinates(drop, maxTileZoom);
  const spanX = Math.abs(end.x - start.x);
  const spanY = Math.abs(end.y - start.y);
  // Overlapping pins get one more zoom level, with enlarged tiles.
  if (spanX < PIN_SIZE.width && spanY < PIN_SIZE.height) return maxTileZoom + 1;
  const maxScale = Math.min(
    Math.max(1, size.width - 2 * PADDING.horizontal) / spanX,
    Math.max(1, size.height - PADDING.top - PADDING.bottom) / spanY,
  );
  return maxTileZoom + Math.min(0, Math.floor(Math.log2(maxScale)));
}

/** Returns the closest viewport of `size` that shows both pins. */
export function fitViewport(
  pickup: Coordinates,
  drop: Coordinates | null,
  size: Size,
  maxTileZoom: number,
): Viewport {
  const zoom = drop ? selectZoom(pickup, drop, size, maxTileZoom) : maxTileZoom;
  const start = projectCoordinates(pickup, zoom);
  const end = projectCoordinates(drop ?? pickup, zoom);
  return {
    zoom,
    width: size.width,
    height: size.height,
    left: Math.round((start.x + end.x - size.width) / 2),
    top: Math.round((start.y + end.y - size.height - PADDING.top + PADDING.bottom) / 2),
  };
}

export function getViewPoint(viewport: Viewport, coordinates: Coordinates): Point {
  const { x, y } = projectCoordinates(coordinates, viewport.zoom);
  return { x: Math.round(x - viewport.left), y: Math.round(y - viewport.top) };
}

export function getCorners({ zoom, left, top, width, height }: Viewport): {
  northWest: Coordinates;
  southEast: Coordinates;
} {
  return {
    northWest: unprojectPoint({ x: left, y: top }, zoom),
    southEast: unprojectPoint({ x: left + width, y: top + height }, zoom),
  };
}

/** Returns the tiles of zoom `z` that intersect `viewport`, row by row. */
export function getVisibleTiles(
  { zoom, left, top, width, height }: Viewport,
  z: number,
): PositionedTile[] {
  const sideDp = TILE_SIZE_DP * 2 ** (zoom - z);
  const tiles: PositionedTile[] = [];
  for (let y = Math.floor(top / sideDp); y * sideDp < top + height; y += 1) {
    for (let x = Math.floor(left / sideDp); x * sideDp < left + width; x += 1) {
      const frame = {
        left: x * sideDp - left,
        top: y * sideDp - top,
        width: sideDp,
        height: sideDp,
      };
      tiles.push({ z, x, y, frame });
    }
  }
  return tiles;
}

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits a scale bar. */
export function getScaleBar(viewport: Viewport): { meters: number; widthDp: number } {
  const metersPerDp = getMetersPerDp(getCorners(viewport).southEast.lat, viewport.zoom);
  const maxMeters = metersPerDp * MAX_SCALE_BAR_WIDTH_DP;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = [5 * magnitude, 2 * magnitude].find((value) => value <= maxMeters) ?? magnitude;
  return { meters, widthDp: Math.round(meters / metersPerDp) };
}
