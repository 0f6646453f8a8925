import type { ReactElement } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { MARK } from './mark';

interface Props {
  size: number;
}

/** Decorative: screen readers get the app's name from the text beside it. */
export function Logo({ size }: Props): ReactElement {
  const { pin, letter, ring, tileColor } = MARK;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
      <Rect width={MARK.size} height={MARK.size} rx={MARK.tileRadius} fill={tileColor} />
      <Path d={pin.path} fill={pin.color} />
      <G fill="none" strokeLinecap="round">
        <Path d={letter.path} stroke={tileColor} strokeWidth={letter.strokeWidth} />
        <Path d={ring.path} stroke={ring.color} strokeWidth={ring.strokeWidth} />
      </G>
    </Svg>
  );
}
