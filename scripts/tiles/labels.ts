import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

import { MAP_COLORS } from '@/components/map/map-colors';
import type { Point } from '@/lib/map/projection';

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf'),
  'GeistMedium',
);
GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/geist/700Bold/Geist_700Bold.ttf'),
  'GeistBold',
);
GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf'),
  'DevanagariBold',
);

/** Lengths are in dp. The text is centered `offsetY` below the label's point. */
export const LABEL_STYLES = {
  city: {
    font: '13px GeistBold, DevanagariBold',
    color: MAP_COLORS.cityLabel,
    dotRadius: 3,
    offsetY: 13,
  },
  place: { font: '11px GeistMedium', color: MAP_COLORS.placeLabel, dotRadius: 2, offsetY: 10 },
  ring: { font: '10px GeistMedium', color: MAP_COLORS.ringLabel, dotRadius: 0, offsetY: 0 },
};

export interface Label extends Point {
  kind: keyof typeof LABEL_STYLES;
  text: string;
}

const MIN_HORIZONTAL_GAP_DP = 14;
const MIN_VERTICAL_DISTANCE_DP = 30;

/** Returns the `candidates` that collide with no earlier one that is kept. */
export function removeCollisions(candidates: Label[]): Label[] {
  const context = createCanvas(1, 1).getContext('2d');
  const keptLabels: (Label & { width: number })[] = [];
  for (const label of candidates) {
    context.font = LABEL_STYLES[label.kind].font;
    const { width } = context.measureText(label.text);
    const hasCollision = keptLabels.some(
      (other) =>
        Math.abs(other.x - label.x) < (other.width + width) / 2 + MIN_HORIZONTAL_GAP_DP &&
        Math.abs(other.y - label.y) < MIN_VERTICAL_DISTANCE_DP,
    );
    if (!hasCollision) keptLabels.push({ ...label, width });
  }
  return keptLabels;
}
