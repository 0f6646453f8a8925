import { useFocusEffect } from 'expo-router';

import { goHome } from '@/lib/routes';

/** Closes its screen once it has the focus, so that a form on top of it stays open. */
export function ReturnHome(): null {
  useFocusEffect(goHome);
  return null;
}
