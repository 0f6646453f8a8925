import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FullScreenModal } from '@/components/ui/full-screen-modal';
import { Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { Caption } from '@/components/ui/text';
import { useServices } from '@/context/services';
import { usePermission } from '@/hooks/use-permission';
import type { ViewfinderHandle } from '@/lib/services';

type Props = {
  title: string;
  hint: string;
  facing?: 'front' | 'back';
  isSaving?: boolean;
  saveError?: Error | null;
  /** Called when the shutter is pressed. */
  onCapture?(): void;
  onConfirm(uri: string): void;
  onClose(): void;
};

/** Takes a live photo and shows it for confirmation. It offers no gallery. */
export function CameraModal({
  title,
  hint,
  facing = 'back',
  isSaving,
  saveError,
  onCapture,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { camera, links } = useServices();
  const { status: permissionStatus, requestPermission } = usePermission('camera');
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const capture = useMutation({
    mutationFn: async () => viewfinder.current?.takePhoto(),
    onMutate: onCapture,
    onError: () => setCameraState('failed'),
  });
  const uri = capture.data;

  useEffect(() => requestPermission(), [requestPermission]);

  function restartCamera(): void {
    capture.reset();
    setCameraState('starting');
  }

  if (permissionStatus === 'denied') {
    return (
      <FullScreenModal
        title={title}
        onClose={onClose}
        footer={<Button label={t('common.openSettings')} onPress={() => links.openAppSettings()} />}
      >
        <EmptyState icon="photo" tone="warning" text={t('camera.denied')} />
      </FullScreenModal>
    );
  }

  if (cameraState === 'failed') {
    return (
      <FullScreenModal
        title={title}
        onClose={onClose}
        footer={<Button label={t('common.retry')} onPress={restartCamera} />}
      >
        <EmptyState icon="photo" tone="danger" text={t('camera.failed')} />
      </FullScreenModal>
    );
  }

  if (uri) {
    return (
      <FullScreenModal
        title={title}
        onClose={onClose}
        footer={
          <>
            <ErrorNotice error={saveError} />
            <Row wraps align="stretch">
              <Button
                grows
                variant="secondary"
                label={t('camera.retake')}
                isDisabled={isSaving}
                onPress={restartCamera}
              />
              <Button
                grows
                label={t('camera.usePhoto')}
                isLoading={isSaving}
                onPress={() => onConfirm(uri)}
              />
            </Row>
          </>
        }
      >
        <Image
          source={{ uri }}
          alt={t('camera.preview')}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </FullScreenModal>
    );
  }

  return (
    <FullScreenModal
      title={title}
      onClose={onClose}
      footer={
        <>
          <Caption align="center">{hint}</Caption>
          <Button
            icon="photo"
            label={t('camera.capture')}
            isDisabled={cameraState !== 'ready'}
            isLoading={capture.isPending}
            onPress={capture.mutate}
          />
        </>
      }
    >
      {permissionStatus === 'granted' && (
        <camera.Viewfinder
          ref={viewfinder}
          facing={facing}
          onReady={() => setCameraState('ready')}
          onError={() => setCameraState('failed')}
        />
      )}
    </FullScreenModal>
  );
}
