import { randomUUID } from 'expo-crypto';
import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { NetworkButton } from '@/components/ui/network-button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Caption, Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { PayoutMethodCard } from '@/components/wallet/payout-method-card';
import { WithdrawalSheet } from '@/components/wallet/withdrawal-sheet';
import { useWorkerSession } from '@/context/worker-session';
import { formatAmount, formatRupees } from '@/domain/money';
import { parseOrThrow, parseRupees } from '@/domain/parsers';
import { getMaxWithdrawalPaise, getWithdrawalError } from '@/domain/withdrawal';

export default function WithdrawScreen(): ReactNode {
  const { t } = useTranslation();
  const { worker, wallet } = useWorkerSession();
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { amount: '' } });
  // One ID per visit: a retry after a lost response opens the first withdrawal.
  const [requestId] = useState(randomUUID);
  const [amountPaise, setAmountPaise] = useState<number | null>(null);
  const methodId = worker.payoutMethodId;
  if (methodId === null) return <Redirect href="/profile/payout-method" />;

  const submitForm = handleSubmit(({ amount }) =>
    setAmountPaise(parseOrThrow(parseRupees, amount)),
  );
  const maxAmountPaise = getMaxWithdrawalPaise(wallet);

  return (
    <Screen
      title={t('withdraw.title')}
      footer={<NetworkButton label={t('common.continue')} onPress={submitForm} />}
    >
      <Column>
        <Caption>{t('wallet.balance')}</Caption>
        <Text variant="amount">{formatRupees(wallet.balancePaise)}</Text>
      </Column>
      <Column gap="cards">
        <TextField
          control={control}
          name="amount"
          label={t('withdraw.amount')}
          hint={t('withdraw.amountHint')}
          prefix="₹"
          parser={parseRupees}
          getValueError={(paise) => getWithdrawalError(wallet, paise)}
          inputMode="decimal"
        />
        <Button
          variant="secondary"
          label={t('withdraw.all')}
          isDisabled={maxAmountPaise === 0}
          onPress={() => setValue('amount', formatAmount(maxAmountPaise), { shouldValidate: true })}
        />
      </Column>
      <Section title={t('withdraw.sendTo')}>
        <PayoutMethodCard methodId={methodId} />
        <Button
          variant="plain"
          label={t('payout.change')}
          onPress={() => router.navigate('/profile/payout-method')}
        />
      </Section>
      {amountPaise !== null && (
        <WithdrawalSheet
          request={{ requestId, amountPaise }}
          methodId={methodId}
          onClose={() => setAmountPaise(null)}
        />
      )}
    </Screen>
  );
}
