import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { loadImage } from '@napi-rs/canvas';

import { getTileKey, type TileAddress } from '@/lib/map/projection';
import type { TileIndex } from '@/lib/map/tile-index';

export interface TileFile extends TileAddress {
  fileExtension: string;
  bytes: Buffer;
}

/** Relative to the repository root, where npm runs scripts. */
export const ARCHIVE_DIRECTORY = 'assets/map';

const TILE_PATH_PATTERN = /^(\d+)[/\\](\d+)[/\\](\d+)\.(png|jpe?g|webp)$/;
const SUPPORTED_TILE_SIZES_PX = [256, 512];

/** Reads the `z/x/y.png`, `.jpg` or `.webp` files under `tileDirectory`, and ignores other files. */
export async function readTileDirectory(tileDirectory: string): Promise<TileFile[]> {
  const tiles: TileFile[] = [];
  for (const filePath of (await readdir(tileDirectory, { recursive: true })).sort()) {
    const [, z, x, y, fileExtension] = TILE_PATH_PATTERN.exec(filePath) ?? [];
    if (fileExtension === undefined) continue;
    const bytes = await readFile(path.join(tileDirectory, filePath));
    tiles.push({ z: Number(z), x: Number(x), y: Number(y), fileExtension, bytes });
  }
  return tiles;
}

async function getTileSizePx(tile: TileFile): Promise<number> {
  const { width, height } = await loadImage(tile.bytes).catch((cause: unknown) => {
    throw new Error(`tile ${getTileKey(tile)} is not a readable image`, { cause });
  });
  if (width !== height || !SUPPORTED_TILE_SIZES_PX.includes(width)) {
    throw new Error(
      `tile ${getTileKey(tile)} is ${width}x${height} px, expected 256x256 or 512x512`,
    );
  }
  return width;
}

async function getTileFormat(
  tiles: TileFile[],
): Promise<Pick<TileIndex, 'fileExtension' | 'tileSizePx'>> {
  const [firstTile, ...otherTiles] = tiles;
  if (!firstTile) throw new Error('found no tile, expected files named z/x/y.png, .jpg or .webp');
  const { fileExtension } = firstTile;
  const tileSizePx = await getTileSizePx(firstTile);
  for (const tile of otherTiles) {
    if (tile.fileExtension !== fileExtension || (await getTileSizePx(tile)) !== tileSizePx) {
      throw new Error(
        `tile ${getTileKey(tile)} differs from the first tile, a ${tileSizePx} px ${fileExtension}`,
      );
    }
  }
  return { fileExtension, tileSizePx };
}

/** Writes archive.tiles and index.json to `outputDirectory`. Identical tiles are stored once. */
export async function writeArchive(
  tiles: TileFile[],
  attribution: string,
  outputDirectory: string,
): Promise<{ byteCount: number }> {
  const format = await getTileFormat(tiles);
  const offsetsByDigest = new Map<string, number>();
  const chunks: Buffer[] = [];
  const ranges: TileIndex['ranges'] = {};
  const versionHash = createHash('sha256');
  let byteCount = 0;
  let maxZoom = 0;

  for (const tile of tiles) {
    const digest = createHash('sha256').update(tile.bytes).digest('hex');
    const offset = offsetsByDigest.get(digest) ?? byteCount;
    if (!offsetsByDigest.has(digest)) {
      offsetsByDigest.set(digest, offset);
      chunks.push(tile.bytes);
      byteCount += tile.bytes.length;
    }
    ranges[getTileKey(tile)] = [offset, tile.bytes.length];
    versionHash.update(getTileKey(tile)).update(digest);
    maxZoom = Math.max(maxZoom, tile.z);
  }

  const version = versionHash.digest('hex').slice(0, 12);
  const index: TileIndex = { version, attribution, ...format, maxZoom, ranges };
  await writeFile(path.join(outputDirectory, 'archive.tiles'), chunks);
  await writeFile(path.join(outputDirectory, 'index.json'), JSON.stringify(index));
  return { byteCount };
}
