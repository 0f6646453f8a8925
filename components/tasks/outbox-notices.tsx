import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useWorkerSession } from '@/context/worker-session';
import { useOutboxState } from '@/hooks/use-outbox';

export function UnsentNotice(): ReactNode {
  const { t } = useTranslation();
  const { queue } = useOutboxState();
  if (queue.length === 0) return null;
  return (
    <Notice tone="neutral" icon="upload" text={t('outbox.unsent', { actionCount: queue.length })} />
  );
}

export function RefusalNotice(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useWorkerSession();
  const { refusal } = useOutboxState();
  // `OutcomeNotice` reports a cancellation, with its reason.
  if (refusal === null || refusal === 'task_cancelled') return null;
  return (
    <Notice
      tone="danger"
      title={t('outbox.refused')}
      text={t(`errors.${refusal}`)}
      onDismiss={() => outbox.updateState({ refusal: null })}
    />
  );
}
