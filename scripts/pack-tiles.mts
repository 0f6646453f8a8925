import { parseArgs } from 'node:util';

import { ARCHIVE_DIRECTORY, readTileDirectory, writeArchive } from './tiles/archive';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { attribution: { type: 'string' } },
});
const [tileDirectory] = positionals;
if (tileDirectory === undefined || !values.attribution) {
  console.error('Usage: npm run tiles:pack -- <tile directory> --attribution "<credit line>"');
  process.exit(1);
}

const tiles = await readTileDirectory(tileDirectory);
const { byteCount } = await writeArchive(tiles, values.attribution, ARCHIVE_DIRECTORY);
console.log(`Packed ${tiles.length} tiles (${byteCount} bytes) into ${ARCHIVE_DIRECTORY}`);
