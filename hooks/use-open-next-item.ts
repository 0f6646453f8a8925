import { router, useNavigation } from 'expo-router';

import { useServices } from '@/context/services';
import { useToast } from '@/context/toast';
import { type DecisionQueueName, fetchNextItemId } from '@/lib/api/queues';
import { getStaffRoute } from '@/lib/routes';

/** Returns a function that confirms a decision, then opens the next item or else the queue. */
export function useOpenNextItem(
  queueName: DecisionQueueName,
  currentId: string,
): (confirmation?: string) => Promise<void> {
  const { firestore } = useServices().firebase;
  const navigation = useNavigation();
  const showToast = useToast();

  return async (confirmation) => {
    if (confirmation) showToast(confirmation);
    // The decision is stored, so a failure here must not be reported as its failure.
    const nextId = await fetchNextItemId(firestore, queueName, currentId).catch(() => null);
    if (!navigation.isFocused()) return;
    if (nextId === null) router.dismissTo(`/staff/${queueName}`);
    else router.replace(getStaffRoute(queueName, nextId));
  };
}
