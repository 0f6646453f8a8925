import type { ReactElement, ReactNode } from 'react';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '@/components/tasks/task-row';
import { ListCard } from '@/components/ui/card';
import { NetworkButton } from '@/components/ui/network-button';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { LedgerRow } from '@/components/wallet/ledger-row';
import { usePagedList } from '@/hooks/use-paged-list';
import type { ListQuery } from '@/lib/api/listeners';
import { RECENT_ITEM_COUNT } from '@/lib/api/page-sizes';
import { queryWorkerTasks } from '@/lib/api/tasks';
import { queryLedger } from '@/lib/api/wallet';
import { getStaffLedgerRoute, getStaffRoute } from '@/lib/routes';

type RecentListProps<T> = {
  title: string;
  listQuery: ListQuery<T>;
  renderItem(item: T): ReactElement;
};

function RecentList<T extends { id: string }>({
  title,
  listQuery,
  renderItem,
}: RecentListProps<T>): ReactNode {
  const { t } = useTranslation();
  const pageQuery = usePagedList(listQuery, RECENT_ITEM_COUNT);
  return (
    <Section title={title}>
      <QueryView query={pageQuery}>
        {({ items, hasMore }) =>
          items.length === 0 ? (
            <Text color="secondaryText">{t('staff.nothingYet')}</Text>
          ) : (
            <ListCard>
              {items.map((item) => (
                <Fragment key={item.id}>{renderItem(item)}</Fragment>
              ))}
              {hasMore && (
                <NetworkButton
                  variant="plain"
                  label={t('common.showMore')}
                  isLoading={pageQuery.isLoadingMore}
                  onPress={pageQuery.loadMore}
                />
              )}
            </ListCard>
          )
        }
      </QueryView>
    </Section>
  );
}

export function WorkerActivity({ workerId }: { workerId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RecentList
        title={t('staff.recentTasks')}
        listQuery={queryWorkerTasks(workerId)}
        renderItem={(task) => <TaskRow task={task} href={getStaffRoute('tasks', task.id)} />}
      />
      <RecentList
        title={t('wallet.ledger')}
        listQuery={queryLedger(workerId)}
        renderItem={(entry) => <LedgerRow entry={entry} href={getStaffLedgerRoute(entry)} />}
      />
    </>
  );
}
