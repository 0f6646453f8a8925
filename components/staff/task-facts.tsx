import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TASK_STATUS_TONES } from '@/components/tasks/task-tones';
import { ListCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Tag } from '@/components/ui/tag';
import { useFormatters } from '@/context/language';
import type { Task } from '@/domain/task';
import { useOfferCount } from '@/hooks/use-counts';
import { formatPhone } from '@/lib/formatters';

export function TaskFacts({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const { data: offerCount } = useOfferCount(task);
  const isOpen = task.status === 'open';

  return (
    <ListCard>
      <DetailRow label={t('common.status')}>
        <Tag
          label={t(`taskStatus.${isOpen && offerCount ? 'offered' : task.status}`)}
          tone={TASK_STATUS_TONES[task.status]}
        />
      </DetailRow>
      {isOpen && <DetailRow label={t('staff.offerCount')}>{String(offerCount ?? '…')}</DetailRow>}
      <DetailRow label={t('staff.unsafeSkipCount')}>{String(task.unsafeSkipCount)}</DetailRow>
      <DetailRow label={t('task.estimate')}>{formatDuration(task.estMinutes)}</DetailRow>
      {isOpen && (
        <DetailRow label={t('staff.expiresAt')}>{formatDateTime(task.expiresAt)}</DetailRow>
      )}
      {task.recipientPhone !== null && (
        <DetailRow label={t('newTask.recipient')}>{formatPhone(task.recipientPhone)}</DetailRow>
      )}
    </ListCard>
  );
}
