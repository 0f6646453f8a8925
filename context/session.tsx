import { onAuthStateChanged, type User } from 'firebase/auth';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { useStore } from 'zustand';

import { getRole } from '@/domain/staff';
import type { Account, Preferences } from '@/lib/preferences';
import { clearCaches, type PersistedStore } from '@/lib/storage';

import { useServices } from './services';

type Props = { preferences: PersistedStore<Preferences>; children: ReactNode };

const AccountContext = createContext<Account | null>(null);

async function readAccount(user: User): Promise<Account> {
  const { claims } = await user.getIdTokenResult();
  return { uid: user.uid, role: getRole(claims) };
}

export function SessionProvider({ preferences, children }: Props): ReactNode {
  const { firebase, photos } = useServices();
  const { auth } = firebase;
  const account = useStore(preferences, (state) => state.account);

  useEffect(
    () =>
      onAuthStateChanged(auth, async (user) => {
        if (user?.uid === preferences.getState().account?.uid) return;
        await preferences.updateState({ account: user ? await readAccount(user) : null });
      }),
    [auth, preferences],
  );

  useEffect(() => {
    if (account === null) void Promise.all([clearCaches(), photos.deleteOriginals()]);
  }, [account, photos]);

  return <AccountContext value={account}>{children}</AccountContext>;
}

/** Returns the signed-in account, or null. */
export function useAccount(): Account | null {
  return use(AccountContext);
}
