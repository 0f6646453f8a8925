import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReturnHome } from '@/components/app/return-home';
import { ListenButton } from '@/components/tasks/listen-button';
import { OfferFacts } from '@/components/tasks/offer-card';
import { SkipForm } from '@/components/tasks/skip-form';
import { StepList } from '@/components/tasks/step-list';
import { TaskHeadline } from '@/components/tasks/task-headline';
import { TaskMap } from '@/components/tasks/task-map';
import { TaskPoints } from '@/components/tasks/task-points';
import { AppBar } from '@/components/ui/app-bar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconLabel } from '@/components/ui/icon-label';
import { Column, Row } from '@/components/ui/layout';
import { NetworkButton } from '@/components/ui/network-button';
import { QueryScreen } from '@/components/ui/query-view';
import { ResultView } from '@/components/ui/result-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { SheetButton } from '@/components/ui/sheet-button';
import type { Offer } from '@/domain/matching';
import { useCallable } from '@/hooks/use-callable';
import { useOffer } from '@/hooks/use-offers';
import { useActiveTask, useOutboxState } from '@/hooks/use-outbox';
import { getSkippedTaskIds } from '@/lib/outbox/task-progress';
import { goHome } from '@/lib/routes';

function UnavailableScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('task.title')}
      footer={<Button label={t('task.seeOthers')} onPress={goHome} />}
    >
      <ResultView
        icon="pending"
        tone="neutral"
        title={t('task.unavailableTitle')}
        text={t('task.unavailableText')}
      />
    </Screen>
  );
}

function OfferScreen({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { taskId } = offer;
  const acceptTask = useCallable('acceptTask');
  if (acceptTask.data?.status === 'taken') return <UnavailableScreen />;

  return (
    <Screen
      header={<AppBar title={t('task.title')} accessory={<ListenButton task={offer} />} />}
      error={acceptTask.error}
      footer={
        <Row wraps align="stretch">
          <SheetButton
            grows
            variant="secondary"
            label={t('skip.label')}
            isDisabled={acceptTask.isPending}
            renderSheet={(closeSheet) => (
              <Sheet title={t('skip.title')} description={t('skip.noPenalty')} onClose={closeSheet}>
                <SkipForm taskId={taskId} confirmLabel={t('skip.confirm')} />
              </Sheet>
            )}
          />
          <NetworkButton
            grows
            label={t('task.accept')}
            isLoading={acceptTask.isPending || acceptTask.isSuccess}
            onPress={() => acceptTask.mutate({ taskId })}
          />
        </Row>
      }
    >
      <Column gap="cards">
        <Card>
          <TaskHeadline task={offer} isLarge />
          <OfferFacts offer={offer}>
            <IconLabel icon={offer.proofType} label={t(`proofTypes.${offer.proofType}`)} />
          </OfferFacts>
        </Card>
        <TaskMap task={offer} />
        <TaskPoints task={offer} />
      </Column>
      <Section title={t('task.steps')}>
        <StepList task={offer} />
      </Section>
    </Screen>
  );
}

export default function TaskDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const offerQuery = useOffer(taskId);
  const activeTask = useActiveTask();
  const isSkipped = getSkippedTaskIds(useOutboxState()).includes(taskId);

  if (isSkipped) return <ReturnHome />;
  if (activeTask?.task.id === taskId) return <Redirect href="/tasks/active" />;
  return (
    <QueryScreen title={t('task.title')} query={offerQuery}>
      {(offer) => (offer ? <OfferScreen key={taskId} offer={offer} /> : <UnavailableScreen />)}
    </QueryScreen>
  );
}
