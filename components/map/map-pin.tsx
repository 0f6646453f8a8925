import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import type { PointName } from '@/domain/task';
import { PIN_SIZE } from '@/lib/map/viewport';
import { LIGHT_COLORS } from '@/lib/theme';

interface Props {
  pointName: PointName;
}

const OUTLINE_PATH = 'M14 1a13 13 0 0 1 13 13c0 8-8 15.5-13 21C9 29.5 1 22 1 14A13 13 0 0 1 14 1z';

// The letters A and B are paths, so that they do not depend on a font or on the font scale.
const PINS: Record<PointName, { color: string; letterPath: string }> = {
  pickup: { color: LIGHT_COLORS.primary, letterPath: 'M9.5 19 14 8l4.5 11M11.2 15.6h5.6' },
  drop: {
    color: LIGHT_COLORS.text,
    letterPath: 'M10.8 13.8h3.6a2.6 2.6 0 0 0 0-5.2h-3.6v11h4.2a2.9 2.9 0 0 0 0-5.8z',
  },
};

export function MapPin({ pointName }: Props): ReactElement {
  const { color, letterPath } = PINS[pointName];
  const stroke = {
    stroke: LIGHT_COLORS.onPrimary,
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg {...PIN_SIZE}>
      <Path d={OUTLINE_PATH} fill={color} {...stroke} />
      <Path d={letterPath} fill="none" {...stroke} />
    </Svg>
  );
}
