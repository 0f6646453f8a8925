import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/lib/theme';

import { Icon } from './icon';
import { IconTile } from './icon-tile';
import type { IconName } from './icons';
import { Column } from './layout';
import { Caption, Text } from './text';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  /** A further line under `description`. */
  note?: string | null;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress?(): void;
};

export function MenuRow({
  icon,
  tone,
  title,
  description,
  note,
  accessory,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <Column grows>
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        {!!description && <Caption>{description}</Caption>}
        {!!note && <Caption color="text">{note}</Caption>}
      </Column>
      {accessory ?? (onPress && <Icon name="chevron" size={16} color="inactive" />)}
    </>
  );
  if (!onPress) return <View style={[styles.row, styles.staticRow]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  staticRow: { alignItems: 'flex-start' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.cards,
    paddingVertical: SPACING.cards,
  },
});
