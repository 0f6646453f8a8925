import { decodeDocument } from '@/domain/collections';

import { NOW } from './fixtures';

test('decodeDocument converts timestamps in fields, maps and arrays', () => {
  const timestamp = { toDate: () => NOW };

  const document = decodeDocument({
    at: timestamp,
    lock: { at: timestamp },
    steps: [{ doneAt: timestamp }],
  });

  expect(document).toEqual({ at: NOW, lock: { at: NOW }, steps: [{ doneAt: NOW }] });
});

test.each([
  [null],
  [0],
  [false],
  ['2026-03-11'],
  [[]],
  [new Uint8Array([255, 216])],
  [{ toDate: 'text' }],
])('decodeDocument keeps the value %j', (value) => {
  expect(decodeDocument({ value })).toEqual({ value });
});
