import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme';

import { Text } from './text';

type Props = { label: string; children: ReactNode };

/** A label beside its value, which is a string or an element. A long value moves below the label. */
export function DetailRow({ label, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Text color="secondaryText">{label}</Text>
      {typeof children === 'string' ? <Text>{children}</Text> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gutter,
    paddingVertical: SPACING.cards,
  },
});
