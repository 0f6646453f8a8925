import { useMutation } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';

import { useIsConnected } from '@/context/network';
import { useServices } from '@/context/services';
import { useAccount } from '@/context/session';
import { AppError } from '@/domain/errors';
import { updateWorker } from '@/lib/api/workers';

import type { Mutation } from './use-callable';

/** A worker first goes offline and stops the pushes to this phone, which needs a network. */
export function useSignOut(): Mutation {
  const { auth, firestore } = useServices().firebase;
  const account = useAccount();
  const isConnected = useIsConnected();

  return useMutation({
    async mutationFn() {
      if (account?.role === 'worker') {
        if (!isConnected) throw new AppError('network_unavailable', 'sign-out needs a connection');
        // Two writes: one that times out is still sent later, and must not clear the token then.
        await updateWorker(firestore, account.uid, { online: false });
        await updateWorker(firestore, account.uid, { pushToken: null });
      }
      await signOut(auth);
    },
  });
}
