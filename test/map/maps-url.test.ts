import { Platform } from 'react-native';

import { buildMapsUrl } from '@/lib/map/maps-url';

const POINT = { lat: 28.6315, lng: 77.2167 };
const LABELS = [
  'Sharma & Sons',
  'Shop #12, Block A',
  'Gate 2 (near the ATM)',
  'राजीव चौक मेट्रो',
  '100% Pure + Fresh?q=0,0&z=1',
];

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'geo:28.6315,77.2167?q=28.6315,77.2167(A%26B%20%28%231%29)'],
  ['ios', 'https://maps.apple.com/?ll=28.6315,77.2167&q=A%26B%20%28%231%29'],
])('on %s, buildMapsUrl returns %s', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(buildMapsUrl({ ...POINT, label: 'A&B (#1)' })).toBe(expected);
});

test.each(LABELS)('an Android maps app receives the label "%s" intact', (label) => {
  const url = new URL(buildMapsUrl({ ...POINT, label }));

  expect([...url.searchParams]).toEqual([['q', `28.6315,77.2167(${label})`]]);
});

test.each(LABELS)('Apple Maps receives the label "%s" intact', (label) => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const url = new URL(buildMapsUrl({ ...POINT, label }));

  expect(Object.fromEntries(url.searchParams)).toEqual({ ll: '28.6315,77.2167', q: label });
});
