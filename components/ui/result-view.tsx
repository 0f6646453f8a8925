import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/lib/theme';

import { IconTile } from './icon-tile';
import type { IconName } from './icons';
import { Column } from './layout';
import { Text } from './text';

export interface Result {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}

export function ResultView({ icon, tone, title, text }: Result): ReactNode {
  return (
    <View aria-live="polite" style={styles.container}>
      <IconTile icon={icon} tone={tone} variant="result" />
      <Column gap="tight">
        <Text role="heading" variant="result" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {text}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gutter },
});
