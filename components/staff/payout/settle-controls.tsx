import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/layout';
import { NetworkButton } from '@/components/ui/network-button';
import { Sheet } from '@/components/ui/sheet';
import { SheetButton } from '@/components/ui/sheet-button';
import { TextField } from '@/components/ui/text-field';
import { parseBankReference } from '@/domain/parsers';
import type { Settlement } from '@/domain/withdrawal';
import { useCallable } from '@/hooks/use-callable';
import { useOpenNextItem } from '@/hooks/use-open-next-item';

import { ReasonButton } from '../reason-button';

type ReferenceSheetProps = { onSubmit(reference: string): Promise<unknown>; onClose(): void };

function ReferenceSheet({ onSubmit, onClose }: ReferenceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { reference: '' } });
  const { isDirty } = useFormState({ control });
  const submission = useMutation({ mutationFn: (reference: string) => onSubmit(reference) });
  return (
    <Sheet
      title={t('transfer.referenceTitle')}
      error={submission.error}
      hasInput={isDirty}
      onClose={onClose}
      footer={
        <NetworkButton
          label={t('transfer.confirmPaid')}
          isLoading={submission.isPending}
          onPress={handleSubmit(({ reference }) => submission.mutate(reference))}
        />
      }
    >
      <TextField
        control={control}
        name="reference"
        label={t('withdrawal.reference')}
        hint={t('transfer.referenceHint')}
        parser={parseBankReference}
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus
      />
    </Sheet>
  );
}

/** Records the outcome of the transfer, then opens the next withdrawal. */
export function SettleControls({ withdrawalId }: { withdrawalId: string }): ReactNode {
  const { t } = useTranslation();
  const openNextItem = useOpenNextItem('withdrawals', withdrawalId);
  const settleWithdrawal = useCallable('settleWithdrawal', (_, { settlement }) =>
    openNextItem(t(`transfer.${settlement.status}Confirmation`)),
  );

  function recordSettlement(settlement: Settlement): Promise<unknown> {
    return settleWithdrawal.mutateAsync({ withdrawalId, settlement });
  }

  return (
    <Row wraps align="stretch">
      <ReasonButton
        grows
        category="payoutFailure"
        onSubmit={(failureReason) => recordSettlement({ status: 'failed', failureReason })}
      />
      <SheetButton
        grows
        label={t('transfer.markPaid')}
        renderSheet={(closeSheet) => (
          <ReferenceSheet
            onSubmit={(providerPayoutId) => recordSettlement({ status: 'paid', providerPayoutId })}
            onClose={closeSheet}
          />
        )}
      />
    </Row>
  );
}
