import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/lib/theme';

import { IconTile } from './icon-tile';
import type { IconName } from './icons';
import { Text } from './text';

type Props = { icon: IconName; tone?: Tone; text: string; children?: ReactNode };

export function EmptyState({ icon, tone, text, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} variant="empty" />
      <Text color="secondaryText" align="center">
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.cards, padding: SPACING.sections },
});
