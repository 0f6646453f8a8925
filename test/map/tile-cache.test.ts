import { extractTile } from '@/lib/map/tile-cache';

import { contentsByUri, resetFileSystem } from '../device/fake-file-system';

jest.mock('@/assets/map/archive.tiles', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///archive' }) }) },
}));
jest.mock('expo-file-system', () => jest.requireActual('../device/fake-file-system'));

const ENTRY = { z: 12, x: 2926, y: 1707, offset: 6, byteCount: 6 };

beforeEach(() => {
  resetFileSystem();
  contentsByUri.set('file:///archive', Buffer.from('first,second,third'));
});

test("extractTile copies the entry's byte range to a file", async () => {
  const uri = await extractTile(ENTRY);

  expect(contentsByUri.get(uri).toString()).toBe('second');
});

test('extractTile does not read the archive for a tile that is already extracted', async () => {
  const uri = await extractTile(ENTRY);
  contentsByUri.delete('file:///archive');

  expect(await extractTile(ENTRY)).toBe(uri);
});

test('extractTile replaces a truncated file', async () => {
  const uri = await extractTile(ENTRY);
  contentsByUri.set(uri, Buffer.from('sec'));

  await extractTile(ENTRY);

  expect(contentsByUri.get(uri).toString()).toBe('second');
});
