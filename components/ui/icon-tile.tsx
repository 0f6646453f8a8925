import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone, useColors } from '@/lib/theme';

import { Icon } from './icon';
import type { IconName } from './icons';

type Props = { icon: IconName; tone?: Tone; variant?: keyof typeof ICON_SIZES };

const ICON_SIZES = { row: 20, empty: 32, result: 60 };

export function IconTile({ icon, tone = 'brand', variant = 'row' }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, styles[variant], { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon
        name={icon}
        size={ICON_SIZES[variant]}
        color={tone}
        weight={variant === 'row' ? 'regular' : 'duotone'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  row: { width: 36, height: 36, borderRadius: 10 },
  empty: { width: 64, height: 64, borderRadius: RADIUS.full },
  result: { width: 120, height: 120, borderRadius: RADIUS.full },
});
