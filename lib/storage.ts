import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const CACHE_KEY_PREFIX = 'cache:';

export type PersistedStore<State> = Omit<StoreApi<State>, 'setState'> & {
  /** Applies `update` at once, and resolves when the state is written to AsyncStorage. */
  updateState(update: Partial<State>): Promise<void>;
};

/** Resolves to a store that holds the JSON under `key`, between `defaultState` and `overrides`. */
export async function openPersistedStore<State extends object>(
  key: string,
  defaultState: State,
  overrides: Partial<State> = {},
): Promise<PersistedStore<State>> {
  const store = createStore<State>()(
    persist(() => defaultState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (storedState) => ({
        ...defaultState,
        ...(storedState as Partial<State>),
        ...overrides,
      }),
    }),
  );
  await store.persist.rehydrate();
  // The first update would overwrite the state that could not be read.
  if (!store.persist.hasHydrated()) throw new Error(`AsyncStorage key "${key}" could not be read`);

  return {
    ...store,
    async updateState(update) {
      await store.setState(update);
    },
  };
}

/** Returns the AsyncStorage key for data of one user that sign-out deletes. */
export function getCacheKey(uid: string, name: string): string {
  return `${CACHE_KEY_PREFIX}${uid}:${name}`;
}

export async function clearCaches(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX)));
}
