import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkerDetails, WorkerSummary } from '@/components/profile/worker-summary';
import { DeleteWorkerButton, WorkerActions } from '@/components/staff/worker-actions';
import { WorkerActivity } from '@/components/staff/worker-activity';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { BalanceCard } from '@/components/wallet/balance-card';
import { useFormatters } from '@/context/language';
import { getRedirectionError } from '@/domain/withdrawal';
import { getStatusReason, type Worker } from '@/domain/worker';
import { combineQueries, requireData } from '@/hooks/query-state';
import { useDocument } from '@/hooks/use-listener';

function WorkerOverview({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation();
  const { formatReason } = useFormatters();
  const reason = getStatusReason(worker);
  return (
    <>
      <WorkerSummary worker={worker} />
      {reason !== null && (
        <Notice tone="warning" title={t('common.reason')} text={formatReason(reason)} />
      )}
      <WorkerActions worker={worker} />
    </>
  );
}

export default function StaffWorkerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // A deactivated account has no worker document, but keeps its wallet and ledger.
  const workerQuery = combineQueries({
    worker: useDocument('workers', id),
    wallet: requireData(useDocument('wallets', id)),
  });

  return (
    <Screen title={t('staff.worker')}>
      <QueryView query={workerQuery}>
        {({ worker, wallet }) => (
          <>
            {worker ? (
              <WorkerOverview worker={worker} />
            ) : (
              <Notice tone="neutral" text={t('staff.deletedWorker')} />
            )}
            <BalanceCard wallet={wallet} />
            {getRedirectionError(wallet, worker) === null && (
              <Button
                variant="secondary"
                icon="bank"
                label={t('redirection.title')}
                onPress={() =>
                  router.push({ pathname: '/staff/redirect-payout', params: { workerId: id } })
                }
              />
            )}
            <WorkerActivity workerId={id} />
            {worker && <WorkerDetails worker={worker} />}
            {worker?.deletionRequestedAt === null && <DeleteWorkerButton workerId={id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
