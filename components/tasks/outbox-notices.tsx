import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useIsConnected } from '@/context/network';
import { useWorkerSession } from '@/context/worker-session';
import { useOutboxState } from '@/hooks/use-outbox';

export function UnsentNotice(): ReactNode {
  const { t } = useTranslation();
  const { queue, retryErrorCode } = useOutboxState();
  const isConnected = useIsConnected();
  if (queue.length === 0) return null;

  const summary = t('outbox.unsent', { actionCount: queue.length });
  // With no network, the offline banner gives the cause.
  if (retryErrorCode === null || !isConnected)
    return <Notice tone="neutral" icon="upload" text={summary} />;
  return (
    <Notice tone="warning" icon="upload" title={summary} text={t(`errors.${retryErrorCode}`)} />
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
