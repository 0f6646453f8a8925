import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StoredPhoto } from '@/components/media/photo';
import { ListCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/context/language';
import { getProofDistanceKm, type Proof } from '@/domain/proof';
import type { Task } from '@/domain/task';

export function ProofDetails({ task, proof }: { task: Task; proof: Proof }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { flag, photoKey, lat, lng } = proof;
  const meters =
    lat === null || lng === null ? null : Math.round(1000 * getProofDistanceKm(task, { lat, lng }));

  return (
    <Column gap="cards">
      {flag !== null && (
        <Notice tone="warning" title={t('review.flagged')} text={t(`proofFlags.${flag}`)} />
      )}
      {photoKey !== null && <StoredPhoto mediaKey={photoKey} label={t('proofTypes.photo')} />}
      <ListCard>
        <DetailRow label={t('review.distance')}>
          {meters === null ? t('review.noDistance') : t('units.meters', { meters })}
        </DetailRow>
        <DetailRow label={t('review.capturedAt')}>{formatDateTime(proof.capturedAt)}</DetailRow>
        <DetailRow label={t('review.receivedAt')}>{formatDateTime(proof.receivedAt)}</DetailRow>
      </ListCard>
    </Column>
  );
}
