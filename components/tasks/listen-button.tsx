import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useFormatters } from '@/context/language';
import { PAISE_PER_RUPEE } from '@/domain/money';
import { getTaskPoint, type TaskDescription } from '@/domain/task';
import { useSpeech } from '@/hooks/use-speech';

export function ListenButton({ task }: { task: TaskDescription }): ReactNode {
  const { t } = useTranslation();
  const { formatStep } = useFormatters();
  const summary = t('task.spokenSummary', {
    type: t(`taskTypes.${task.type}`),
    rupees: task.payPaise / PAISE_PER_RUPEE,
    minutes: task.estMinutes,
  });
  const steps = task.steps.map((step) =>
    step.kind === 'arrive'
      ? `${formatStep(step)}, ${getTaskPoint(task, step.point).label}.`
      : `${formatStep(step)}.`,
  );
  const { isSpeaking, toggleSpeech } = useSpeech([summary, ...steps].join(' '));

  return (
    <Button
      variant="plain"
      icon={isSpeaking ? 'stop' : 'listen'}
      label={isSpeaking ? t('task.stopListening') : t('task.listen')}
      onPress={toggleSpeech}
    />
  );
}
