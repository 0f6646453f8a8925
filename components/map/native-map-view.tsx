import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region, UrlTile } from 'react-native-maps';

import type { Coordinates } from '@/domain/geo';
import type { PointName } from '@/domain/task';
import { findArchiveEntry, TILE_INDEX } from '@/lib/map/tile-archive';
import { extractTile, getTileUrlTemplate } from '@/lib/map/tile-cache';
import { getCorners, getVisibleTiles, PIN_SIZE, type Viewport } from '@/lib/map/viewport';
import type { MapViewProps } from '@/lib/services';

import { MapFrame } from './map-frame';
import { MapPin } from './map-pin';

/** A map SDK selects the tile zoom itself, from the region and the screen density. */
const ZOOM_OFFSETS = [-1, 0, 1];

/** Resolves to the URL template of the extracted tiles. */
async function extractVisibleTiles(viewport: Viewport): Promise<string> {
  const tiles = ZOOM_OFFSETS.flatMap((offset) => getVisibleTiles(viewport, viewport.zoom + offset));
  const entries = tiles.flatMap((tile) => findArchiveEntry(tile) ?? []);
  await Promise.all(entries.map((entry) => extractTile(entry)));
  return getTileUrlTemplate();
}

function getRegion(viewport: Viewport): Region {
  const { northWest, southEast } = getCorners(viewport);
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: (northWest.lng + southEast.lng) / 2,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

function PinMarker({
  pointName,
  point,
}: {
  pointName: PointName;
  point: Coordinates;
}): ReactElement {
  return (
    <Marker
      testID={`map-pin-${pointName}`}
      coordinate={{ latitude: point.lat, longitude: point.lng }}
      // Google Maps anchors a marker at its bottom edge, and Apple Maps at its center.
      centerOffset={{ x: 0, y: -PIN_SIZE.height / 2 }}
    >
      <MapPin pointName={pointName} />
    </Marker>
  );
}

function TileMap({ pickup, drop, viewport }: MapViewProps & { viewport: Viewport }): ReactElement {
  // The SDK does not request a missing tile again, so `UrlTile` is mounted after the extraction.
  const { data: urlTemplate } = useQuery({
    queryKey: ['map-tiles', viewport],
    queryFn: () => extractVisibleTiles(viewport),
    networkMode: 'always',
  });

  return (
    <MapView
      testID="native-map"
      region={getRegion(viewport)}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      toolbarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {urlTemplate !== undefined && (
        <UrlTile
          testID="map-tiles"
          urlTemplate={urlTemplate}
          tileSize={TILE_INDEX.tileSizePx}
          maximumNativeZ={TILE_INDEX.maxZoom}
          shouldReplaceMapContent
        />
      )}
      {drop && <PinMarker pointName="drop" point={drop} />}
      <PinMarker pointName="pickup" point={pickup} />
    </MapView>
  );
}

/** Shows the bundled tiles in react-native-maps. On Android it needs a Google Maps API key. */
export function NativeMapView(props: MapViewProps): ReactElement {
  return (
    <MapFrame {...props} renderMap={(viewport) => <TileMap {...props} viewport={viewport} />} />
  );
}
