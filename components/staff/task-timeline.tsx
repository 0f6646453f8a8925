import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Timeline, type TimelineItem } from '@/components/ui/timeline';
import { useFormatters } from '@/context/language';
import { getClosingReason, type Task } from '@/domain/task';
import { joinDetails } from '@/lib/formatters';

/** Shows each step's time on the worker's phone beside the time at which the server received it. */
export function TaskTimeline({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTime, formatStep, formatReason } = useFormatters();
  const reason = getClosingReason(task);

  function createItem(title: string, at: Date | null, note?: string | null): TimelineItem {
    return {
      title,
      description: joinDetails(at && formatDateTime(at), note),
      state: at ? 'done' : 'upcoming',
    };
  }

  const items = [
    createItem(t('staff.posted'), task.createdAt),
    createItem(t('taskStatus.accepted'), task.acceptedAt),
    ...task.steps.map((step) =>
      createItem(
        formatStep(step),
        step.doneAt,
        step.receivedAt && t('staff.receivedTime', { time: formatTime(step.receivedAt) }),
      ),
    ),
    ...(task.closedAt
      ? [createItem(t(`taskStatus.${task.status}`), task.closedAt, reason && formatReason(reason))]
      : []),
  ];

  return (
    <Section title={t('staff.timeline')}>
      <Card>
        <Timeline items={items} />
      </Card>
    </Section>
  );
}
