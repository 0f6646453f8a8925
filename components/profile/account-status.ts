import { useTranslation } from 'react-i18next';

import type { Result } from '@/components/ui/result-view';
import { useFormatters } from '@/context/language';
import { type AccountState, getAccountState, getStatusReason, type Worker } from '@/domain/worker';

export const ACCOUNT_STATE_STYLES: Record<AccountState, Pick<Result, 'icon' | 'tone'>> = {
  draft: { icon: 'idCard', tone: 'info' },
  pending_review: { icon: 'pending', tone: 'warning' },
  approved: { icon: 'success', tone: 'success' },
  rejected: { icon: 'error', tone: 'danger' },
  suspended: { icon: 'error', tone: 'danger' },
  deleting: { icon: 'delete', tone: 'danger' },
};

/** Describes the state of the account to its worker. */
export function useAccountStatus(worker: Worker): Result {
  const { t } = useTranslation();
  const { formatReason } = useFormatters();
  const state = getAccountState(worker);
  return {
    ...ACCOUNT_STATE_STYLES[state],
    title: t(`status.${state}.title`),
    text: t(`status.${state}.text`, { reason: formatReason(getStatusReason(worker) ?? '') }),
  };
}
