import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsConnected } from '@/context/network';
import type { QueryState } from '@/hooks/query-state';
import { getErrorCode } from '@/lib/errors';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import { Skeleton } from './skeleton';

type Props<T> = { query: QueryState<T>; skeletonRowCount?: number; children(data: T): ReactNode };

/** Loaded data stays on screen with no network. After any other error it is no longer updated. */
export function hasUsableData<T>(query: QueryState<T>): query is QueryState<T> & { data: T } {
  const { data, error } = query;
  return data !== undefined && (error === null || getErrorCode(error) === 'network_unavailable');
}

/** The loading or error state of `query`. */
export function QueryFallback({
  query,
  skeletonRowCount,
}: Omit<Props<unknown>, 'children'>): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  if (query.error === null && isConnected) return <Skeleton rowCount={skeletonRowCount} />;

  const errorCode = query.error ? getErrorCode(query.error) : 'network_unavailable';
  return (
    <EmptyState
      icon={errorCode === 'network_unavailable' ? 'offline' : 'error'}
      tone="danger"
      text={t(`errors.${errorCode}`)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

export function QueryView<T>({ query, skeletonRowCount, children }: Props<T>): ReactNode {
  if (hasUsableData(query)) return children(query.data);
  return <QueryFallback query={query} skeletonRowCount={skeletonRowCount} />;
}

/** For a screen whose footer also needs the data: `children` returns its own `Screen`. */
export function QueryScreen<T>({
  title,
  query,
  children,
}: Props<T> & { title: string }): ReactNode {
  if (hasUsableData(query)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
