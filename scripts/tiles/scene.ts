import { Path2D } from '@napi-rs/canvas';

import { CITIES, type City } from '@/domain/cities';
import type { Coordinates } from '@/domain/geo';
import {
  getMetersPerDp,
  getTileKey,
  type Point,
  projectCoordinates,
  TILE_SIZE_DP,
  type TileAddress,
} from '@/lib/map/projection';
import { getVisibleTiles } from '@/lib/map/viewport';

import type { Place } from './geodata';
import { type Label, removeCollisions } from './labels';

interface ServiceArea {
  name: string;
  center: Point;
  radiusDp: number;
  /** Circles at round distances from the center. They locate a pin where no place is named. */
  rings: { distanceKm: number; radiusDp: number }[];
}

/** All that is drawn at one zoom, in world dp. Adjacent tiles share it, so labels span tile edges. */
export interface Scene {
  zoom: number;
  sea: Path2D;
  areas: ServiceArea[];
  labels: Label[];
}

const RING_STEPS_KM = [5, 10, 20];
const MIN_RING_STEP_DP = 60;
const RING_LABEL_SPACING_DP = 220;
const MIN_PLACE_ZOOM = 9;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
/** Half the diagonal of the largest view, which can be centered on the edge of a service area. */
const COVERAGE_MARGIN_DP = 240;

function projectCity({ names, center, radiusKm }: City, zoom: number): ServiceArea {
  const dpPerKm = 1000 / getMetersPerDp(center.lat, zoom);
  const stepKm = RING_STEPS_KM.find((step) => step * dpPerKm >= MIN_RING_STEP_DP) ?? Infinity;
  const distancesKm = Array.from(
    { length: Math.floor(radiusKm / stepKm) },
    (_, index) => (index + 1) * stepKm,
  );
  return {
    name: `${names.en} · ${names.hi}`,
    center: projectCoordinates(center, zoom),
    radiusDp: radiusKm * dpPerKm,
    rings: distancesKm.map((distanceKm) => ({ distanceKm, radiusDp: distanceKm * dpPerKm })),
  };
}

function getRingLabels({ center, rings }: ServiceArea): Label[] {
  return rings.flatMap(({ distanceKm, radiusDp }) => {
    const labelCount = 2 * Math.round((Math.PI * radiusDp) / RING_LABEL_SPACING_DP);
    return Array.from({ length: labelCount }, (_, index): Label => {
      const turns = index / labelCount;
      const direction =
        COMPASS_POINTS[Math.round(turns * COMPASS_POINTS.length) % COMPASS_POINTS.length];
      return {
        kind: 'ring',
        text: `${distanceKm} km ${direction} of centre`,
        x: center.x + radiusDp * Math.sin(2 * Math.PI * turns),
        y: center.y - radiusDp * Math.cos(2 * Math.PI * turns),
      };
    });
  });
}

function projectRings(rings: Coordinates[][], zoom: number): Path2D {
  const path = new Path2D();
  for (const ring of rings) {
    ring.forEach((coordinates, index) => {
      const { x, y } = projectCoordinates(coordinates, zoom);
      if (index === 0) path.moveTo(x, y);
      else path.lineTo(x, y);
    });
  }
  return path;
}

export function buildScene(zoom: number, places: Place[], seaRings: Coordinates[][]): Scene {
  const areas = Object.values(CITIES).map((city) => projectCity(city, zoom));
  const cityLabels = areas.map(({ name, center }): Label => ({
    kind: 'city',
    text: name,
    ...center,
  }));
  const placeLabels = (zoom >= MIN_PLACE_ZOOM ? places : []).map((place): Label => ({
    kind: 'place',
    text: place.name,
    ...projectCoordinates(place, zoom),
  }));
  const labels = removeCollisions([...cityLabels, ...placeLabels, ...areas.flatMap(getRingLabels)]);
  return { zoom, sea: projectRings(seaRings, zoom), areas, labels };
}

function getDistanceToTileDp(point: Point, tile: TileAddress): number {
  const gapX = Math.abs(point.x - (tile.x + 0.5) * TILE_SIZE_DP) - TILE_SIZE_DP / 2;
  const gapY = Math.abs(point.y - (tile.y + 0.5) * TILE_SIZE_DP) - TILE_SIZE_DP / 2;
  return Math.hypot(Math.max(0, gapX), Math.max(0, gapY));
}

/** Returns each tile that a view centered in a service area can show. */
export function getSceneTiles({ zoom, areas }: Scene): TileAddress[] {
  const tiles = areas.flatMap(({ center, radiusDp }) => {
    const coverageDp = radiusDp + COVERAGE_MARGIN_DP;
    const bounds = {
      zoom,
      left: center.x - coverageDp,
      top: center.y - coverageDp,
      width: 2 * coverageDp,
      height: 2 * coverageDp,
    };
    return getVisibleTiles(bounds, zoom).filter(
      (tile) => getDistanceToTileDp(center, tile) <= coverageDp,
    );
  });
  return [...new Map(tiles.map((tile) => [getTileKey(tile), tile])).values()];
}
