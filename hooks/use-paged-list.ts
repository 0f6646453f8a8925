import { useState } from 'react';

import { createPageListener, type ListQuery, type Page } from '@/lib/api/listeners';
import { FIRST_PAGE_SIZE } from '@/lib/api/page-sizes';

import type { QueryState } from './query-state';
import { useListener } from './use-listener';

export interface PagedListState<T> extends QueryState<Page<T>> {
  isLoadingMore: boolean;
  loadMore(): void;
}

/**
 * Keeps every loaded row live through one listener. A larger limit reads the earlier rows again, so
 * the limit doubles: the total stays below two reads per row.
 */
export function usePagedList<T>(
  listQuery: ListQuery<T>,
  firstPageSize = FIRST_PAGE_SIZE,
): PagedListState<T> {
  const [itemLimit, setItemLimit] = useState(firstPageSize);
  const pageQuery = useListener(createPageListener(listQuery, itemLimit), {
    keepsPreviousData: true,
  });
  const page = pageQuery.data;

  return {
    ...pageQuery,
    isLoadingMore: page !== undefined && page.hasMore && page.items.length < itemLimit,
    loadMore() {
      if (page?.hasMore) setItemLimit(2 * page.items.length);
    },
  };
}
