import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '@/components/staff/filter-bar';
import { WorkerItemRow } from '@/components/staff/worker-item-row';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { Tag } from '@/components/ui/tag';
import { type Phase, PHASE_STYLES, PHASES } from '@/components/wallet/withdrawal-receipt';
import { useFormatters } from '@/context/language';
import { formatRupees } from '@/domain/money';
import { usePagedList } from '@/hooks/use-paged-list';
import { WORKER_ITEM_PAGE_SIZE } from '@/lib/api/page-sizes';
import { queryQueue } from '@/lib/api/queues';
import { querySettledWithdrawals } from '@/lib/api/wallet';
import { joinDetails } from '@/lib/formatters';
import { getStaffRoute } from '@/lib/routes';

function WithdrawalList({ phase }: { phase: Phase }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isQueue = phase === 'processing';
  const withdrawalsQuery = usePagedList(
    isQueue ? queryQueue('withdrawals') : querySettledWithdrawals(phase),
    WORKER_ITEM_PAGE_SIZE,
  );
  return (
    <PagedList
      query={withdrawalsQuery}
      emptyIcon="success"
      emptyText={isQueue ? t('queues.withdrawals.empty') : t('staff.nothingYet')}
      renderItem={({ id, workerId, amountPaise, createdAt, providerPayoutId, lock }) => (
        <WorkerItemRow
          workerId={workerId}
          {...PHASE_STYLES[phase]}
          title={formatRupees(amountPaise)}
          description={joinDetails(formatDateTime(createdAt), providerPayoutId)}
          accessory={lock && <Tag icon="lock" label={t('transfer.locked')} tone="neutral" />}
          onPress={() => router.push(getStaffRoute('withdrawals', id))}
        />
      )}
    />
  );
}

export default function WithdrawalQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<Phase>('processing');
  return (
    <ScreenFrame title={t('queues.withdrawals.title')}>
      <FilterBar
        label={t('common.status')}
        options={PHASES.map((value) => ({ value, label: t(`withdrawal.${value}.tag`) }))}
        value={phase}
        onSelect={setPhase}
      />
      <WithdrawalList key={phase} phase={phase} />
    </ScreenFrame>
  );
}
