import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { PagedListState } from '@/hooks/use-paged-list';
import { SPACING } from '@/lib/theme';

import { Separator } from './card';
import { EmptyState } from './empty-state';
import type { IconName } from './icons';
import { NetworkButton } from './network-button';
import { hasUsableData, QueryView } from './query-view';

type Props<T> = {
  query: PagedListState<T>;
  renderItem(item: T): ReactElement;
  emptyIcon: IconName;
  emptyText: string;
  header?: ReactElement;
};

export function PagedList<T extends { id: string }>({
  query,
  renderItem,
  emptyIcon,
  emptyText,
  header,
}: Props<T>): ReactNode {
  const { t } = useTranslation();
  const page = hasUsableData(query) ? query.data : null;

  return (
    <FlatList
      data={page?.items}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => <EmptyState icon={emptyIcon} text={emptyText} />}
        </QueryView>
      }
      ListFooterComponent={
        page?.hasMore ? (
          <NetworkButton
            variant="plain"
            label={t('common.showMore')}
            isLoading={query.isLoadingMore}
            onPress={query.loadMore}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter },
  header: { marginBottom: SPACING.inline },
});
