import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { type ArchiveEntry, TILE_ARCHIVE, TILE_INDEX } from './tile-archive';

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, `map-tiles-${TILE_INDEX.version}`);
}

function getTileFileName(z: number | string, x: number | string, y: number | string): string {
  return `${z}-${x}-${y}.${TILE_INDEX.fileExtension}`;
}

async function readTileBytes({ offset, byteCount }: ArchiveEntry): Promise<Uint8Array> {
  // In a release build this resolves to a local copy of the embedded asset, with no request.
  const { localUri } = await Asset.fromModule(TILE_ARCHIVE).downloadAsync();
  if (localUri === null) throw new Error('the tile archive asset has no localUri');
  const fileHandle = new File(localUri).open();
  try {
    fileHandle.offset = offset;
    return fileHandle.readBytes(byteCount);
  } finally {
    fileHandle.close();
  }
}

/** Copies a tile from the archive to the cache directory, once, and resolves to the file's URI. */
export async function extractTile(entry: ArchiveEntry): Promise<string> {
  const directory = getCacheDirectory();
  const file = new File(directory, getTileFileName(entry.z, entry.x, entry.y));
  if (!file.exists || file.size !== entry.byteCount) {
    const bytes = await readTileBytes(entry);
    directory.create({ idempotent: true });
    file.write(bytes);
  }
  return file.uri;
}

/** Returns the `UrlTile` template of the files that `extractTile` writes. */
export function getTileUrlTemplate(): string {
  // A directory's URI ends with a slash. `File` would percent-encode the braces.
  return getCacheDirectory().uri + getTileFileName('{z}', '{x}', '{y}');
}
