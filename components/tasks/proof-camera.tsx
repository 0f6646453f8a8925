import { notificationAsync } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraModal } from '@/components/media/camera-modal';
import { useServices } from '@/context/services';
import type { UnfinishedReason } from '@/domain/proof';
import { type ProofCapture, useQueuePhotoProof } from '@/hooks/use-task-actions';
import { findPosition } from '@/lib/location';
import { goHome } from '@/lib/routes';

type Props = { taskId: string; unfinishedReason: UnfinishedReason | null; onClose(): void };

export function ProofCamera({ taskId, unfinishedReason, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const [capture, setCapture] = useState<ProofCapture | null>(null);
  const queueProof = useQueuePhotoProof(taskId, unfinishedReason, () => {
    void notificationAsync();
    goHome();
  });

  return (
    <CameraModal
      title={t('proofTypes.photo')}
      hint={unfinishedReason ? t('active.unfinishedPhotoHint') : t('active.photoHint')}
      isSaving={queueProof.isPending}
      saveError={queueProof.error}
      onCapture={() => setCapture({ capturedAt: new Date(), position: findPosition(location) })}
      onConfirm={(uri) => capture && queueProof.mutate({ ...capture, uri })}
      onClose={onClose}
    />
  );
}
