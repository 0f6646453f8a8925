import { type Coordinates, RADIANS_PER_DEGREE } from '@/domain/geo';

/** A position in dp from the top left corner of a view, or of the world map at some zoom. */
export interface Point {
  x: number;
  y: number;
}

/** The address of a tile in the XYZ scheme. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The side of a tile on screen at its own zoom, whatever its size in pixels. */
export const TILE_SIZE_DP = 256;

const EQUATOR_METERS = 40_075_017;

function getWorldSizeDp(zoom: number): number {
  return TILE_SIZE_DP * 2 ** zoom;
}

/** Applies the Web Mercator projection. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: (0.5 + lng / 360) * getWorldSizeDp(zoom),
    y: (0.5 - mercatorY / (2 * Math.PI)) * getWorldSizeDp(zoom),
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const mercatorY = (0.5 - y / getWorldSizeDp(zoom)) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: (x / getWorldSizeDp(zoom) - 0.5) * 360,
  };
}

export function getMetersPerDp(lat: number, zoom: number): number {
  return (EQUATOR_METERS * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSizeDp(zoom);
}

export function getTileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}
