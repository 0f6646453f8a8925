import type { CityId } from './cities';
import type { ErrorCode } from './errors';
import type { Coordinates } from './geo';
import type { StaffAction } from './staff';

export const TASK_TYPES = ['delivery', 'pickup_drop', 'buy_deliver', 'queue', 'photo'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const PROOF_TYPES = ['photo', 'code'] as const;
export type ProofType = (typeof PROOF_TYPES)[number];

export const TASK_STATUSES = [
  'open',
  'accepted',
  'in_progress',
  'submitted',
  'completed',
  'rejected',
  'cancelled',
  'expired',
] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const SKIP_REASONS = ['unsafe', 'too_far', 'other'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const POINT_NAMES = ['pickup', 'drop'] as const;
export type PointName = (typeof POINT_NAMES)[number];

export interface TaskPoint extends Coordinates {
  /** The address, with a landmark. */
  label: string;
}

export type StepTemplateId =
  | 'go_to_pickup'
  | 'go_to_shop'
  | 'go_to_location'
  | 'go_to_drop'
  | 'collect_parcel'
  | 'collect_item'
  | 'collect_prepaid_order'
  | 'hand_over'
  | 'join_queue'
  | 'wait_for_turn'
  | 'take_photo'
  | 'enter_code';

export type StepDefinition = { kind: 'arrive' | 'action' | 'proof'; point: PointName } & (
  { isCustom: false; text: StepTemplateId } | { isCustom: true; text: string }
);

export type Step = StepDefinition & {
  index: number;
  /** The device's time. No rule depends on it. */
  doneAt: Date | null;
  /** The server's time. */
  receivedAt: Date | null;
};

/** The part of a task that is fixed at posting and that a worker sees before accepting. */
export interface TaskDescription {
  type: TaskType;
  city: CityId;
  pickup: TaskPoint;
  drop: TaskPoint | null;
  steps: Step[];
  proofType: ProofType;
  payPaise: number;
  estMinutes: number;
}

export interface Task extends TaskDescription {
  id: string;
  requiredSkill: TaskType;
  status: TaskStatus;
  assignedWorkerId: string | null;
  /** Null once the task is neither open nor active. */
  recipientPhone: string | null;
  unsafeSkipCount: number;
  rejectReason: string | null;
  cancellation: StaffAction | null;
  createdBy: string;
  createdAt: Date;
  expiresAt: Date;
  acceptedAt: Date | null;
  /** When an active task has taken twice its `estMinutes`. Null unless the task is active. */
  overdueAt: Date | null;
  submittedAt: Date | null;
  closedAt: Date | null;
}

export interface Skip {
  workerId: string;
  taskId: string;
  reason: SkipReason;
  wasAccepted: boolean;
  /** The device's time. */
  at: Date;
  receivedAt: Date;
  /** Lets matching read only the skips of tasks that can still be offered. */
  taskExpiresAt: Date;
}

export const MIN_TASK_PAY_PAISE = 1_000;
export const MAX_TASK_PAY_PAISE = 1_000_000;
export const MAX_EXPIRY_MINUTES = 7 * 24 * 60;

export function getTaskPayError(payPaise: number): ErrorCode | null {
  return payPaise < MIN_TASK_PAY_PAISE || payPaise > MAX_TASK_PAY_PAISE ? 'pay_out_of_range' : null;
}

export function hasDropPoint(type: TaskType): boolean {
  return type !== 'queue' && type !== 'photo';
}

/** Returns the named point of `task`. A task with no drop takes place at its pickup. */
export function getTaskPoint(task: TaskDescription, pointName: PointName): TaskPoint {
  return task[pointName] ?? task.pickup;
}

export function isTaskActive({ status }: Task): boolean {
  return status === 'accepted' || status === 'in_progress';
}

export function isTaskCancellable(task: Task): boolean {
  return task.status === 'open' || isTaskActive(task);
}

/** After an `action` step, the worker may be carrying the customer's goods. */
export function mayHoldGoods({ steps }: Task): boolean {
  return steps.some((step) => step.kind === 'action' && step.doneAt !== null);
}

/** Returns the reason that staff gave for cancelling or rejecting `task`, or null. */
export function getClosingReason(task: Task): string | null {
  return task.cancellation?.reason ?? task.rejectReason;
}

export function getLastEventTime(task: Task): Date {
  return task.closedAt ?? task.submittedAt ?? task.acceptedAt ?? task.createdAt;
}
