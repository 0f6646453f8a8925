import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone, useColors } from '@/lib/theme';

import { Icon } from './icon';
import type { IconName } from './icons';
import { Caption } from './text';

type Props = { label: string; tone: Tone; icon?: IconName };

export function Tag({ label, tone, icon }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={16} color={tone} />}
      <Caption color={tone}>{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tight,
    borderRadius: RADIUS.full,
  },
});
