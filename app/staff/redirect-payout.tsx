import { randomUUID } from 'expo-crypto';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMPTY_REASON_VALUES, getReason, ReasonFields } from '@/components/staff/reason-fields';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { NetworkButton } from '@/components/ui/network-button';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { EMPTY_PAYOUT_VALUES, PayoutFields } from '@/components/wallet/payout-form';
import { formatRupees } from '@/domain/money';
import { normalizePayoutDetails } from '@/domain/payout-method';
import type { Wallet } from '@/domain/wallet';
import { getMaxWithdrawalPaise } from '@/domain/withdrawal';
import { requireData } from '@/hooks/query-state';
import { useCallable } from '@/hooks/use-callable';
import { useDocument } from '@/hooks/use-listener';
import { getStaffRoute } from '@/lib/routes';

/** The deletion job can open a withdrawal at any time, and so can a request with a lost response. */
function OpenWithdrawalLink({ withdrawalId }: { withdrawalId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="info" text={t('redirection.alreadyOpen')} />
      <Button
        label={t('redirection.viewWithdrawal')}
        onPress={() => router.push(getStaffRoute('withdrawals', withdrawalId))}
      />
    </>
  );
}

function RedirectionForm({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { ...EMPTY_PAYOUT_VALUES, ...EMPTY_REASON_VALUES } });
  const { isDirty } = useFormState({ control: form.control });
  const [requestId] = useState(randomUUID);
  const redirectPayout = useCallable('redirectPayout');

  if (redirectPayout.isSuccess) {
    return <Redirect href={getStaffRoute('withdrawals', redirectPayout.data.withdrawalId)} />;
  }

  const openWithdrawalId = redirectPayout.isPending ? null : wallet.openWithdrawalId;
  const submitForm = form.handleSubmit((values) =>
    redirectPayout.mutate({
      requestId,
      workerId: wallet.workerId,
      details: normalizePayoutDetails(values),
      reason: getReason(values),
    }),
  );

  return (
    <Screen
      title={t('redirection.title')}
      error={openWithdrawalId ? null : redirectPayout.error}
      footer={
        openWithdrawalId ? (
          <OpenWithdrawalLink withdrawalId={openWithdrawalId} />
        ) : (
          <NetworkButton
            label={t('redirection.confirm', {
              amount: formatRupees(getMaxWithdrawalPaise(wallet)),
            })}
            isLoading={redirectPayout.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      <Notice tone="warning" text={t('redirection.identityCheck')} />
      <FormProvider {...form}>
        <PayoutFields />
        <ReasonFields category="redirection" />
      </FormProvider>
      <DiscardGuard hasInput={isDirty} />
    </Screen>
  );
}

export default function RedirectPayoutScreen(): ReactNode {
  const { t } = useTranslation();
  const { workerId } = useLocalSearchParams<{ workerId: string }>();
  const walletQuery = requireData(useDocument('wallets', workerId));
  return (
    <QueryScreen title={t('redirection.title')} query={walletQuery}>
      {(wallet) => <RedirectionForm wallet={wallet} />}
    </QueryScreen>
  );
}
