import fc from 'fast-check';

import { getBoundingBox, getDistanceKm, roundCoordinates, suppressJitter } from '@/domain/geo';

import { DELHI_CENTER, PROPERTY_OPTIONS } from './fixtures';

test.each([
  ['a point and itself', DELHI_CENTER, DELHI_CENTER, 0],
  ['one degree of latitude', { lat: 28, lng: 77 }, { lat: 29, lng: 77 }, 111.19],
  ['one degree of longitude at 60° north', { lat: 60, lng: 77 }, { lat: 60, lng: 78 }, 55.6],
  ['one degree across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111.19],
  ['antipodes', DELHI_CENTER, { lat: -28.6315, lng: -102.7833 }, 20_015.09],
])('getDistanceKm measures %s', (_, from, to, expectedKm) => {
  expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
});

test('each edge of a bounding box in India is one radius from the center', () => {
  const centers = fc.record({
    lat: fc.double({ min: 8, max: 36, noNaN: true }),
    lng: fc.double({ min: 68, max: 98, noNaN: true }),
  });

  fc.assert(
    fc.property(centers, (center) => {
      const { minLat, maxLat, minLng, maxLng } = getBoundingBox(center, 5);

      const edges = [{ lat: minLat }, { lat: maxLat }, { lng: minLng }, { lng: maxLng }];
      const distancesKm = edges.map((edge) => getDistanceKm(center, { ...center, ...edge }));
      expect(distancesKm).toEqual(Array(4).fill(expect.closeTo(5, 4)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('getBoundingBox is wider in longitude than in latitude away from the equator', () => {
  expect(getBoundingBox({ lat: 60, lng: 77 }, 111.195)).toEqual({
    minLat: expect.closeTo(59),
    maxLat: expect.closeTo(61),
    minLng: expect.closeTo(75),
    maxLng: expect.closeTo(79),
  });
});

test('roundCoordinates keeps three decimals', () => {
  expect(roundCoordinates({ lat: 28.63149, lng: 77.21671 })).toEqual({ lat: 28.631, lng: 77.217 });
});

test.each([
  ['100 m from the stored one', { lat: 28.6309, lng: 77.2 }, { lat: 28.63, lng: 77.2 }, 28.63],
  ['122 m from the stored one', { lat: 28.6311, lng: 77.2 }, { lat: 28.63, lng: 77.2 }, 28.6311],
  ['with no stored one', { lat: 28.6309, lng: 77.2 }, null, 28.6309],
])('suppressJitter selects the latitude for a position %s', (_, position, stored, expectedLat) => {
  expect(suppressJitter(position, stored).lat).toBe(expectedLat);
});
