import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepList } from '@/components/tasks/step-list';
import { TaskHeadline } from '@/components/tasks/task-headline';
import { useTaskOutcome } from '@/components/tasks/task-outcome';
import { TaskPoints } from '@/components/tasks/task-points';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { ResultView } from '@/components/ui/result-view';
import { Screen } from '@/components/ui/screen';
import { useWorker } from '@/context/worker-session';
import { isTaskActive, mayHoldGoods, type Task } from '@/domain/task';
import { useDocument, useListener } from '@/hooks/use-listener';
import { useActiveTask } from '@/hooks/use-outbox';
import { createFirstItemListener } from '@/lib/api/listeners';
import { queryWorkerTask } from '@/lib/api/tasks';
import { getTaskSupportRoute } from '@/lib/routes';

function FlagNotice({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const flag = useDocument('proofs', taskId).data?.flag;
  return (
    flag && <Notice tone="warning" title={t('history.flagged')} text={t(`proofFlags.${flag}`)} />
  );
}

function OutcomeDetails({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const outcome = useTaskOutcome(task);
  return (
    <>
      {outcome && <ResultView {...outcome} />}
      <Column gap="cards">
        {task.status === 'submitted' && <FlagNotice taskId={task.id} />}
        {task.status === 'cancelled' && mayHoldGoods(task) && (
          <Notice tone="warning" text={t('history.mayHoldGoods')} />
        )}
        <TaskHeadline task={task} />
        <TaskPoints task={task} />
        <StepList task={task} />
      </Column>
    </>
  );
}

export default function TaskOutcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const taskQuery = useListener(createFirstItemListener(queryWorkerTask(useWorker().id, taskId)));
  const activeTask = useActiveTask();
  // At startup, `activeTask` comes from the phone's cache and can predate a cancellation.
  const isStillActive = taskQuery.data && isTaskActive(taskQuery.data);
  if (isStillActive && activeTask?.task.id === taskId) return <Redirect href="/tasks/active" />;

  return (
    <Screen
      title={t('task.title')}
      footer={
        <Button
          variant="secondary"
          icon="support"
          label={t('support.title')}
          onPress={() => router.navigate(getTaskSupportRoute(taskId))}
        />
      }
    >
      <QueryView query={taskQuery}>
        {(task) =>
          task ? (
            <OutcomeDetails task={task} />
          ) : (
            <EmptyState icon="history" text={t('history.leftTask')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
