import type { CallableName, RequestOf } from '@/domain/callables';
import { CALLABLE_HANDLERS } from '@/functions/src/callable-handlers';
import type { BackendServices } from '@/functions/src/services';
import { backendServices } from '@/test/support';

/** Runs a worker's callable in the test's process, where `services` can interleave another call. */
export function callInProcess<Name extends CallableName>(
  worker: { id: string },
  name: Name,
  data: RequestOf<Name>,
  services: Partial<BackendServices>,
) {
  const call = { data, auth: { uid: worker.id, token: {} }, rawRequest: { get: () => undefined } };
  return CALLABLE_HANDLERS[name](call, { ...backendServices, ...services });
}
