import { readFileSync } from 'node:fs';

import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DeviceMapView } from '@/components/map/device-map-view';

import { contentsByUri, resetFileSystem } from '../device/fake-file-system';

import { renderMap } from './render-map';

jest.mock('@/assets/map/archive.tiles', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///archive' }) }) },
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-file-system', () => jest.requireActual('../device/fake-file-system'));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));

async function renderOnDevice(os, hasGoogleMapsKey) {
  jest.replaceProperty(Platform, 'OS', os);
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  renderMap(
    <DeviceMapView pickup={{ lat: 28.6315, lng: 77.2167 }} drop={{ lat: 28.6519, lng: 77.1909 }} />,
  );
  await screen.findAllByTestId(/^map-tile/);
}

beforeEach(() => {
  onlineManager.setOnline(false);
  resetFileSystem();
  contentsByUri.set('file:///archive', readFileSync('assets/map/archive.tiles'));
});

afterEach(() => jest.restoreAllMocks());

test('Android with no API key shows extracted WebP files and mounts no map SDK', async () => {
  await renderOnDevice('android', false);

  const { uri } = screen.getAllByTestId('map-tile')[0].props.source;
  expect(contentsByUri.get(uri).toString('latin1', 8, 12)).toBe('WEBP');
  expect(screen.queryByTestId('native-map')).toBeNull();
});

test("Android with an API key hides Google's base map", async () => {
  await renderOnDevice('android', true);

  expect(screen.getByTestId('native-map')).toHaveProp('mapType', 'none');
});

test("iOS replaces Apple's base map with the bundled tiles", async () => {
  await renderOnDevice('ios', false);

  expect(screen.getByTestId('map-tiles').props).toMatchObject({
    shouldReplaceMapContent: true,
    tileSize: 512,
    maximumNativeZ: 12,
  });
});

test.each([
  [12, 2926, 1707],
  [11, 1463, 853],
])('the URL template of the native map resolves %i/%i/%i to a local file', async (z, x, y) => {
  await renderOnDevice('android', true);

  const { urlTemplate } = screen.getByTestId('map-tiles').props;
  const uri = urlTemplate.replace('{z}', z).replace('{x}', x).replace('{y}', y);
  expect([...contentsByUri.keys()]).toContain(uri);
});

test('the region of the native map contains both markers', async () => {
  await renderOnDevice('android', true);

  expect(screen.getByTestId('native-map').props.region).toEqual({
    latitude: expect.closeTo(28.647, 3),
    longitude: expect.closeTo(77.204, 3),
    latitudeDelta: expect.closeTo(0.048, 3),
    longitudeDelta: expect.closeTo(0.113, 3),
  });
  expect(screen.getByTestId('map-pin-pickup')).toHaveProp('coordinate', {
    latitude: 28.6315,
    longitude: 77.2167,
  });
  expect(screen.getByTestId('map-pin-drop')).toHaveProp('coordinate', {
    latitude: 28.6519,
    longitude: 77.1909,
  });
});
