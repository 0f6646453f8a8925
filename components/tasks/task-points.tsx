import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { useFormatters } from '@/context/language';
import { getDistanceKm } from '@/domain/geo';
import type { PointName, TaskDescription } from '@/domain/task';
import { createThemedStyles, LIGHT_COLORS, RADIUS } from '@/lib/theme';

type PointRowProps = { pointName: PointName; caption: string; label: string };

/** The badge has the letter and the color of the point's map pin. */
function PointRow({ pointName, caption, label }: PointRowProps): ReactNode {
  const styles = useStyles();
  const isPickup = pointName === 'pickup';
  return (
    <Row gap="cards" align="flex-start">
      <View aria-hidden style={[styles.badge, styles[pointName]]}>
        <Caption color="onPrimary" allowFontScaling={false}>
          {isPickup ? 'A' : 'B'}
        </Caption>
      </View>
      <Column grows>
        <Caption>{caption}</Caption>
        <Text variant="label" selectable>
          {label}
        </Text>
      </Column>
    </Row>
  );
}

export function TaskPoints({ task: { pickup, drop } }: { task: TaskDescription }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <Card>
      <PointRow
        pointName="pickup"
        caption={drop ? t('task.pickup') : t('task.location')}
        label={pickup.label}
      />
      {drop && (
        <PointRow
          pointName="drop"
          caption={t('task.dropDistance', {
            distance: formatDistance(getDistanceKm(pickup, drop)),
          })}
          label={drop.label}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  pickup: { backgroundColor: LIGHT_COLORS.primary },
  drop: { backgroundColor: LIGHT_COLORS.text, borderWidth: 1, borderColor: colors.text },
}));
