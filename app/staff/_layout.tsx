import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ReturnHome } from '@/components/app/return-home';
import { UserQueryProvider } from '@/context/query';
import { useAccount } from '@/context/session';

export default function StaffLayout(): ReactNode {
  const account = useAccount();
  if (account === null) return null;
  if (account.role !== 'reviewer') return <ReturnHome />;
  return (
    <UserQueryProvider key={account.uid} uid={account.uid}>
      <Stack screenOptions={{ headerShown: false }} />
    </UserQueryProvider>
  );
}
