import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/context/session';

export default function IndexScreen(): ReactNode {
  const account = useAccount();
  if (account === null) return <Redirect href="/sign-in" />;
  return <Redirect href={account.role === 'reviewer' ? '/staff' : '/home'} />;
}
