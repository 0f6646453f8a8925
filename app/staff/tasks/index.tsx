import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '@/components/staff/filter-bar';
import { useCityOptions } from '@/components/tasks/task-options';
import { TaskRow } from '@/components/tasks/task-row';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { TASK_STATUSES } from '@/domain/task';
import { usePagedList } from '@/hooks/use-paged-list';
import { queryTasks, type TaskFilter } from '@/lib/api/tasks';
import { getStaffRoute } from '@/lib/routes';

function TaskList(filter: TaskFilter): ReactNode {
  const { t } = useTranslation();
  const tasksQuery = usePagedList(queryTasks(filter));
  return (
    <PagedList
      query={tasksQuery}
      renderItem={(task) => <TaskRow task={task} href={getStaffRoute('tasks', task.id)} />}
      emptyIcon="tasks"
      emptyText={t('staff.noTasks')}
    />
  );
}

export default function StaffTasksScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TaskFilter['status']>('all');
  const [city, setCity] = useState<TaskFilter['city']>('all');
  const statusOptions = TASK_STATUSES.map((value) => ({ value, label: t(`taskStatus.${value}`) }));
  const cityOptions = useCityOptions();

  return (
    <ScreenFrame title={t('staff.tasks')}>
      <FilterBar<TaskFilter['status']>
        label={t('common.status')}
        options={[{ value: 'all', label: t('staff.allStatuses') }, ...statusOptions]}
        value={status}
        onSelect={setStatus}
      />
      <FilterBar<TaskFilter['city']>
        label={t('profile.city')}
        options={[{ value: 'all', label: t('staff.allCities') }, ...cityOptions]}
        value={city}
        onSelect={setCity}
      />
      <TaskList key={`${status}:${city}`} status={status} city={city} />
    </ScreenFrame>
  );
}
