import type { Step, Task } from './task';
import { addMilliseconds, MINUTE_MS } from './time';

const OVERDUE_FACTOR = 2;

export function assignTask(task: Task, workerId: string, now: Date): Task {
  return {
    ...task,
    status: 'accepted',
    assignedWorkerId: workerId,
    acceptedAt: now,
    overdueAt: addMilliseconds(now, OVERDUE_FACTOR * task.estMinutes * MINUTE_MS),
  };
}

export function markStepDone(
  task: Task,
  stepIndex: number,
  times: Pick<Step, 'doneAt' | 'receivedAt'>,
): Task {
  const steps = task.steps.map((step) => (step.index === stepIndex ? { ...step, ...times } : step));
  return { ...task, status: 'in_progress', steps };
}

export function reopenTask(task: Task): Task {
  return {
    ...task,
    status: 'open',
    assignedWorkerId: null,
    acceptedAt: null,
    overdueAt: null,
    steps: task.steps.map((step) => ({ ...step, doneAt: null, receivedAt: null })),
  };
}

export function submitTask(task: Task, now: Date): Task {
  return { ...task, status: 'submitted', submittedAt: now, overdueAt: null, recipientPhone: null };
}

export function closeTask(
  task: Task,
  status: 'completed' | 'rejected' | 'cancelled' | 'expired',
  now: Date,
): Task {
  return { ...task, status, closedAt: now, overdueAt: null, recipientPhone: null };
}
