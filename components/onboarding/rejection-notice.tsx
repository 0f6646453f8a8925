import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/context/language';
import { useWorker } from '@/context/worker-session';

/** Keeps the reviewer's reason in view while a rejected worker corrects the application. */
export function RejectionNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatReason } = useFormatters();
  const { rejectReason } = useWorker();
  if (rejectReason === null) return null;
  return <Notice tone="warning" title={t('status.whatToFix')} text={formatReason(rejectReason)} />;
}
