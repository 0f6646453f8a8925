import { Redirect, Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/app/tab-bar';
import { useWorker } from '@/context/worker-session';
import { getAccountState } from '@/domain/worker';
import { getOnboardingRoute } from '@/lib/routes';

export default function TabsLayout(): ReactNode {
  const worker = useWorker();
  if (getAccountState(worker) === 'draft') return <Redirect href={getOnboardingRoute(worker)} />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="home" />
      <Tabs.Screen name="wallet" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
