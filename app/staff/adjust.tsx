import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMPTY_REASON_VALUES, getReason, ReasonFields } from '@/components/staff/reason-fields';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { NetworkButton } from '@/components/ui/network-button';
import { QueryScreen } from '@/components/ui/query-view';
import { ResultView } from '@/components/ui/result-view';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { LedgerRow } from '@/components/wallet/ledger-row';
import { formatRupees } from '@/domain/money';
import { parseOrThrow, parseRupees } from '@/domain/parsers';
import {
  getAdjustmentEntryId,
  getAdjustmentError,
  type LedgerEntry,
  sumEntries,
} from '@/domain/wallet';
import { useCallable } from '@/hooks/use-callable';
import { useDocument, useListener } from '@/hooks/use-listener';
import { createListListener } from '@/lib/api/listeners';
import { queryTaskEntries } from '@/lib/api/wallet';
import { joinDetails } from '@/lib/formatters';
import { goBack } from '@/lib/routes';

type Params = { taskId: string; workerId: string };

function AdjustmentForm({
  taskId,
  workerId,
  entries,
}: Params & { entries: LedgerEntry[] }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { ...EMPTY_REASON_VALUES, amount: '' } });
  const { isDirty } = useFormState({ control: form.control });
  const [requestId] = useState(randomUUID);
  const adjustBalance = useCallable('adjustBalance');
  const workerName = useDocument('workers', workerId).data?.name;
  const task = useDocument('tasks', taskId).data;

  // The ledger confirms the credit even when the callable's response is lost.
  const newEntry = entries.find(({ id }) => id === getAdjustmentEntryId(requestId));
  if (newEntry) {
    return (
      <Screen title={t('adjust.title')} footer={<Button label={t('common.ok')} onPress={goBack} />}>
        <ResultView
          icon="success"
          tone="success"
          title={t('adjust.creditedTitle', { amount: formatRupees(newEntry.amountPaise) })}
          text={t('adjust.creditedText')}
        />
      </Screen>
    );
  }

  const paidPaise = sumEntries(entries.filter(({ state }) => state === 'available'));
  const submitForm = form.handleSubmit((values) =>
    adjustBalance.mutate({
      requestId,
      taskId,
      workerId,
      amountPaise: parseOrThrow(parseRupees, values.amount),
      reason: getReason(values),
    }),
  );

  return (
    <Screen
      title={t('adjust.title')}
      error={adjustBalance.error}
      footer={
        <NetworkButton
          label={t('adjust.confirm')}
          isLoading={adjustBalance.isPending || adjustBalance.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <ListCard>
        {!!workerName && <DetailRow label={t('staff.worker')}>{workerName}</DetailRow>}
        {task && (
          <DetailRow label={t('task.title')}>
            {joinDetails(task.pickup.label, formatRupees(task.payPaise))}
          </DetailRow>
        )}
        <DetailRow label={t('adjust.alreadyPaid')}>{formatRupees(paidPaise)}</DetailRow>
        {entries.map((entry) => (
          <LedgerRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
      <TextField
        control={form.control}
        name="amount"
        label={t('adjust.amount')}
        hint={t('adjust.amountHint')}
        prefix="₹"
        parser={parseRupees}
        getValueError={(amountPaise) => getAdjustmentError(entries, amountPaise)}
        inputMode="decimal"
      />
      <FormProvider {...form}>
        <ReasonFields category="adjustment" />
      </FormProvider>
      <DiscardGuard hasInput={isDirty} />
    </Screen>
  );
}

export default function AdjustBalanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { taskId, workerId } = useLocalSearchParams<Params>();
  const entriesQuery = useListener(createListListener(queryTaskEntries(workerId, taskId)));
  return (
    <QueryScreen title={t('adjust.title')} query={entriesQuery}>
      {(entries) => <AdjustmentForm taskId={taskId} workerId={workerId} entries={entries} />}
    </QueryScreen>
  );
}
