import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { UserQueryProvider } from '@/context/query';
import { useAccount } from '@/context/session';

export default function StaffLayout(): ReactNode {
  const account = useAccount();
  if (account === null) return null;
  return (
    <UserQueryProvider key={account.uid} uid={account.uid}>
      <Stack screenOptions={{ headerShown: false }} />
    </UserQueryProvider>
  );
}
