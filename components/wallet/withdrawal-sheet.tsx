import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkButton } from '@/components/ui/network-button';
import { Sheet } from '@/components/ui/sheet';
import { useFormatters } from '@/context/language';
import { useServices } from '@/context/services';
import type { RequestOf } from '@/domain/callables';
import { formatRupees } from '@/domain/money';
import { useCallable } from '@/hooks/use-callable';
import { getWithdrawalRoute } from '@/lib/routes';

import { PayoutMethodCard } from './payout-method-card';

type Props = { request: RequestOf<'requestWithdrawal'>; methodId: string; onClose(): void };

export function WithdrawalSheet({ request, methodId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPayoutTime } = useFormatters();
  const { payoutWorkingDays } = useServices().operator;
  const requestWithdrawal = useCallable('requestWithdrawal');

  // Closing would look like a cancellation, but the request cannot be stopped.
  function closeUnlessPending(): void {
    if (!requestWithdrawal.isPending) onClose();
  }

  function confirmWithdrawal(): void {
    requestWithdrawal.mutate(request, {
      onSuccess: ({ withdrawalId }) => router.replace(getWithdrawalRoute(withdrawalId)),
    });
  }

  return (
    <Sheet
      title={t('withdraw.confirmTitle', { amount: formatRupees(request.amountPaise) })}
      description={t('withdrawal.processing.text', {
        payoutTime: formatPayoutTime(payoutWorkingDays),
      })}
      error={requestWithdrawal.error}
      onClose={closeUnlessPending}
      footer={
        <NetworkButton
          label={t('withdraw.confirm')}
          isLoading={requestWithdrawal.isPending}
          onPress={confirmWithdrawal}
        />
      }
    >
      <PayoutMethodCard methodId={methodId} />
    </Sheet>
  );
}
