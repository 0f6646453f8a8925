import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icons';
import { MenuRow } from '@/components/ui/menu-row';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/context/language';
import { formatRupees } from '@/domain/money';
import type { LedgerEntry } from '@/domain/wallet';
import { joinDetails } from '@/lib/formatters';
import type { Tone } from '@/lib/theme';

const KIND_ICONS: Record<LedgerEntry['kind'], IconName> = {
  task_earning: 'tasks',
  withdrawal: 'withdrawal',
  reversal: 'reversal',
  adjustment: 'add',
};

function getEntryTone({ state, amountPaise }: LedgerEntry): Tone {
  if (state === 'pending') return 'warning';
  return amountPaise > 0 ? 'success' : 'neutral';
}

export function LedgerRow({ entry, href }: { entry: LedgerEntry; href?: Href }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatReason } = useFormatters();
  const { kind, amountPaise, reason } = entry;
  const taskType = kind === 'task_earning' ? entry.taskType : undefined;
  const tone = getEntryTone(entry);

  return (
    <MenuRow
      icon={taskType ?? KIND_ICONS[kind]}
      tone={tone}
      title={taskType ? t(`taskTypes.${taskType}`) : t(`ledgerKinds.${kind}`)}
      description={joinDetails(
        entry.state === 'pending' ? t('taskStatus.submitted') : null,

        formatDateTime(entry.at),
      )}
      note={reason && formatReason(reason)}
      accessory={
        <Text
          variant="label"
          color={tone}
        >{`${amountPaise > 0 ? '+' : ''}${formatRupees(amountPaise)}`}</Text>
      }
      onPress={href ? () => router.push(href) : undefined}
    />
  );
}
