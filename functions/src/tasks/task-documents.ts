import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { isTaskActive, type Skip, type Task } from '@/domain/task';

import { getRef } from '../firestore';

export function getSkipRef(workerId: string, taskId: string): DocumentReference<Skip> {
  return getRef('skips', `${workerId}_${taskId}`);
}

export function writeTask(transaction: Transaction, task: Task): void {
  transaction.set(getRef('tasks', task.id), task);
}

export function clearActiveTask(transaction: Transaction, workerId: string): void {
  transaction.update(getRef('workers', workerId), { activeTaskId: null });
}

export function assertTaskAssigned(task: Task, workerId: string): void {
  if (task.assignedWorkerId !== workerId) {
    throw new AppError(
      'task_not_assigned',
      `task ${task.id} is not assigned to worker ${workerId}`,
    );
  }
}

export function assertTaskActive(task: Task): void {
  if (isTaskActive(task)) return;
  throw new AppError(
    task.status === 'cancelled' ? 'task_cancelled' : 'task_not_active',
    `task ${task.id} has status "${task.status}", expected "accepted" or "in_progress"`,
  );
}
