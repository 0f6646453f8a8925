import type { CallableName, RequestOf, ResponseOf } from '@/domain/callables';
import type { Role } from '@/domain/staff';
import { CALLABLE_HANDLERS } from '@/functions/src/callable-handlers';

import { devServices } from '../functions/services';

/** A signed-in user who runs the callables' handlers in this process. */
export interface Actor {
  id: string;
  /** `now` is the server's time, which is how the seed writes a history. */
  call<Name extends CallableName>(
    name: Name,
    request: RequestOf<Name>,
    now?: Date,
  ): Promise<ResponseOf<Name>>;
}

export function createActor(id: string, role: Role): Actor {
  const auth = { uid: id, token: { role } };
  const rawRequest = { get: () => undefined };
  return {
    id,
    call: (name, data, now) =>
      CALLABLE_HANDLERS[name]({ data, auth, rawRequest }, devServices, now),
  };
}
