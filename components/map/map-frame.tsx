import { type ReactElement, type ReactNode, useState } from 'react';
import { Text, type TextStyle, View } from 'react-native';

import { getFontStyle } from '@/lib/fonts';
import { TILE_INDEX } from '@/lib/map/tile-archive';
import { fitViewport, getScaleBar, type Size, type Viewport } from '@/lib/map/viewport';
import type { MapViewProps } from '@/lib/services';
import { createThemedStyles, SPACING } from '@/lib/theme';

import { MAP_COLORS } from './map-colors';

interface Props extends MapViewProps {
  renderMap(viewport: Viewport): ReactNode;
}

/** Larger text would take the height that the pins need. */
const MAX_LEGEND_FONT_SCALE = 1.3;

function LegendText({ text, style }: { text: string; style?: TextStyle }): ReactElement {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_LEGEND_FONT_SCALE}
      style={[getFontStyle('caption', text), styles.text, style]}
    >
      {text}
    </Text>
  );
}

function ScaleBar({ viewport }: { viewport: Viewport }): ReactElement {
  const styles = useStyles();
  const { meters, widthDp } = getScaleBar(viewport);
  return (
    <>
      <View style={[styles.scaleBar, { width: widthDp }]} />
      <LegendText text={meters < 1000 ? `${meters} m` : `${meters / 1000} km`} />
    </>
  );
}

/**
 * Fills its parent, fits a viewport to both pins, and adds the scale bar and the attribution.
 * It takes no touches, so that a drag over it scrolls the screen.
 */
export function MapFrame({ pickup, drop, renderMap }: Props): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  const viewport = size && fitViewport(pickup, drop, size, TILE_INDEX.maxZoom);
  return (
    <View aria-hidden style={styles.frame}>
      <View testID="map" style={styles.map} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        {viewport && renderMap(viewport)}
      </View>
      {/* An overlay would cover the logo that the map SDKs' terms require to stay visible. */}
      <View style={styles.legend}>
        {viewport && <ScaleBar viewport={viewport} />}
        <LegendText text={TILE_INDEX.attribution} style={styles.attribution} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, pointerEvents: 'none' },
  map: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.land },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.cards,
    paddingVertical: 3,
    backgroundColor: colors.surface,
  },
  scaleBar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.secondaryText },
  text: { fontSize: 11, lineHeight: 14, color: colors.secondaryText },
  attribution: { flex: 1, textAlign: 'right' },
}));
