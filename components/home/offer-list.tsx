import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { OfferCard } from '@/components/tasks/offer-card';
import { EmptyState } from '@/components/ui/empty-state';
import { hasUsableData, QueryView } from '@/components/ui/query-view';
import { useOffers } from '@/hooks/use-offers';
import { SPACING } from '@/lib/theme';

type Props = { header: ReactElement; showsOffers: boolean; activeTaskId: string | undefined };

export function OfferList({ header, showsOffers, activeTaskId }: Props): ReactNode {
  const { t } = useTranslation();
  const offersQuery = useOffers();
  return (
    <FlatList
      // A new list starts at the top, where the active task and its outcome appear.
      key={activeTaskId}
      data={showsOffers && hasUsableData(offersQuery) ? offersQuery.data : null}
      keyExtractor={(offer) => offer.taskId}
      renderItem={({ item }) => <OfferCard offer={item} />}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        showsOffers ? (
          <QueryView query={offersQuery}>
            {() => <EmptyState icon="search" text={t('home.noOffers')} />}
          </QueryView>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.cards, padding: SPACING.gutter },
});
