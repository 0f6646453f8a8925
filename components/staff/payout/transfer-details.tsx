import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/card';
import { CopyRow } from '@/components/ui/copy-row';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import type { TransferInstructions } from '@/domain/callables';
import { formatAmount, formatRupees } from '@/domain/money';
import type { Withdrawal } from '@/domain/withdrawal';

import { NameMatchRow } from '../name-match-row';

type Props = { withdrawal: Withdrawal; instructions: TransferInstructions };

export function TransferDetails({
  withdrawal: { id, amountPaise, redirection },
  instructions,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { details, nameMatch, hasMethodChanged } = instructions;
  return (
    <Column gap="cards">
      {hasMethodChanged && redirection === null && (
        <Notice tone="warning" text={t('transfer.methodChanged')} />
      )}
      <Notice tone="info" text={t('transfer.instructions')} />
      <ListCard>
        <CopyRow
          label={t('withdraw.amount')}
          value={formatRupees(amountPaise)}
          clipboardText={formatAmount(amountPaise).replaceAll(',', '')}
        />
        {details.kind === 'upi' ? (
          <CopyRow label={t('payout.upiId')} value={details.upiId} />
        ) : (
          (['accountNumber', 'ifsc', 'holderName'] as const).map((field) => (
            <CopyRow key={field} label={t(`payout.${field}`)} value={details[field]} />
          ))
        )}
        <CopyRow label={t('withdrawal.remark')} value={id} />
        <NameMatchRow nameMatch={nameMatch} />
      </ListCard>
    </Column>
  );
}
