import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS } from '@/lib/theme';

import { Icon } from './icon';
import { Text } from './text';

type Props = { name: string | null; size?: number };

export function Avatar({ name, size = 40 }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {name ? (
        <Text variant={size > 40 ? 'total' : 'appBar'} color="brand" allowFontScaling={false}>
          {name.charAt(0).toUpperCase()}
        </Text>
      ) : (
        <Icon name="profile" color="brand" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.brandTint,
  },
}));
