import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionButtons } from '@/components/staff/decision-buttons';
import { ProofDetails } from '@/components/staff/proof-details';
import { TaskTimeline } from '@/components/staff/task-timeline';
import { WorkerCard } from '@/components/staff/worker-card';
import { TaskHeadline } from '@/components/tasks/task-headline';
import { TaskPoints } from '@/components/tasks/task-points';
import { Column } from '@/components/ui/layout';
import { QueryScreen } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { combineQueries, requireData } from '@/hooks/query-state';
import { useCallable } from '@/hooks/use-callable';
import { useDocument } from '@/hooks/use-listener';

export default function ProofReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: taskId } = useLocalSearchParams<{ id: string }>();
  const reviewProof = useCallable('reviewProof');
  const reviewQuery = combineQueries({
    task: requireData(useDocument('tasks', taskId)),
    proof: requireData(useDocument('proofs', taskId)),
  });
  const title = t('review.proofs.title');

  return (
    <QueryScreen title={title} query={reviewQuery}>
      {({ task, proof }) => (
        <Screen
          title={title}
          footer={
            <DecisionButtons
              queueName="proofs"
              itemId={taskId}
              isAwaitingReview={task.status === 'submitted'}
              onDecide={(decision) => reviewProof.mutateAsync({ taskId, ...decision })}
            />
          }
        >
          <Column gap="cards">
            <TaskHeadline task={task} />
            <ProofDetails task={task} proof={proof} />
            <TaskPoints task={task} />
            <WorkerCard workerId={proof.workerId} />
          </Column>
          <TaskTimeline task={task} />
        </Screen>
      )}
    </QueryScreen>
  );
}
