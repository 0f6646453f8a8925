import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { formatRupees } from '@/domain/money';
import type { TaskDescription } from '@/domain/task';

import { TASK_TYPE_TONES } from './task-tones';

export function TaskHeadline({
  task,
  isLarge,
}: {
  task: TaskDescription;
  isLarge?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isSpread wraps>
      <Tag icon={task.type} label={t(`taskTypes.${task.type}`)} tone={TASK_TYPE_TONES[task.type]} />
      <Text variant={isLarge ? 'amount' : 'total'}>{formatRupees(task.payPaise)}</Text>
    </Row>
  );
}
