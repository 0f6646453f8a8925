import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/detail-row';
import { Tag } from '@/components/ui/tag';
import type { NameMatch } from '@/domain/name-match';
import type { Tone } from '@/lib/theme';

const MATCH_TONES: Record<NameMatch, Tone> = {
  match: 'success',
  partial: 'warning',
  different: 'danger',
  cannot_compare: 'neutral',
};

export function NameMatchRow({ nameMatch }: { nameMatch: NameMatch }): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailRow label={t('review.nameMatch')}>
      <Tag label={t(`nameMatches.${nameMatch}`)} tone={MATCH_TONES[nameMatch]} />
    </DetailRow>
  );
}
