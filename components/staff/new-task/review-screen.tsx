import { usePreventRemove } from '@react-navigation/native';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepList } from '@/components/tasks/step-list';
import { TaskHeadline } from '@/components/tasks/task-headline';
import { TaskMap } from '@/components/tasks/task-map';
import { TaskPoints } from '@/components/tasks/task-points';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { CopyRow } from '@/components/ui/copy-row';
import { DetailRow } from '@/components/ui/detail-row';
import { Column } from '@/components/ui/layout';
import { NetworkButton } from '@/components/ui/network-button';
import { Notice } from '@/components/ui/notice';
import { ResultView } from '@/components/ui/result-view';
import { Screen } from '@/components/ui/screen';
import { PageHeading } from '@/components/ui/section';
import { useFormatters } from '@/context/language';
import type { RequestOf, ResponseOf } from '@/domain/callables';
import { describeDraft } from '@/domain/task-draft';
import { useCallable } from '@/hooks/use-callable';
import { formatPhone } from '@/lib/formatters';
import { getStaffRoute } from '@/lib/routes';

type Props = { request: RequestOf<'postTask'>; header: ReactNode; onBack(): void };

function PostedScreen({
  taskId,
  smsStatus,
  proofCode,
}: ResponseOf<'postTask'> & { proofCode: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('newTask.title')}
      footer={
        <Button
          label={t('home.viewTask')}
          onPress={() => router.replace(getStaffRoute('tasks', taskId))}
        />
      }
    >
      <ResultView
        icon="success"
        tone="success"
        title={t('newTask.postedTitle')}
        text={t('newTask.postedText')}
      />
      {proofCode !== null && (
        <Column gap="cards">
          <ListCard>
            <CopyRow label={t('newTask.proofCode')} value={proofCode} />
          </ListCard>
          <Notice
            tone={smsStatus === 'sent' ? 'success' : 'warning'}
            text={t(`newTask.sms.${smsStatus}`)}
          />
        </Column>
      )}
    </Screen>
  );
}

export function ReviewScreen({ request, header, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatCity, formatDuration } = useFormatters();
  const postTask = useCallable('postTask');
  // Leaving during the request would lose the proof code of a task that is then posted.
  usePreventRemove(!postTask.isSuccess, () => {
    if (!postTask.isPending) onBack();
  });
  if (postTask.isSuccess) return <PostedScreen {...postTask.data} proofCode={request.proofCode} />;

  const task = describeDraft(request);
  return (
    <Screen
      header={header}
      error={postTask.error}
      footer={
        <NetworkButton
          label={t('newTask.post')}
          isLoading={postTask.isPending}
          onPress={() => postTask.mutate(request)}
        />
      }
    >
      <PageHeading title={t('newTask.reviewTitle')} description={t('newTask.reviewText')} />
      <Column gap="cards">
        {request.proofCode !== null && request.recipientPhone === null && (
          <Notice tone="warning" text={t('newTask.noRecipientPhone')} />
        )}
        <TaskHeadline task={task} isLarge />
        <TaskMap task={task} />
        <TaskPoints task={task} />
        <StepList task={task} />
        <ListCard>
          <DetailRow label={t('profile.city')}>{formatCity(task.city)}</DetailRow>
          <DetailRow label={t('task.estimate')}>{formatDuration(task.estMinutes)}</DetailRow>
          <DetailRow label={t('newTask.expiry')}>
            {formatDuration(request.expiresInMinutes)}
          </DetailRow>
          {request.recipientPhone !== null && (
            <DetailRow label={t('newTask.recipient')}>
              {formatPhone(request.recipientPhone)}
            </DetailRow>
          )}
        </ListCard>
      </Column>
    </Screen>
  );
}
