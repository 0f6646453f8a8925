import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@/lib/theme';

import { Touchable } from './touchable';

type Props = {
  children: ReactNode;
  variant?: 'surface' | 'primary' | 'hero';
  grows?: boolean;
  onPress?(): void;
};

export function Card({ children, variant = 'surface', grows, onPress }: Props): ReactNode {
  const styles = useStyles();
  const style = [styles.card, styles.padded, styles[variant], grows && styles.grows];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

export function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

/** A card of rows with a separator between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.surface, styles.list]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, borderWidth: 1 },
  padded: { padding: SPACING.gutter, gap: SPACING.cards },
  list: { paddingHorizontal: SPACING.gutter },
  grows: { flex: 1 },
  surface: { backgroundColor: colors.surface, borderColor: colors.border },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  hero: { backgroundColor: colors.primary, borderWidth: 0, padding: SPACING.sheet },
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
