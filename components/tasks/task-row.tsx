import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/menu-row';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/context/language';
import { formatRupees } from '@/domain/money';
import { getClosingReason, getLastEventTime, type Task } from '@/domain/task';
import { joinDetails } from '@/lib/formatters';

import { TASK_STATUS_TONES } from './task-tones';

export function TaskRow({ task, href }: { task: Task; href: Href }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatReason } = useFormatters();
  const reason = getClosingReason(task);
  return (
    <MenuRow
      icon={task.type}
      tone={TASK_STATUS_TONES[task.status]}
      title={task.pickup.label}
      description={joinDetails(
        t(`taskStatus.${task.status}`),

        formatDateTime(getLastEventTime(task)),
      )}
      note={reason && formatReason(reason)}
      accessory={
        <Text variant="label" color={reason === null ? 'text' : 'secondaryText'}>
          {formatRupees(task.payPaise)}
        </Text>
      }
      onPress={() => router.push(href)}
    />
  );
}
