import type { Language } from '@/domain/languages';
import type { Role } from '@/domain/staff';

import { openPersistedStore, type PersistedStore } from './storage';

export interface Account {
  uid: string;
  /** Selects the screens only. The server takes the role from the ID token. */
  role: Role;
}

export interface Preferences {
  /** Null until a language is chosen on this phone. */
  language: Language | null;
  /** A copy of the Auth state, which Firebase reports at startup only after a network request. */
  account: Account | null;
}

export function openPreferences(): Promise<PersistedStore<Preferences>> {
  return openPersistedStore<Preferences>('preferences', { language: null, account: null });
}
