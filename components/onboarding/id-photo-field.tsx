import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { CameraModal } from '@/components/media/camera-modal';
import { Photo, StoredPhoto } from '@/components/media/photo';
import { Button } from '@/components/ui/button';
import { FieldFrame } from '@/components/ui/field-frame';
import { IconLabel } from '@/components/ui/icon-label';
import { Row } from '@/components/ui/layout';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption } from '@/components/ui/text';
import type { IdPhotoField as FieldName } from '@/domain/verification';
import { useGallery } from '@/hooks/use-gallery';
import { type PhotoUpload, usePhotoUpload } from '@/hooks/use-media';
import type { VerificationDraftStore } from '@/hooks/use-verification-draft';
import { getErrorCode } from '@/lib/errors';

type Props = { name: FieldName; draftStore: VerificationDraftStore; isFormSubmitted: boolean };

// A callable reports no byte progress, so the bar advances by stage.
const STAGE_FRACTIONS = { compressing: 0.25, uploading: 0.7 };

function UploadStatus({
  upload: { uri, stage, error, uploadPhoto },
}: {
  upload: PhotoUpload;
}): ReactNode {
  const { t } = useTranslation();
  if (stage) {
    return (
      <>
        <ProgressBar fraction={STAGE_FRACTIONS[stage]} />
        <Row>
          <ActivityIndicator aria-busy />
          <Caption accessibilityLiveRegion="polite">{t(`verification.${stage}`)}</Caption>
        </Row>
      </>
    );
  }
  if (error && uri) {
    return (
      <Notice
        tone="danger"
        title={t('verification.uploadFailed')}
        text={t(`errors.${getErrorCode(error)}`)}
        action={{ label: t('common.retry'), onPress: () => uploadPhoto(uri) }}
      />
    );
  }
  return <IconLabel icon="success" color="success" label={t('verification.uploaded')} />;
}

export function IdPhotoField({ name, draftStore, isFormSubmitted }: Props): ReactNode {
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const mediaKey = useStore(draftStore, (draft) => draft[name]);
  const upload = usePhotoUpload((key) => draftStore.updateState({ [name]: key }));
  const gallery = useGallery(draftStore, name, upload.uploadPhoto);

  const label = t(`idPhotos.${name}`);
  const cameraLabel = mediaKey || upload.uri ? t('camera.retake') : t('camera.open');
  const isSelfie = name === 'selfieKey';
  const isUploading = upload.stage !== null;
  const isMissing = isFormSubmitted && mediaKey === null && !upload.uri;

  function confirmPhoto(uri: string): void {
    setIsCameraOpen(false);
    upload.uploadPhoto(uri);
  }

  return (
    <FieldFrame label={label} error={isMissing ? { message: 'photo_required' } : undefined}>
      {upload.uri ? (
        <>
          <Photo uri={upload.uri} label={label} />
          <UploadStatus upload={upload} />
        </>
      ) : (
        mediaKey !== null && <StoredPhoto mediaKey={mediaKey} label={label} />
      )}
      <ErrorNotice error={gallery.error} />
      <Row wraps>
        <Button
          grows
          variant="secondary"
          icon="photo"
          label={cameraLabel}
          accessibleName={`${label}: ${cameraLabel}`}
          isDisabled={isUploading}
          onPress={() => setIsCameraOpen(true)}
        />
        {!isSelfie && (
          <Button
            grows
            variant="secondary"
            icon="gallery"
            label={t('camera.gallery')}
            accessibleName={`${label}: ${t('camera.gallery')}`}
            isDisabled={isUploading}
            onPress={gallery.openGallery}
          />
        )}
      </Row>
      {isCameraOpen && (
        <CameraModal
          title={label}
          hint={isSelfie ? t('verification.selfieHint') : t('verification.cardHint')}
          facing={isSelfie ? 'front' : 'back'}
          onConfirm={confirmPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
