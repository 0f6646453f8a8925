import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkButton } from '@/components/ui/network-button';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/context/language';
import { useAccount } from '@/context/session';
import type { Withdrawal } from '@/domain/withdrawal';
import type { CallableMutation } from '@/hooks/use-callable';
import { formatPhone } from '@/lib/formatters';

type Props = { withdrawal: Withdrawal; lockWithdrawal: CallableMutation<'lockWithdrawal'> };

/** Takes the lock of an open withdrawal, or explains what prevents that. */
export function LockControls({
  withdrawal: { id, lock, unlockHistory },
  lockWithdrawal,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatReason } = useFormatters();
  const account = useAccount();
  const { data: result, isPending } = lockWithdrawal;

  function requestLock(checkedUnlockCount: number): void {
    lockWithdrawal.mutate({ withdrawalId: id, checkedUnlockCount });
  }

  if (result?.status === 'statement_check_required') {
    const reason = formatReason(unlockHistory.at(-1)?.reason ?? '');
    return (
      <>
        <Notice
          tone="warning"
          text={t('transfer.previousLock', { phone: formatPhone(result.holderPhone), reason })}
        />
        <NetworkButton
          label={t('transfer.confirmStatement')}
          onPress={() => requestLock(result.unlockCount)}
        />
      </>
    );
  }
  if (lock !== null && result?.status === 'held_by_other') {
    return (
      <Notice
        tone="warning"
        icon="lock"
        text={t('transfer.heldBy', { phone: formatPhone(result.holderPhone) })}
      />
    );
  }

  const lockedLabel =
    lock?.reviewerId === account?.uid ? t('transfer.showDetails') : t('transfer.showHolder');
  return (
    <NetworkButton
      icon="lock"
      label={lock === null ? t('transfer.lock') : lockedLabel}
      isLoading={isPending}
      onPress={() => requestLock(0)}
    />
  );
}
