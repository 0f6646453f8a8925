import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { WorkerGate } from '@/components/account/worker-gate';
import { UserQueryProvider } from '@/context/query';
import { useAccount } from '@/context/session';
import { useLanguageSync } from '@/hooks/use-language-sync';
import { useLocationTracking } from '@/hooks/use-location-tracking';
import { useOutboxSender } from '@/hooks/use-outbox';
import { usePush } from '@/hooks/use-push';

function WorkerStack(): ReactNode {
  useOutboxSender();
  useLocationTracking();
  useLanguageSync();
  usePush();
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function WorkerLayout(): ReactNode {
  const account = useAccount();
  if (account === null) return null;
  return (
    <UserQueryProvider key={account.uid} uid={account.uid}>
      <WorkerGate workerId={account.uid}>
        <WorkerStack />
      </WorkerGate>
    </UserQueryProvider>
  );
}
