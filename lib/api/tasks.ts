import { orderBy, query, where } from 'firebase/firestore';

import type { CityId } from '@/domain/cities';
import type { Task, TaskStatus } from '@/domain/task';

import { getCollection } from './firestore';
import type { ListQuery } from './listeners';

export interface TaskFilter {
  status: TaskStatus | 'all';
  city: CityId | 'all';
}

/** Newest first. A worker's active task is always the first result. */
export function queryWorkerTasks(workerId: string): ListQuery<Task> {
  return {
    key: ['workerTasks', workerId],
    build: (firestore) =>
      query(
        getCollection(firestore, 'tasks'),
        where('assignedWorkerId', '==', workerId),
        orderBy('acceptedAt', 'desc'),
      ),
  };
}

/** Is empty for a task that the worker left, where reading the document would be denied. */
export function queryWorkerTask(workerId: string, taskId: string): ListQuery<Task> {
  return {
    key: ['workerTask', workerId, taskId],
    build: (firestore) =>
      query(
        getCollection(firestore, 'tasks'),
        where('assignedWorkerId', '==', workerId),
        where('id', '==', taskId),
      ),
  };
}

export function queryTasks(filter: TaskFilter): ListQuery<Task> {
  const constraints = Object.entries(filter)
    .filter(([, value]) => value !== 'all')
    .map(([field, value]) => where(field, '==', value));
  return {
    key: ['filteredTasks', filter],
    build: (firestore) =>
      query(getCollection(firestore, 'tasks'), ...constraints, orderBy('createdAt', 'desc')),
  };
}
