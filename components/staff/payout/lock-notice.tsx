import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/context/language';
import type { LockResult } from '@/domain/callables';
import { isWithdrawalOpen, type Withdrawal } from '@/domain/withdrawal';
import { formatPhone } from '@/lib/formatters';

type Props = { withdrawal: Withdrawal; holdsLock: boolean; result: LockResult | undefined };

/** Warns when a reviewer, this one included, may already have made the transfer. */
export function LockNotice({ withdrawal, holdsLock, result }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatReason, formatDateTime } = useFormatters();
  const [heldLockOnMount] = useState(holdsLock);
  const { lock, unlockHistory } = withdrawal;
  if (!isWithdrawalOpen(withdrawal)) return null;

  function formatHolder(phone: string | null): string {
    return phone === null ? t('transfer.unknownHolder') : formatPhone(phone);
  }

  if (lock !== null && holdsLock && heldLockOnMount) {
    return (
      <Notice
        tone="warning"
        text={t('transfer.ownEarlierLock', { time: formatDateTime(lock.at) })}
      />
    );
  }
  if (lock !== null && result?.status === 'held_by_other') {
    return (
      <Notice
        tone="warning"
        icon="lock"
        text={t('transfer.heldBy', { phone: formatHolder(result.holderPhone) })}
      />
    );
  }
  if (result?.status !== 'statement_check_required') return null;

  const reason = formatReason(unlockHistory.at(-1)?.reason ?? '');
  return (
    <Notice
      tone="warning"
      text={t('transfer.previousLock', { phone: formatHolder(result.holderPhone), reason })}
    />
  );
}
