import { AppError } from '@/domain/errors';

/** The part of a query result that `QueryView` renders. `data` is undefined until it has loaded. */
export interface QueryState<T> {
  data: T | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** Returns one state that has data once each of `queries` has. */
export function combineQueries<T extends object>(queries: {
  [Name in keyof T]: QueryState<T[Name]>;
}): QueryState<T> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const states = entries.map(([, state]) => state);
  const isLoaded = states.every(({ data }) => data !== undefined);
  return {
    data: isLoaded
      ? (Object.fromEntries(entries.map(([name, { data }]) => [name, data])) as T)
      : undefined,
    error: states.find(({ error }) => error !== null)?.error ?? null,
    refetch: () => states.filter(({ error }) => error !== null).forEach((state) => state.refetch()),
  };
}

/** Turns a missing document into a `not_found` error. */
export function requireData<T>({ data, error, refetch }: QueryState<T | null>): QueryState<T> {
  if (data !== null) return { data, error, refetch };
  return {
    data: undefined,
    error: new AppError('not_found', 'the document does not exist'),
    refetch,
  };
}
