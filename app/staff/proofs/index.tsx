import type { ReactNode } from 'react';

import { QueueScreen } from '@/components/staff/queue-screen';
import { TaskRow } from '@/components/tasks/task-row';
import { getStaffRoute } from '@/lib/routes';

export default function ProofQueueScreen(): ReactNode {
  return (
    <QueueScreen
      name="proofs"
      renderItem={(task) => <TaskRow task={task} href={getStaffRoute('proofs', task.id)} />}
    />
  );
}
