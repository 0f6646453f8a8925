import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearCaches, getCacheKey, openPersistedStore } from '@/lib/storage';

beforeEach(() => AsyncStorage.clear());

test('updateState resolves once the state is written', async () => {
  const store = await openPersistedStore('counter', { count: 0 });

  await store.updateState({ count: 1 });

  expect(await AsyncStorage.getItem('counter')).toBe('{"state":{"count":1},"version":1}');
});

test('updateState rejects when the write fails', async () => {
  const store = await openPersistedStore('counter', { count: 0 });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('the disk is full'));

  await expect(store.updateState({ count: 1 })).rejects.toThrow('the disk is full');
});

test('a field that the stored state lacks has its default value', async () => {
  await AsyncStorage.setItem('counter', '{"state":{"count":3},"version":1}');

  const store = await openPersistedStore('counter', { count: 0, limit: 10 });

  expect(store.getState()).toEqual({ count: 3, limit: 10 });
});

test('a store that cannot be read does not open, and its value is kept', async () => {
  await AsyncStorage.setItem('counter', '{"state":{"count":3},"version":1}');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('the database is locked'));

  const store = openPersistedStore('counter', { count: 0 });

  await expect(store).rejects.toThrow('AsyncStorage key "counter" could not be read');
  expect(await AsyncStorage.getItem('counter')).toBe('{"state":{"count":3},"version":1}');
});

test('clearCaches deletes the cache of every user and nothing else', async () => {
  await AsyncStorage.multiSet([
    [getCacheKey('worker-1', 'queries'), '{}'],
    [getCacheKey('worker-2', 'outcome'), '{}'],
    ['preferences', '{}'],
  ]);

  await clearCaches();

  expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']);
});
