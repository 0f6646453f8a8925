import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@/lib/theme';

import { Card } from './card';
import { Column, Row } from './layout';

export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="cards">
            <View style={[styles.block, styles.tile]} />
            <Column grows gap="inline">
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.caption]} />
            </Column>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.cards },
  block: { borderRadius: RADIUS.input, backgroundColor: colors.fill },
  tile: { width: 36, height: 36 },
  title: { width: '75%', height: 16 },
  caption: { width: '45%', height: 12 },
}));
