import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS } from '@/lib/theme';

export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.filledTrack, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADIUS.full, backgroundColor: colors.border },
  filledTrack: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
