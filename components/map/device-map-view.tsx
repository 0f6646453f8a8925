import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { extractTile } from '@/lib/map/tile-cache';
import type { MapViewProps } from '@/lib/services';

import { NativeMapView } from './native-map-view';
import { StaticMapView } from './static-map-view';

/** The phone's map. The Google Maps SDK crashes an Android app that has no API key. */
export function DeviceMapView(props: MapViewProps): ReactElement {
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey) {
    return <StaticMapView {...props} loadTile={extractTile} />;
  }
  return <NativeMapView {...props} />;
}
