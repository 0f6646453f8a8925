import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';

import { StaticMapView } from '@/components/map/static-map-view';
import { type ArchiveEntry, TILE_ARCHIVE } from '@/lib/map/tile-archive';
import type { MapViewProps } from '@/lib/services';

import { deviceSettings } from './settings';

// The archive loads at startup, because the map also works with no network.
const archive = fetch(Asset.fromModule(TILE_ARCHIVE).uri).then((response) => response.blob());

async function loadTile({ offset, byteCount }: ArchiveEntry): Promise<string> {
  return URL.createObjectURL((await archive).slice(offset, offset + byteCount));
}

export function BrowserMapView(props: MapViewProps): ReactElement {
  if (deviceSettings.getState().simulatesCrash) throw new Error('simulatesCrash is true');
  return <StaticMapView {...props} loadTile={loadTile} />;
}
