import { files } from '@/lib/device/files';

import { contentsByUri, resetFileSystem } from './fake-file-system';

jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));

beforeEach(resetFileSystem);

test('writeFile stores the decoded bytes in the document directory', async () => {
  await files.writeFile('proof.jpg', 'aGVsbG8=');

  expect(contentsByUri.get('file:///documents/proof.jpg').toString()).toBe('hello');
});

test('readFile returns the content in base64', async () => {
  await files.writeFile('proof.jpg', '/9j/4AAQ');

  expect(await files.readFile('proof.jpg')).toBe('/9j/4AAQ');
});

test('readFile returns null for a deleted file', async () => {
  await files.writeFile('proof.jpg', '/9j/4AAQ');

  await files.deleteFile('proof.jpg');

  expect(await files.readFile('proof.jpg')).toBeNull();
});

test('deleteFile succeeds when the file does not exist', async () => {
  await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
});
