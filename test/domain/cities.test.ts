import { CITY_IDS, isInCity } from '@/domain/cities';

import { getPointNorth } from './fixtures';

test.each([
  ['Gurugram', 28.4595, 77.0266, ['delhi_ncr']],
  ['Greater Noida', 28.4744, 77.504, ['delhi_ncr']],
  ['Colaba', 18.9067, 72.8147, ['mumbai']],
  ['Thane', 19.2183, 72.9781, ['mumbai']],
  ['Whitefield', 12.9698, 77.75, ['bengaluru']],
  ['Gachibowli', 17.4401, 78.3489, ['hyderabad']],
  ['Hinjewadi', 18.5913, 73.7389, ['pune']],
  ['Amer', 26.9855, 75.8513, ['jaipur']],
  ['Agra', 27.1767, 78.0081, []],
  ['Lonavala', 18.7546, 73.4062, []],
  ['Delhi with swapped coordinates', 77.2167, 28.6315, []],
])('%s (%d, %d) is in the cities %j', (_, lat, lng, expectedCityIds) => {
  expect(CITY_IDS.filter((cityId) => isInCity(cityId, { lat, lng }))).toEqual(expectedCityIds);
});

test.each([
  [44.99, true],
  [45.01, false],
])('isInCity at %d km from the center of Delhi NCR is %s', (distanceKm, expected) => {
  expect(isInCity('delhi_ncr', getPointNorth(distanceKm))).toBe(expected);
});
