import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme';

type Props = {
  children: ReactNode;
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  grows?: boolean;
};

export function Column({ children, gap, grows }: Props): ReactNode {
  return <View style={[{ gap: gap && SPACING[gap] }, grows && styles.grows]}>{children}</View>;
}

type RowProps = Props & {
  align?: 'center' | 'flex-start' | 'stretch';
  isSpread?: boolean;
  wraps?: boolean;
};

export function Row({
  children,
  gap = 'inline',
  align = 'center',
  grows,
  isSpread,
  wraps,
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { columnGap: SPACING[gap], alignItems: align },
        grows && styles.grows,
        isSpread && styles.spread,
        wraps && styles.wraps,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grows: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  wraps: { flexWrap: 'wrap', rowGap: SPACING.inline },
});
