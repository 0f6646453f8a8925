import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createCanvas } from '@napi-rs/canvas';

import { readTileDirectory, writeArchive } from '@/scripts/tiles/archive';

let directory;

function createPng(sizePx, color = 'white') {
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(0, 0, sizePx, sizePx);
  return canvas.toBuffer('image/png');
}

async function packFiles(contentsByPath) {
  for (const [filePath, content] of Object.entries(contentsByPath)) {
    mkdirSync(path.join(directory, path.dirname(filePath)), { recursive: true });
    writeFileSync(path.join(directory, filePath), content);
  }
  await writeArchive(await readTileDirectory(directory), '© Example', directory);
  return {
    index: JSON.parse(readFileSync(path.join(directory, 'index.json'), 'utf8')),
    archive: readFileSync(path.join(directory, 'archive.tiles')),
  };
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'paaskaam-tiles-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

test('the index describes the packed tiles', async () => {
  const { index } = await packFiles({ '9/1/2.png': createPng(256), '15/3/4.png': createPng(256) });

  expect(index).toMatchObject({
    attribution: '© Example',
    fileExtension: 'png',
    tileSizePx: 256,
    maxZoom: 15,
  });
});

test("a tile's range in the archive holds its file", async () => {
  const blueTile = createPng(256, 'blue');

  const { index, archive } = await packFiles({
    '9/1/2.png': createPng(256),
    '9/1/3.png': blueTile,
  });

  const [offset, byteCount] = index.ranges['9/1/3'];
  expect(archive.toString('hex', offset, offset + byteCount)).toBe(blueTile.toString('hex'));
});

test('identical tiles are stored once', async () => {
  const tile = createPng(256);

  const { archive } = await packFiles({ '9/1/2.png': tile, '9/1/3.png': tile });

  expect(archive).toHaveLength(tile.length);
});

test.each([
  ['found no tile', { 'metadata.json': '{}' }],
  ['tile 9/1/2 is not a readable image', { '9/1/2.png': 'Too many requests' }],
  ['tile 9/1/2 is 100x100 px', { '9/1/2.png': createPng(100) }],
  [
    'tile 9/1/3 differs from the first tile',
    { '9/1/2.png': createPng(256), '9/1/3.png': createPng(512) },
  ],
])('packing fails with "%s"', async (expected, contentsByPath) => {
  await expect(packFiles(contentsByPath)).rejects.toThrow(expected);
});
