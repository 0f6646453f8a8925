import { router } from 'expo-router';
import { memo, type PropsWithChildren, type ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconLabel } from '@/components/ui/icon-label';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/context/language';
import type { Offer } from '@/domain/matching';
import { getOfferRoute } from '@/lib/routes';

import { Countdown } from './countdown';
import { TaskHeadline } from './task-headline';

type Props = { offer: Offer };

export function OfferFacts({ offer, children }: PropsWithChildren<Props>): ReactNode {
  const { formatDistance, formatDuration } = useFormatters();
  return (
    <Row gap="cards" wraps>
      <IconLabel icon="location" label={formatDistance(offer.distanceKm)} />
      <IconLabel icon="clock" label={formatDuration(offer.estMinutes)} />
      <Countdown expiresAt={offer.expiresAt} />
      {children}
    </Row>
  );
}

// `FlatList` calls `renderItem` outside the React Compiler's memoization.
export const OfferCard = memo(function OfferCard({ offer }: Props): ReactNode {
  return (
    <Card onPress={() => router.navigate(getOfferRoute(offer.taskId))}>
      <TaskHeadline task={offer} />
      <Text variant="title" numberOfLines={2}>
        {offer.pickup.label}
      </Text>
      <OfferFacts offer={offer} />
    </Card>
  );
});
