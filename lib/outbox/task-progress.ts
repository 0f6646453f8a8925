import { isTaskActive, type ProofType, type Task } from '@/domain/task';
import { markStepDone } from '@/domain/task-transitions';

import type { OutboxAction } from './actions';
import type { OutboxState } from './store';

/** The server's active task with the outbox applied on top. */
export interface TaskProgress {
  task: Task;
  unsentStepIndexes: number[];
  /** The kind of proof that is saved on the phone and awaits a response. */
  unsentProof: ProofType | null;
  /** Null until a code has been wrong. */
  remainingAttemptCount: number | null;
}

/** Returns the actions that are stored or await a response, oldest first. */
function getEffectiveActions({ queue, sentActions }: OutboxState): OutboxAction[] {
  const storedActions = sentActions.filter(({ outcome }) => outcome.status === 'stored');
  return [...storedActions.map(({ action }) => action), ...queue];
}

export function getSkippedTaskIds(outbox: OutboxState): string[] {
  return getEffectiveActions(outbox).flatMap(({ kind, taskId }) =>
    kind === 'skip' ? [taskId] : [],
  );
}

function applyStepAction(task: Task, action: OutboxAction): Task {
  if (action.taskId !== task.id || action.kind !== 'step' || task.steps[action.stepIndex]?.doneAt)
    return task;
  return markStepDone(task, action.stepIndex, { doneAt: new Date(action.at), receivedAt: null });
}

/** Returns null when the worker no longer holds `task`. */
export function getTaskProgress(task: Task, outbox: OutboxState): TaskProgress | null {
  const queue = outbox.queue.filter(({ taskId }) => taskId === task.id);
  const outcomes = outbox.sentActions
    .filter(({ action }) => action.taskId === task.id)
    .map(({ outcome }) => outcome);
  const isProofStored = outcomes.some(({ status }) =>
    ['completed', 'in_review', 'cancelled'].includes(status),
  );
  if (!isTaskActive(task) || isProofStored || getSkippedTaskIds(outbox).includes(task.id))
    return null;

  const wrongCodes = outcomes.filter((outcome) => outcome.status === 'wrong_code');
  return {
    task: getEffectiveActions(outbox).reduce(applyStepAction, task),
    unsentStepIndexes: queue.flatMap((action) =>
      action.kind === 'step' ? [action.stepIndex] : [],
    ),
    unsentProof:
      queue.map(({ kind }) => kind).find((kind) => kind === 'code' || kind === 'photo') ?? null,
    remainingAttemptCount: wrongCodes.at(-1)?.remainingAttemptCount ?? null,
  };
}
