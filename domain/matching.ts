import { getDistanceKm } from './geo';
import type { Task, TaskDescription } from './task';
import { getWorkError, type Worker } from './worker';

export const MATCH_RADIUS_KM = 5;
const MAX_DISTANCE_DRIFT_KM = 0.3;

/** Derived data: one document per eligible worker and task. */
export interface Offer extends TaskDescription {
  taskId: string;
  workerId: string;
  /** The straight-line distance from the worker to the pickup. */
  distanceKm: number;
  expiresAt: Date;
}

export interface MatchInput {
  worker: Worker;
  task: Task;
  hasSkipped: boolean;
  now: Date;
}

export function isWorkerAvailable(
  worker: Worker,
): worker is Worker & { lastLocation: NonNullable<Worker['lastLocation']> } {
  return (
    getWorkError(worker) === null &&
    worker.online &&
    worker.activeTaskId === null &&
    worker.lastLocation !== null
  );
}

export function isTaskAvailable(task: Task, now: Date): boolean {
  return task.status === 'open' && task.expiresAt > now;
}

/** The eligibility rule. Returns the offer of `task` to `worker`, or null when ineligible. */
export function matchOffer({ worker, task, hasSkipped, now }: MatchInput): Offer | null {
  if (hasSkipped || !isWorkerAvailable(worker) || !isTaskAvailable(task, now)) return null;
  if (worker.city !== task.city || !worker.skills.includes(task.requiredSkill)) return null;

  const distanceKm = getDistanceKm(worker.lastLocation, task.pickup);
  if (distanceKm > MATCH_RADIUS_KM) return null;

  return {
    taskId: task.id,
    workerId: worker.id,
    distanceKm,
    type: task.type,
    city: task.city,
    pickup: task.pickup,
    drop: task.drop,
    steps: task.steps,
    proofType: task.proofType,
    payPaise: task.payPaise,
    estMinutes: task.estMinutes,
    expiresAt: task.expiresAt,
  };
}

/** Returns a key that is equal for two states of a worker that match the same offers. */
export function getWorkerMatchKey(worker: Worker): string {
  if (!isWorkerAvailable(worker)) return 'unavailable';
  const { city, skills, lastLocation } = worker;
  return JSON.stringify([city, skills, lastLocation.lat, lastLocation.lng]);
}

export function hasDistanceDrifted(storedKm: number, currentKm: number): boolean {
  return Math.abs(storedKm - currentKm) >= MAX_DISTANCE_DRIFT_KM;
}

/** Returns `offers` by descending pay per minute, then by ascending distance. */
export function sortOffers(offers: Offer[]): Offer[] {
  return [...offers].sort(
    (left, right) =>
      right.payPaise / right.estMinutes - left.payPaise / left.estMinutes ||
      left.distanceKm - right.distanceKm,
  );
}
