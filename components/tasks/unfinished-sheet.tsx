import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ModalHost } from '@/components/ui/modal-host';
import { OptionGroup } from '@/components/ui/option-group';
import { Sheet } from '@/components/ui/sheet';
import { UNFINISHED_REASONS, type UnfinishedReason } from '@/domain/proof';
import type { Task } from '@/domain/task';

import { ProofCamera } from './proof-camera';

export function UnfinishedSheet({ task, onClose }: { task: Task; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<UnfinishedReason | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const reasons = UNFINISHED_REASONS.filter(
    (value) => value !== 'no_code' || task.proofType === 'code',
  );
  const closeCamera = (): void => setIsCameraOpen(false);

  return (
    <ModalHost onBackPress={isCameraOpen ? closeCamera : onClose}>
      {isCameraOpen ? (
        <ProofCamera taskId={task.id} unfinishedReason={reason} onClose={closeCamera} />
      ) : (
        <Sheet
          title={t('active.unfinishedTitle')}
          description={t('active.unfinishedText')}
          onClose={onClose}
          footer={
            <Button
              icon="photo"
              label={t('active.unfinishedPhoto')}
              isDisabled={reason === null}
              onPress={() => setIsCameraOpen(true)}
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
      )}
    </ModalHost>
  );
}
