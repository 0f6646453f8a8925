import { type ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { OptionGroup } from '@/components/ui/option-group';
import { SKIP_REASONS, type SkipReason } from '@/domain/task';
import { useQueueAction } from '@/hooks/use-task-actions';

type Props = { taskId: string; confirmLabel: string; mayHoldGoods?: boolean };

/** The content of a sheet. The task's screen closes by itself once the skip is queued. */
export function SkipForm({ taskId, confirmLabel, mayHoldGoods }: Props): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<SkipReason | null>(null);
  const queueAction = useQueueAction(taskId);

  return (
    <>
      <OptionGroup
        label={t('skip.title')}
        options={SKIP_REASONS.map((value) => ({ value, label: t(`skipReasons.${value}`) }))}
        selectedValues={reason ? [reason] : []}
        onSelect={setReason}
      />
      {mayHoldGoods && <Notice tone="warning" text={t('skip.holdingGoods')} />}
      <ErrorNotice error={queueAction.error} />
      <Button
        label={confirmLabel}
        isDisabled={reason === null}
        isLoading={queueAction.isPending}
        onPress={() => reason && queueAction.mutate({ kind: 'skip', reason })}
      />
    </>
  );
}
