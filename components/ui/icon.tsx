import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, useColors } from '@/lib/theme';

import { type IconName, ICONS } from './icons';

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  weight?: 'regular' | 'bold' | 'fill' | 'duotone';
};

export function Icon({ name, size = 20, color = 'secondaryText', weight }: Props): ReactNode {
  const colors = useColors();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} weight={weight} />
    </View>
  );
}
