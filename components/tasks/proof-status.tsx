import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useIsConnected } from '@/context/network';
import { useOutboxState } from '@/hooks/use-outbox';
import type { TaskProgress } from '@/lib/outbox/task-progress';

/** Reports a proof that awaits a response, or a code that was wrong. */
export function ProofStatus({
  progress: { unsentProof, remainingAttemptCount },
}: {
  progress: TaskProgress;
}): ReactNode {
  const { t } = useTranslation();
  const { retryErrorCode } = useOutboxState();
  const isSending = useIsConnected() && retryErrorCode === null;
  if (unsentProof !== null) {
    return (
      <Notice
        tone="info"
        icon="upload"
        text={t(`active.${isSending ? 'sending' : 'saved'}.${unsentProof}`)}
      />
    );
  }
  if (remainingAttemptCount === null) return null;
  return <Notice tone="danger" text={t('active.wrongCode', { remainingAttemptCount })} />;
}
