import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useWorker } from '@/context/worker-session';
import { getApplicationError } from '@/domain/worker';

export default function OnboardingLayout(): ReactNode {
  const worker = useWorker();
  if (getApplicationError(worker) !== null) return <Redirect href="/review-status" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
