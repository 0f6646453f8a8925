import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskForm } from '@/components/staff/new-task/task-form';
import { EMPTY_TASK_VALUES, getDuplicateValues } from '@/components/staff/new-task/task-values';
import { QueryScreen } from '@/components/ui/query-view';
import { requireData } from '@/hooks/query-state';
import { useDocument } from '@/hooks/use-listener';

function DuplicateForm({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const taskQuery = requireData(useDocument('tasks', taskId));
  return (
    <QueryScreen title={t('newTask.title')} query={taskQuery}>
      {(task) => <TaskForm defaultValues={getDuplicateValues(task)} />}
    </QueryScreen>
  );
}

export default function NewTaskScreen(): ReactNode {
  const { sourceTaskId } = useLocalSearchParams<{ sourceTaskId?: string }>();
  return sourceTaskId ? (
    <DuplicateForm taskId={sourceTaskId} />
  ) : (
    <TaskForm defaultValues={EMPTY_TASK_VALUES} />
  );
}
