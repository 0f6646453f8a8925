import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/context/language';

type Props = { reason: string; canLock: boolean };

export function RedirectionNotice({ reason, canLock }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatReason } = useFormatters();
  if (!canLock) return <Notice tone="info" text={t('errors.second_reviewer_required')} />;
  return (
    <Notice
      tone="warning"
      text={t('redirection.enteredByOther', { reason: formatReason(reason) })}
    />
  );
}
