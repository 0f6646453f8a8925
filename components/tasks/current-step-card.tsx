import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/support/call-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { useFormatters } from '@/context/language';
import { getTaskPoint, type Step, type Task } from '@/domain/task';
import { useOpenUrl } from '@/hooks/use-open-url';
import { buildMapsUrl } from '@/lib/map/maps-url';

import { TaskHeadline } from './task-headline';

export function CurrentStepCard({ task, step }: { task: Task; step: Step }): ReactNode {
  const { t } = useTranslation();
  const { formatStep } = useFormatters();
  const openUrl = useOpenUrl();
  const point = getTaskPoint(task, step.point);

  return (
    <Card>
      <TaskHeadline task={task} />
      <Column gap="tight">
        <Caption>
          {t('common.stepOf', { stepNumber: step.index + 1, stepCount: task.steps.length })}
        </Caption>
        <Text role="heading" accessibilityLiveRegion="polite" variant="appBar">
          {formatStep(step)}
        </Text>
        <Text color="secondaryText">{point.label}</Text>
      </Column>
      <Row wraps>
        <Button
          grows
          variant="secondary"
          icon="directions"
          label={t('active.directions')}
          onPress={() => openUrl(buildMapsUrl(point))}
        />
        {task.recipientPhone !== null && (
          <CallButton grows label={t('active.callRecipient')} phone={task.recipientPhone} />
        )}
      </Row>
    </Card>
  );
}
