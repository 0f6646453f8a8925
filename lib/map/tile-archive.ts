import tileArchive from '@/assets/map/archive.tiles';
import tileIndex from '@/assets/map/index.json';

import { getTileKey, type TileAddress } from './projection';
import type { TileIndex } from './tile-index';

export interface ArchiveEntry extends TileAddress {
  offset: number;
  byteCount: number;
}

/** Resolves to a URI from which an image view loads the tile. */
export type TileLoader = (entry: ArchiveEntry) => Promise<string>;

export const TILE_ARCHIVE = tileArchive;
export const TILE_INDEX: TileIndex = tileIndex;

export function findArchiveEntry({ z, x, y }: TileAddress): ArchiveEntry | null {
  const [offset, byteCount] = TILE_INDEX.ranges[getTileKey({ z, x, y })] ?? [];
  return offset === undefined || byteCount === undefined ? null : { z, x, y, offset, byteCount };
}
