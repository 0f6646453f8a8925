import type { Query } from 'firebase-admin/firestore';

import { type Coordinates, getBoundingBox } from '@/domain/geo';
import { MATCH_RADIUS_KM } from '@/domain/matching';
import type { Task } from '@/domain/task';
import type { Worker } from '@/domain/worker';

import { getCollection } from '../firestore';

/** The box has 4/π times the circle's area, so about 1.27 documents are read per match. */
function filterByBoundingBox<T>(query: Query<T>, field: string, center: Coordinates): Query<T> {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(center, MATCH_RADIUS_KM);
  return query
    .where(`${field}.lat`, '>=', minLat)
    .where(`${field}.lat`, '<=', maxLat)
    .where(`${field}.lng`, '>=', minLng)
    .where(`${field}.lng`, '<=', maxLng);
}

export function queryCandidateWorkers(task: Task): Query<Worker> {
  const availableWorkers = getCollection('workers')
    .where('online', '==', true)
    .where('activeTaskId', '==', null)
    .where('city', '==', task.city)
    .where('skills', 'array-contains', task.requiredSkill);
  return filterByBoundingBox(availableWorkers, 'lastLocation', task.pickup);
}

/** `worker.skills` must not be empty. */
export function queryCandidateTasks(worker: Worker & { lastLocation: Coordinates }): Query<Task> {
  const openTasks = getCollection('tasks')
    .where('status', '==', 'open')
    .where('city', '==', worker.city)
    .where('requiredSkill', 'in', worker.skills);
  return filterByBoundingBox(openTasks, 'pickup', worker.lastLocation);
}
