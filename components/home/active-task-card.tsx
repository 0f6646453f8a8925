import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProofStatus } from '@/components/tasks/proof-status';
import { TaskHeadline } from '@/components/tasks/task-headline';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { TaskProgress } from '@/lib/outbox/task-progress';

export function ActiveTaskCard({ progress }: { progress: TaskProgress }): ReactNode {
  const { t } = useTranslation();
  const isFinished = progress.unsentProof !== null;
  return (
    <Card>
      <TaskHeadline task={progress.task} />
      <Text variant="title" numberOfLines={2}>
        {progress.task.pickup.label}
      </Text>
      <ProofStatus progress={progress} />
      <Button
        variant={isFinished ? 'secondary' : 'primary'}
        label={isFinished ? t('home.viewTask') : t('home.continueTask')}
        onPress={() => router.navigate('/tasks/active')}
      />
    </Card>
  );
}
