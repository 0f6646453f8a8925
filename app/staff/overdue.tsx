import type { ReactNode } from 'react';

import { QueueScreen } from '@/components/staff/queue-screen';
import { TaskRow } from '@/components/tasks/task-row';
import { getStaffRoute } from '@/lib/routes';

export default function OverdueQueueScreen(): ReactNode {
  return (
    <QueueScreen
      name="overdue"
      renderItem={(task) => <TaskRow task={task} href={getStaffRoute('tasks', task.id)} />}
    />
  );
}
