import type { ReactNode } from 'react';

import type { ColorName } from '@/lib/theme';

import { Icon } from './icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Caption } from './text';

type Props = { icon: IconName; label: string; color?: ColorName };

export function IconLabel({ icon, label, color = 'secondaryText' }: Props): ReactNode {
  return (
    <Row gap="tight">
      <Icon name={icon} size={16} color={color} />
      <Caption color={color}>{label}</Caption>
    </Row>
  );
}
