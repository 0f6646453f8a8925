import type { CityId } from './cities';
import type { ErrorCode } from './errors';
import type { Coordinates } from './geo';
import type { Language } from './languages';
import type { StaffAction } from './staff';
import type { TaskType } from './task';
import { type CalendarDate, getIndiaDate, HOUR_MS, isCalendarDate } from './time';

export const VEHICLES = ['none', 'bicycle', 'two_wheeler'] as const;
export type Vehicle = (typeof VEHICLES)[number];

export type WorkerStatus = 'draft' | 'pending_review' | 'approved' | 'rejected' | 'suspended';

export interface Worker {
  /** Equal to `authUserId`. */
  id: string;
  authUserId: string;
  /** Ten digits, with no country code. */
  phone: string;
  name: string | null;
  dob: CalendarDate | null;
  city: CityId | null;
  skills: TaskType[];
  vehicle: Vehicle;
  language: Language;
  status: WorkerStatus;
  rejectReason: string | null;
  /** Suspensions and reinstatements, oldest first. */
  suspensionHistory: (StaffAction & { isSuspended: boolean })[];
  online: boolean;
  lastLocation: (Coordinates & { at: Date }) | null;
  /** When `setIdleWorkersOffline` last set this worker offline. */
  idleOfflineAt: Date | null;
  pushToken: string | null;
  activeTaskId: string | null;
  payoutMethodId: string | null;
  submittedAt: Date | null;
  deletionRequestedAt: Date | null;
  createdAt: Date;
}

const MIN_AGE_YEARS = 18;
const MAX_AGE_YEARS = 100;
export const IDLE_TIMEOUT_MS = 2 * HOUR_MS;

export function createDraftWorker(
  account: Pick<Worker, 'id' | 'phone' | 'language' | 'createdAt'>,
): Worker {
  return {
    ...account,
    authUserId: account.id,
    name: null,
    dob: null,
    city: null,
    skills: [],
    vehicle: 'none',
    status: 'draft',
    rejectReason: null,
    suspensionHistory: [],
    online: false,
    lastLocation: null,
    idleOfflineAt: null,
    pushToken: null,
    activeTaskId: null,
    payoutMethodId: null,
    submittedAt: null,
    deletionRequestedAt: null,
  };
}

/** Returns the completed years between `dob` and the date in Asia/Kolkata at `now`. */
export function getAgeYears(dob: CalendarDate, now: Date): number {
  const today = getIndiaDate(now);
  const yearDifference = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < dob.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

export function getDobError(dob: CalendarDate, now: Date): ErrorCode | null {
  if (!isCalendarDate(dob) || getAgeYears(dob, now) > MAX_AGE_YEARS) return 'dob_invalid';
  return getAgeYears(dob, now) < MIN_AGE_YEARS ? 'under_age' : null;
}

export function hasProfileDetails(
  worker: Worker,
): worker is Worker & { name: string; dob: CalendarDate; city: CityId } {
  const { name, dob, city, skills } = worker;
  return name !== null && dob !== null && city !== null && skills.length > 0;
}

/** Returns the reason that `worker` can no longer edit and submit an application, or null. */
export function getApplicationError(worker: Worker): ErrorCode | null {
  if (worker.deletionRequestedAt !== null) return 'deletion_requested';
  if (worker.status !== 'draft' && worker.status !== 'rejected') return 'profile_already_submitted';
  return null;
}

/** Returns the reason that `worker` cannot go online or accept a task, or null. */
export function getWorkError(worker: Worker): ErrorCode | null {
  if (worker.deletionRequestedAt !== null) return 'deletion_requested';
  return worker.status === 'approved' ? null : 'worker_not_approved';
}

/** Returns whether a reviewer has approved `worker`, who may since have been suspended. */
export function isVerified(worker: Worker): boolean {
  return worker.status === 'approved' || worker.status === 'suspended';
}

/** Returns whether `worker` has stayed offline since `setIdleWorkersOffline` acted. */
export function isIdleOffline({ online, idleOfflineAt, lastLocation }: Worker): boolean {
  if (online || idleOfflineAt === null || lastLocation === null) return false;
  return idleOfflineAt > lastLocation.at;
}

export type AccountState = WorkerStatus | 'deleting';

export function getAccountState(worker: Worker): AccountState {
  return worker.deletionRequestedAt === null ? worker.status : 'deleting';
}

/** Returns the reason for the current rejection or suspension of `worker`, or null. */
export function getStatusReason({
  status,
  rejectReason,
  suspensionHistory,
}: Worker): string | null {
  return status === 'suspended' ? (suspensionHistory.at(-1)?.reason ?? null) : rejectReason;
}
