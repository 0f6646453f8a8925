import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PointName } from '@/domain/task';
import { getTileKey, type Point } from '@/lib/map/projection';
import { findArchiveEntry, TILE_INDEX, type TileLoader } from '@/lib/map/tile-archive';
import { getViewPoint, getVisibleTiles, PIN_SIZE, type PositionedTile } from '@/lib/map/viewport';
import type { MapViewProps } from '@/lib/services';

import { MapFrame } from './map-frame';
import { MapPin } from './map-pin';

interface Props extends MapViewProps {
  loadTile: TileLoader;
}

function TileImage({
  tile,
  loadTile,
}: {
  tile: PositionedTile;
  loadTile: TileLoader;
}): ReactElement | null {
  const entry = findArchiveEntry(tile);
  const { data: uri } = useQuery({
    queryKey: ['map-tile', entry],
    queryFn: () => entry && loadTile(entry),
    networkMode: 'always',
  });
  if (!uri) return null;
  return (
    <Image
      testID="map-tile"
      source={{ uri }}
      cachePolicy="memory"
      style={[styles.positioned, tile.frame]}
    />
  );
}

function PositionedPin({ pointName, tip }: { pointName: PointName; tip: Point }): ReactElement {
  const position = { left: tip.x - PIN_SIZE.width / 2, top: tip.y - PIN_SIZE.height };
  return (
    <View testID={`map-pin-${pointName}`} style={[styles.positioned, position]}>
      <MapPin pointName={pointName} />
    </View>
  );
}

/** Lays out the bundled tiles as images, with no map SDK. */
export function StaticMapView({ pickup, drop, loadTile }: Props): ReactElement {
  return (
    <MapFrame
      pickup={pickup}
      drop={drop}
      renderMap={(viewport) => (
        <>
          {getVisibleTiles(viewport, Math.min(viewport.zoom, TILE_INDEX.maxZoom)).map((tile) => (
            <TileImage key={getTileKey(tile)} tile={tile} loadTile={loadTile} />
          ))}
          {drop && <PositionedPin pointName="drop" tip={getViewPoint(viewport, drop)} />}
          <PositionedPin pointName="pickup" tip={getViewPoint(viewport, pickup)} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ positioned: { position: 'absolute' } });
