import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StoredPhoto } from '@/components/media/photo';
import { ListCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Column, Row } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Caption } from '@/components/ui/text';
import { useFormatters } from '@/context/language';
import { compareNames } from '@/domain/name-match';
import { ID_PHOTO_FIELDS, type Verification } from '@/domain/verification';
import { requireData } from '@/hooks/query-state';
import { useDocument } from '@/hooks/use-listener';

import { NameMatchRow } from './name-match-row';

type Props = { verification: Verification; profileName: string | null };

export function VerificationDetails({ verification, profileName }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPayoutMethod } = useFormatters();
  const methodQuery = requireData(useDocument('payoutMethods', verification.payoutMethodId));

  return (
    <Column gap="cards">
      <Row align="flex-start">
        {ID_PHOTO_FIELDS.map((field) => (
          <Column key={field} grows gap="tight">
            <StoredPhoto
              mediaKey={verification[field]}
              label={t(`idPhotos.${field}`)}
              height={104}
            />
            <Caption align="center">{t(`idPhotos.${field}`)}</Caption>
          </Column>
        ))}
      </Row>
      <QueryView query={methodQuery} skeletonRowCount={2}>
        {(method) => (
          <ListCard>
            <DetailRow label={t(`idTypes.${verification.idType}`)}>
              {verification.idNumberMasked}
            </DetailRow>
            <DetailRow label={t(`payoutKinds.${method.kind}`)}>
              {formatPayoutMethod(method)}
            </DetailRow>
            {method.holderName !== null && (
              <DetailRow label={t('payout.holderName')}>{method.holderName}</DetailRow>
            )}
            <NameMatchRow nameMatch={compareNames(profileName, method.holderName)} />
          </ListCard>
        )}
      </QueryView>
    </Column>
  );
}
