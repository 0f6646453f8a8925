import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker } from '@/lib/device/image-picker';

jest.mock('expo-image-picker');

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/id.jpg' }] };
const CANCELED = { canceled: true, assets: null };

test.each([
  ['a picked image', 'file:///cache/id.jpg', PICKED],
  ['a cancellation', null, CANCELED],
])('pickImage maps %s to %s', async (_description, expected, result) => {
  launchImageLibraryAsync.mockResolvedValue(result);

  expect(await imagePicker.pickImage()).toBe(expected);
});

test.each([
  ['a picked image', 'file:///cache/id.jpg', PICKED],
  ['a cancellation', null, CANCELED],
  ['an error result', null, { code: 'ERR_FAILED', message: 'failed' }],
  ['no result', null, null],
])('getPendingImage maps %s to %s', async (_description, expected, result) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await imagePicker.getPendingImage()).toBe(expected);
});
