import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkButton } from '@/components/ui/network-button';
import type { Withdrawal } from '@/domain/withdrawal';
import type { CallableMutation } from '@/hooks/use-callable';

type Props = {
  withdrawal: Withdrawal;
  holdsLock: boolean;
  lockWithdrawal: CallableMutation<'lockWithdrawal'>;
};

export function LockButton({
  withdrawal: { id, lock },
  holdsLock,
  lockWithdrawal,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { data: result, isPending } = lockWithdrawal;

  function requestLock(checkedUnlockCount: number): void {
    lockWithdrawal.mutate({ withdrawalId: id, checkedUnlockCount });
  }

  if (result?.status === 'statement_check_required') {
    return (
      <NetworkButton
        label={t('transfer.confirmStatement')}
        onPress={() => requestLock(result.unlockCount)}
      />
    );
  }
  if (lock !== null && result?.status === 'held_by_other') {
    return (
      <NetworkButton
        icon="lock"
        label={t('transfer.locked')}
        isDisabled
        onPress={() => requestLock(0)}
      />
    );
  }

  const lockedLabel = holdsLock ? t('transfer.showDetails') : t('transfer.showHolder');
  return (
    <NetworkButton
      icon="lock"
      label={lock === null ? t('transfer.lock') : lockedLabel}
      isLoading={isPending}
      onPress={() => requestLock(0)}
    />
  );
}
