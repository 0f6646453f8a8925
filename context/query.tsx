import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { parse, stringify } from 'superjson';

import { isStartupQueryKey } from '@/lib/api/startup';
import { createQueryClient } from '@/lib/query-client';
import { getCacheKey } from '@/lib/storage';

/** Holds the queries and mutations that belong to no user. */
export function RootQueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);

  // Queries refetch on return to the foreground, for example from the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function createPersistOptions(uid: string): PersistQueryClientProviderProps['persistOptions'] {
  return {
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: getCacheKey(uid, 'queries'),
      // A delayed write could restore the cache after sign-out has cleared it.
      throttleTime: 0,
      serialize: stringify,
      deserialize: parse,
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.status === 'success' && isStartupQueryKey(uid, queryKey),
    },
  };
}

/** Holds one user's queries, and persists those that a start with no network needs. */
export function UserQueryProvider({
  uid,
  children,
}: PropsWithChildren<{ uid: string }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(uid));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
