import fc from 'fast-check';

import { CITIES, CITY_IDS } from '@/domain/cities';
import { getBoundingBox } from '@/domain/geo';
import { findArchiveEntry, TILE_INDEX } from '@/lib/map/tile-archive';
import { fitViewport, getScaleBar, getViewPoint, getVisibleTiles } from '@/lib/map/viewport';

jest.mock('@/assets/map/archive.tiles', () => 1);

const SIZE = { width: 328, height: 160 };
const CONNAUGHT_PLACE = { lat: 28.6315, lng: 77.2167 };
const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

/** Half of the points are on the city's edge, where coverage ends and distances are longest. */
function generatePoint({ center, radiusKm }) {
  const { maxLat, maxLng } = getBoundingBox(center, radiusKm);
  const radiusPercent = fc.oneof(fc.constant(100), fc.nat(100));
  return fc.tuple(radiusPercent, fc.nat(359)).map(([percent, degrees]) => ({
    lat: center.lat + (maxLat - center.lat) * (percent / 100) * Math.cos((degrees * Math.PI) / 180),
    lng: center.lng + (maxLng - center.lng) * (percent / 100) * Math.sin((degrees * Math.PI) / 180),
  }));
}

function generateView(cityId) {
  const point = generatePoint(CITIES[cityId]);
  const size = fc.record({
    width: fc.integer({ min: 288, max: 416 }),
    height: fc.integer({ min: 140, max: 200 }),
  });
  return fc.tuple(point, fc.option(point), size).map(([pickup, drop, viewSize]) => ({
    points: [pickup, drop ?? pickup],
    viewport: fitViewport(pickup, drop, viewSize, TILE_INDEX.maxZoom),
  }));
}

test.each(CITY_IDS)('both pins of any task in %s are fully in view', (cityId) => {
  const property = fc.property(generateView(cityId), ({ points, viewport }) => {
    for (const tip of points.map((point) => getViewPoint(viewport, point))) {
      expect(tip.x).toBeGreaterThanOrEqual(14);
      expect(tip.x).toBeLessThanOrEqual(viewport.width - 14);
      expect(tip.y).toBeGreaterThanOrEqual(36);
      expect(tip.y).toBeLessThanOrEqual(viewport.height);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(CITY_IDS)('the archive has every tile of any task in %s', (cityId) => {
  const property = fc.property(generateView(cityId), ({ viewport }) => {
    const tiles = getVisibleTiles(viewport, Math.min(viewport.zoom, TILE_INDEX.maxZoom));

    expect(tiles.filter((tile) => findArchiveEntry(tile) === null)).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['no drop', 12, null],
  ['a drop at the pickup', 13, CONNAUGHT_PLACE],
  ['a drop 3 km east', 12, { lat: 28.6315, lng: 77.2474 }],
  ['a drop 40 km north', 8, { lat: 28.9912, lng: 77.2167 }],
])('fitViewport shows %s at zoom %i', (_description, expected, drop) => {
  expect(fitViewport(CONNAUGHT_PLACE, drop, SIZE, 12).zoom).toBe(expected);
});

test.each([
  [12, { meters: 2000, widthDp: 60 }],
  [10, { meters: 5000, widthDp: 37 }],
  [16, { meters: 100, widthDp: 48 }],
])('at zoom %i in Delhi, the scale bar is %j', (zoom, expected) => {
  expect(getScaleBar(fitViewport(CONNAUGHT_PLACE, null, SIZE, zoom))).toEqual(expected);
});
