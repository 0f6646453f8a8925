import type { CallableName, RequestOf } from '@/domain/callables';
import { CALLABLE_HANDLERS } from '@/functions/src/callable-handlers';
import type { BackendServices } from '@/functions/src/services';
import { backendServices, type TestUser } from '@/test/support';

/** Runs a callable in the test's process, where `services` can interleave another call. */
export async function callInProcess<Name extends CallableName>(
  user: TestUser,
  name: Name,
  data: RequestOf<Name>,
  services: Partial<BackendServices>,
) {
  const { claims } = await user.auth.currentUser!.getIdTokenResult();
  const call = {
    data,
    auth: { uid: user.id, token: claims },
    rawRequest: { get: () => undefined },
  };
  return CALLABLE_HANDLERS[name](call, { ...backendServices, ...services });
}
