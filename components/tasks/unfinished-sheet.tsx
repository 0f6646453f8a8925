import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionGroup } from '@/components/ui/option-group';
import { Sheet } from '@/components/ui/sheet';
import { SheetButton } from '@/components/ui/sheet-button';
import { UNFINISHED_REASONS, type UnfinishedReason } from '@/domain/proof';
import type { Task } from '@/domain/task';

import { ProofCamera } from './proof-camera';

export function UnfinishedSheet({ task, onClose }: { task: Task; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<UnfinishedReason | null>(null);
  const reasons = UNFINISHED_REASONS.filter(
    (value) => value !== 'no_code' || task.proofType === 'code',
  );

  return (
    <Sheet
      title={t('active.unfinishedTitle')}
      description={t('active.unfinishedText')}
      onClose={onClose}
      footer={
        <SheetButton
          icon="photo"
          label={t('active.unfinishedPhoto')}
          isDisabled={reason === null}
          renderSheet={(closeCamera) => (
            <ProofCamera taskId={task.id} unfinishedReason={reason} onClose={closeCamera} />
          )}
        />
      }
    >
      <OptionGroup
        label={t('active.unfinishedTitle')}
        options={reasons.map((value) => ({ value, label: t(`proofFlags.${value}`) }))}
        selectedValues={reason ? [reason] : []}
        onSelect={setReason}
      />
    </Sheet>
  );
}
