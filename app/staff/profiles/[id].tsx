import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkerDetails, WorkerSummary } from '@/components/profile/worker-summary';
import { DecisionButtons } from '@/components/staff/decision-buttons';
import { VerificationDetails } from '@/components/staff/verification-details';
import { WorkerCard } from '@/components/staff/worker-card';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { combineQueries, requireData } from '@/hooks/query-state';
import { useCallable } from '@/hooks/use-callable';
import { useDocument } from '@/hooks/use-listener';

const MAX_LISTED_ACCOUNT_COUNT = 5;

export default function ProfileReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: workerId } = useLocalSearchParams<{ id: string }>();
  const reviewWorker = useCallable('reviewWorker');
  const reviewQuery = combineQueries({
    worker: requireData(useDocument('workers', workerId)),
    verification: requireData(useDocument('verifications', workerId)),
    idCheck: requireData(useDocument('idChecks', workerId)),
  });
  const title = t('review.profiles.title');

  return (
    <QueryScreen title={title} query={reviewQuery}>
      {({ worker, verification, idCheck: { otherWorkerIds } }) => (
        <Screen
          title={title}
          footer={
            <DecisionButtons
              queueName="profiles"
              itemId={workerId}
              isAwaitingReview={worker.status === 'pending_review'}
              onDecide={(decision) =>
                reviewWorker.mutateAsync({
                  workerId,
                  submittedAt: verification.submittedAt.toISOString(),
                  ...decision,
                })
              }
            />
          }
        >
          <WorkerSummary worker={worker} />
          <Column gap="cards">
            {otherWorkerIds.length > 0 && <Notice tone="danger" text={t('review.reusedId')} />}
            <VerificationDetails verification={verification} profileName={worker.name} />
            <WorkerDetails worker={worker} />
          </Column>
          {otherWorkerIds.length > 0 && (
            <Section title={t('review.otherAccounts', { accountCount: otherWorkerIds.length })}>
              {otherWorkerIds.slice(0, MAX_LISTED_ACCOUNT_COUNT).map((id) => (
                <WorkerCard key={id} workerId={id} />
              ))}
            </Section>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
