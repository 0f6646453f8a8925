import { closeTask } from '@/domain/task-transitions';

import { getCollection, updateIfUnchanged } from '../firestore';

export async function expireTasks(now: Date): Promise<void> {
  const tasks = await getCollection('tasks')
    .where('status', '==', 'open')
    .where('expiresAt', '<=', now)
    .get();
  await Promise.all(
    tasks.docs.map((task) => updateIfUnchanged(task, closeTask(task.data(), 'expired', now))),
  );
}
