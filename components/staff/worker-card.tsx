import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { QueryView } from '@/components/ui/query-view';
import { getAccountState } from '@/domain/worker';
import { useDocument } from '@/hooks/use-listener';
import { useDialPhone } from '@/hooks/use-open-url';
import { formatPhone } from '@/lib/formatters';
import { getStaffRoute } from '@/lib/routes';

/** Names a worker, opens their record and calls them. */
export function WorkerCard({ workerId }: { workerId: string }): ReactNode {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  const workerQuery = useDocument('workers', workerId);
  return (
    <QueryView query={workerQuery} skeletonRowCount={1}>
      {(worker) => (
        <ListCard>
          <MenuRow
            icon="profile"
            title={worker ? (worker.name ?? t('staff.worker')) : t('staff.deletedWorker')}
            description={worker ? t(`status.${getAccountState(worker)}.tag`) : undefined}
            onPress={() => router.push(getStaffRoute('workers', workerId))}
          />
          {worker && (
            <MenuRow
              icon="phone"
              tone="success"
              title={t('staff.callWorker')}
              description={formatPhone(worker.phone)}
              onPress={() => dialPhone(worker.phone)}
            />
          )}
        </ListCard>
      )}
    </QueryView>
  );
}
