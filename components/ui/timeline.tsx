import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@/lib/theme';

import { Icon } from './icon';
import { Row } from './layout';
import { Caption, Text } from './text';

export interface TimelineItem {
  title: string;
  description?: string;
  state: 'done' | 'current' | 'upcoming';
}

export function Timeline({ items }: { items: TimelineItem[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="list">
      {items.map(({ title, description, state }, index) => {
        const isLast = index === items.length - 1;
        return (
          <Row key={index} gap="cards" align="stretch">
            <View style={styles.rail}>
              <View
                accessible
                role="img"
                aria-label={t(`timeline.${state}`)}
                style={[styles.circle, styles[state]]}
              >
                {state === 'done' ? (
                  <Icon name="check" size={14} color="surface" weight="bold" />
                ) : (
                  <Caption
                    color={state === 'current' ? 'onPrimary' : 'secondaryText'}
                    allowFontScaling={false}
                  >
                    {String(index + 1)}
                  </Caption>
                )}
              </View>
              {!isLast && <View style={[styles.line, state === 'done' && styles.done]} />}
            </View>
            <View style={[styles.text, !isLast && styles.spacedText]}>
              <Text
                variant={state === 'current' ? 'label' : 'body'}
                color={state === 'done' ? 'secondaryText' : 'text'}
              >
                {title}
              </Text>
              {!!description && <Caption>{description}</Caption>}
            </View>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: { alignItems: 'center' },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  done: { backgroundColor: colors.success },
  current: { backgroundColor: colors.primary },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1, paddingTop: 1 },
  spacedText: { paddingBottom: SPACING.gutter },
}));
