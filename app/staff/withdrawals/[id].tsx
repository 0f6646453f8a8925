import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockButton } from '@/components/staff/payout/lock-button';
import { LockNotice } from '@/components/staff/payout/lock-notice';
import { RedirectionNotice } from '@/components/staff/payout/redirection-notice';
import { SettleControls } from '@/components/staff/payout/settle-controls';
import { TransferDetails } from '@/components/staff/payout/transfer-details';
import { ReasonButton } from '@/components/staff/reason-button';
import { WorkerCard } from '@/components/staff/worker-card';
import { Column } from '@/components/ui/layout';
import { QueryScreen } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { WithdrawalReceipt } from '@/components/wallet/withdrawal-receipt';
import { useAccount } from '@/context/session';
import { canLockWithdrawal, isWithdrawalOpen, type Withdrawal } from '@/domain/withdrawal';
import { requireData } from '@/hooks/query-state';
import { useCallable } from '@/hooks/use-callable';
import { useDocument } from '@/hooks/use-listener';

function WithdrawalDetails({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const lockWithdrawal = useCallable('lockWithdrawal');
  const unlockWithdrawal = useCallable('unlockWithdrawal');
  const settleWithdrawal = useCallable('settleWithdrawal');

  const { id: withdrawalId, lock, redirection } = withdrawal;
  const isOpen = isWithdrawalOpen(withdrawal);
  const canLock = account !== null && canLockWithdrawal(withdrawal, account.uid);
  const holdsLock = lock !== null && lock.reviewerId === account?.uid;
  const instructions =
    holdsLock && lockWithdrawal.data?.status === 'locked' ? lockWithdrawal.data : null;
  const controls = instructions ? (
    <SettleControls withdrawalId={withdrawalId} />
  ) : (
    <LockButton withdrawal={withdrawal} holdsLock={holdsLock} lockWithdrawal={lockWithdrawal} />
  );

  return (
    <Screen
      title={t('ledgerKinds.withdrawal')}
      error={lockWithdrawal.error}
      footer={isOpen && canLock && controls}
    >
      <Column gap="cards">
        {isOpen && redirection && (
          <RedirectionNotice reason={redirection.reason} canLock={canLock} />
        )}
        <LockNotice withdrawal={withdrawal} holdsLock={holdsLock} result={lockWithdrawal.data} />
        {instructions ? (
          <TransferDetails withdrawal={withdrawal} instructions={instructions} />
        ) : (
          <WithdrawalReceipt withdrawal={withdrawal} />
        )}
        <WorkerCard workerId={withdrawal.workerId} />
        {lock !== null && (
          <ReasonButton
            variant="secondary"
            category="unlock"
            onSubmit={(reason) =>
              unlockWithdrawal.mutateAsync({ withdrawalId, holderId: lock.reviewerId, reason })
            }
          />
        )}
        {withdrawal.status === 'paid' && (
          <ReasonButton
            category="payoutFailure"
            onSubmit={(failureReason) =>
              settleWithdrawal.mutateAsync({
                withdrawalId,
                settlement: { status: 'failed', failureReason },
              })
            }
          />
        )}
      </Column>
    </Screen>
  );
}

export default function StaffWithdrawalScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const withdrawalQuery = requireData(useDocument('withdrawals', id));
  return (
    <QueryScreen title={t('ledgerKinds.withdrawal')} query={withdrawalQuery}>
      {(withdrawal) => <WithdrawalDetails key={id} withdrawal={withdrawal} />}
    </QueryScreen>
  );
}
