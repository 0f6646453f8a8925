import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/card';
import { CopyRow } from '@/components/ui/copy-row';
import { DetailRow } from '@/components/ui/detail-row';
import type { Result } from '@/components/ui/result-view';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/context/language';
import { formatRupees } from '@/domain/money';
import type { Withdrawal } from '@/domain/withdrawal';

export const PHASES = ['processing', 'paid', 'failed'] as const;
export type Phase = (typeof PHASES)[number];

export const PHASE_STYLES: Record<Phase, Pick<Result, 'icon' | 'tone'>> = {
  processing: { icon: 'pending', tone: 'warning' },
  paid: { icon: 'success', tone: 'success' },
  failed: { icon: 'failure', tone: 'danger' },
};

/** Both open statuses look the same to a user. */
export function getWithdrawalPhase({ status }: Withdrawal): Phase {
  return status === 'requested' ? 'processing' : status;
}

export function WithdrawalReceipt({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatReason } = useFormatters();
  const { id, amountPaise, createdAt, providerPayoutId, failureReason } = withdrawal;
  const phase = getWithdrawalPhase(withdrawal);
  return (
    <ListCard>
      {failureReason !== null && (
        <DetailRow label={t('common.reason')}>{formatReason(failureReason)}</DetailRow>
      )}
      <DetailRow label={t('withdraw.amount')}>
        <Text variant="title">{formatRupees(amountPaise)}</Text>
      </DetailRow>
      <DetailRow label={t('common.status')}>
        <Tag label={t(`withdrawal.${phase}.tag`)} tone={PHASE_STYLES[phase].tone} />
      </DetailRow>

      {providerPayoutId !== null && (
        <CopyRow label={t('withdrawal.reference')} value={providerPayoutId} />
      )}
      <DetailRow label={t('withdrawal.requestedAt')}>{formatDateTime(createdAt)}</DetailRow>
      <CopyRow label={t('withdrawal.remark')} value={id} />
    </ListCard>
  );
}
