import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/context/services';
import type { TaskDescription } from '@/domain/task';
import { createThemedStyles, RADIUS } from '@/lib/theme';

export function TaskMap({ task }: { task: TaskDescription }): ReactNode {
  const { MapView } = useServices();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <MapView pickup={task.pickup} drop={task.drop} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: 180,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
