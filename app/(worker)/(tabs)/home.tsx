import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveTaskCard } from '@/components/home/active-task-card';
import { EarningsSummary } from '@/components/home/earnings-summary';
import { HomeHeader } from '@/components/home/home-header';
import { OfferList } from '@/components/home/offer-list';
import { OnlineCard } from '@/components/home/online-card';
import { OutcomeNotice } from '@/components/home/outcome-notice';
import { RefusalNotice, UnsentNotice } from '@/components/tasks/outbox-notices';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { ScreenFrame } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useWorker } from '@/context/worker-session';
import { getWorkError } from '@/domain/worker';
import { useActiveTask } from '@/hooks/use-outbox';

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const worker = useWorker();
  const activeTask = useActiveTask();
  const canTakeTask = activeTask === null && getWorkError(worker) === null;
  const showsOffers = canTakeTask && worker.online;

  return (
    <ScreenFrame isTab header={<HomeHeader />}>
      <OfferList
        showsOffers={showsOffers}
        activeTaskId={activeTask?.task.id}
        header={
          <Column gap="gutter">
            <Column gap="cards">
              <OutcomeNotice />
              <RefusalNotice />
              {activeTask && <ActiveTaskCard progress={activeTask} />}
              <UnsentNotice />
              <OnlineCard />
              <EarningsSummary />
            </Column>
            {showsOffers && (
              <Text role="heading" variant="title">
                {t('home.offers')}
              </Text>
            )}
            {canTakeTask && !worker.online && (
              <EmptyState icon="location" text={t('home.goOnline')} />
            )}
          </Column>
        }
      />
    </ScreenFrame>
  );
}
