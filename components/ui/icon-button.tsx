import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/lib/theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

/** Only the two icons that need no visible label. */
type Props = { icon: 'back' | 'close'; label: string; color?: ColorName; onPress(): void };

export function IconButton({ icon, label, color = 'text', onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={icon === 'back' ? 24 : 20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
