import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import type { CallableName, RequestOf, ResponseOf } from '@/domain/callables';
import { callFunction } from '@/lib/api/callables';

export type Mutation<Variables = void, Result = void> = UseMutationResult<Result, Error, Variables>;
export type CallableMutation<Name extends CallableName> = Mutation<
  RequestOf<Name>,
  ResponseOf<Name>
>;

/** The mutation stays pending until a promise that `onSuccess` returns has resolved. */
export function useCallable<Name extends CallableName>(
  name: Name,
  onSuccess?: (response: ResponseOf<Name>, request: RequestOf<Name>) => unknown,
): CallableMutation<Name> {
  const { functions } = useServices().firebase;
  return useMutation({
    mutationFn: (request) => callFunction(functions, name, request),
    onSuccess,
  });
}
