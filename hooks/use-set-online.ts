import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { useWorker } from '@/context/worker-session';
import { createLocationUpdate, updateWorker } from '@/lib/api/workers';
import { requestPosition } from '@/lib/location';

import type { Mutation } from './use-callable';
import { usePermission } from './use-permission';

export function useSetOnline(): Mutation<boolean> {
  const { firebase, location } = useServices();
  const { id } = useWorker();
  const push = usePermission('push');

  return useMutation({
    async mutationFn(online) {
      if (!online) return updateWorker(firebase.firestore, id, { online });

      const lastLocation = createLocationUpdate(await requestPosition(location));
      await updateWorker(firebase.firestore, id, { online, lastLocation });
      // An online worker has a reason to be told about new tasks.
      if (push.status === 'undetermined') push.requestPermission();
    },
  });
}
