import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustButton } from '@/components/staff/adjust-button';
import { ProofDetails } from '@/components/staff/proof-details';
import { ReasonButton } from '@/components/staff/reason-button';
import { TaskFacts } from '@/components/staff/task-facts';
import { TaskTimeline } from '@/components/staff/task-timeline';
import { WorkerCard } from '@/components/staff/worker-card';
import { TaskHeadline } from '@/components/tasks/task-headline';
import { TaskPoints } from '@/components/tasks/task-points';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { isTaskCancellable, mayHoldGoods } from '@/domain/task';
import { combineQueries, requireData } from '@/hooks/query-state';
import { useCallable } from '@/hooks/use-callable';
import { useDocument } from '@/hooks/use-listener';

export default function StaffTaskScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: taskId } = useLocalSearchParams<{ id: string }>();
  const cancelTask = useCallable('cancelTask');
  const taskQuery = combineQueries({
    task: requireData(useDocument('tasks', taskId)),
    proof: useDocument('proofs', taskId),
  });

  return (
    <QueryScreen title={t('task.title')} query={taskQuery}>
      {({ task, proof }) => (
        <Screen
          title={t('task.title')}
          footer={
            <Row wraps>
              {isTaskCancellable(task) && (
                <ReasonButton
                  grows
                  category="cancellation"
                  onSubmit={(reason) => cancelTask.mutateAsync({ taskId, reason })}
                />
              )}
              <Button
                grows
                variant="secondary"
                icon="copy"
                label={t('staff.duplicate')}
                onPress={() =>
                  router.push({ pathname: '/staff/tasks/new', params: { sourceTaskId: taskId } })
                }
              />
            </Row>
          }
        >
          <Column gap="cards">
            <TaskHeadline task={task} isLarge />
            {mayHoldGoods(task) && task.submittedAt === null && (
              <Notice tone="warning" text={t('staff.mayHoldGoods')} />
            )}
            <TaskFacts task={task} />
            <TaskPoints task={task} />
          </Column>
          {task.assignedWorkerId !== null && (
            <Section title={t('staff.worker')}>
              <WorkerCard workerId={task.assignedWorkerId} />
              <AdjustButton taskId={taskId} workerId={task.assignedWorkerId} />
            </Section>
          )}
          {proof && (
            <Section title={t('task.proof')}>
              <ProofDetails task={task} proof={proof} />
            </Section>
          )}
          <TaskTimeline task={task} />
        </Screen>
      )}
    </QueryScreen>
  );
}
