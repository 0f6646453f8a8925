import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Timeline, type TimelineItem } from '@/components/ui/timeline';
import { useFormatters } from '@/context/language';
import type { Step, TaskDescription } from '@/domain/task';
import { joinDetails } from '@/lib/formatters';

type Props = {
  task: Pick<TaskDescription, 'type' | 'steps'>;
  currentIndex?: number;
  unsentIndexes?: number[];
};

export function StepList({ task, currentIndex, unsentIndexes = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatStep, formatTime } = useFormatters();

  function createItem(step: Step): TimelineItem {
    const pendingState = step.index === currentIndex ? 'current' : 'upcoming';
    return {
      title: formatStep(step),
      description: joinDetails(
        step.doneAt && formatTime(step.doneAt),
        unsentIndexes.includes(step.index) ? t('outbox.notSent') : null,
      ),
      state: step.doneAt ? 'done' : pendingState,
    };
  }

  return (
    <Card>
      <Timeline items={task.steps.map(createItem)} />
      {task.type === 'buy_deliver' && <Notice tone="success" text={t('task.prepaid')} />}
    </Card>
  );
}
