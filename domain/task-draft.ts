import { isInCity } from './cities';
import type { ErrorCode } from './errors';
import { getTaskPayError, hasDropPoint, type Task, type TaskDescription } from './task';
import { buildSteps, type CustomStep, MAX_STEP_COUNT } from './task-steps';
import { addMilliseconds, MINUTE_MS } from './time';

/** What staff enter to post a task. */
export interface TaskDraft extends Omit<TaskDescription, 'steps'> {
  customSteps: CustomStep[];
  /** A duration, so that the expiry does not depend on the poster's clock. */
  expiresInMinutes: number;
  recipientPhone: string | null;
}

export function describeDraft(draft: TaskDraft): TaskDescription {
  const { type, city, pickup, drop, proofType, payPaise, estMinutes, customSteps } = draft;
  const steps = buildSteps(type, proofType, customSteps);
  return { type, city, pickup, drop, steps, proofType, payPaise, estMinutes };
}

/** Returns the reason that `draft` cannot be posted, or null. */
export function getDraftError(draft: TaskDraft): ErrorCode | null {
  const { type, city, pickup, drop, steps, payPaise } = describeDraft(draft);
  if (hasDropPoint(type) !== (drop !== null)) return 'invalid_request';
  if (drop === null && draft.customSteps.some((step) => step.point === 'drop')) {
    return 'invalid_request';
  }
  if (!isInCity(city, pickup) || !isInCity(city, drop ?? pickup)) return 'point_outside_city';
  if (steps.length > MAX_STEP_COUNT) return 'too_many_steps';
  return getTaskPayError(payPaise);
}

export function createOpenTask(
  draft: TaskDraft,
  origin: Pick<Task, 'id' | 'createdBy' | 'createdAt'>,
): Task {
  return {
    ...origin,
    ...describeDraft(draft),
    requiredSkill: draft.type,
    status: 'open',
    assignedWorkerId: null,
    recipientPhone: draft.recipientPhone,
    unsafeSkipCount: 0,
    rejectReason: null,
    cancellation: null,
    expiresAt: addMilliseconds(origin.createdAt, draft.expiresInMinutes * MINUTE_MS),
    acceptedAt: null,
    overdueAt: null,
    submittedAt: null,
    closedAt: null,
  };
}
