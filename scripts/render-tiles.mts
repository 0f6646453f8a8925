import { ARCHIVE_DIRECTORY, type TileFile, writeArchive } from './tiles/archive';
import { drawTile } from './tiles/draw-tile';
import { loadPlaces, loadSeaRings } from './tiles/geodata';
import { buildScene, getSceneTiles } from './tiles/scene';

// Opposite edges of the largest city fit in the view at zoom 7, and a map SDK may request one less.
const MIN_ZOOM = 6;
// The data has too few place names to fill a closer view.
const MAX_ZOOM = 12;
const ATTRIBUTION = '© OpenStreetMap · GeoNames';

const places = await loadPlaces();
const seaRings = await loadSeaRings();
const tiles: TileFile[] = [];
for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom += 1) {
  const scene = buildScene(zoom, places, seaRings);
  for (const address of getSceneTiles(scene)) {
    tiles.push({ ...address, fileExtension: 'webp', bytes: await drawTile(scene, address) });
  }
}

const { byteCount } = await writeArchive(tiles, ATTRIBUTION, ARCHIVE_DIRECTORY);
console.log(`Rendered ${tiles.length} tiles (${byteCount} bytes) into ${ARCHIVE_DIRECTORY}`);
