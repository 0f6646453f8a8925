import { type Coordinates, type DevicePosition, getDistanceKm } from './geo';
import { getTaskPoint, type TaskDescription } from './task';

export const MAX_CODE_ATTEMPTS = 3;
const MAX_PROOF_DISTANCE_KM = 0.3;

export const UNFINISHED_REASONS = ['shop_closed', 'recipient_absent', 'no_code'] as const;
export type UnfinishedReason = (typeof UNFINISHED_REASONS)[number];

/** The reason that a proof needs a reviewer. */
export type ProofFlag =
  'too_far' | 'no_location' | 'mocked_location' | 'wrong_code' | UnfinishedReason;

export type Evidence =
  | { kind: 'code'; codeHash: string }
  /** With `unfinishedReason`, the photo shows why the task could not be finished. */
  | { kind: 'photo'; photoKey: string; unfinishedReason: UnfinishedReason | null };

/** A task has at most one proof, whose document ID is `taskId`. */
export interface Proof {
  taskId: string;
  workerId: string;
  photoKey: string | null;
  codeEntered: boolean;
  lat: number | null;
  lng: number | null;
  /** The device's time. */
  capturedAt: Date;
  receivedAt: Date;
  flag: ProofFlag | null;
  status: 'pending' | 'accepted' | 'rejected';
  reason: string | null;
  reviewedBy: string | null;
  reviewedAt: Date | null;
}

export function isUnfinishedReport(evidence: Evidence): boolean {
  return evidence.kind === 'photo' && evidence.unfinishedReason !== null;
}

/** Returns the text whose SHA-256 is a task's `proofCodeHash`. */
export function getProofCodeHashInput(taskId: string, code: string): string {
  return `${taskId}:${code}`;
}

export function getProofDistanceKm(task: TaskDescription, capturePoint: Coordinates): number {
  return getDistanceKm(capturePoint, getTaskPoint(task, 'drop'));
}

/** Returns the reason that a photo taken at `position` needs a reviewer, or null. */
export function getPhotoFlag(
  task: TaskDescription,
  position: DevicePosition | null,
): ProofFlag | null {
  if (position === null) return 'no_location';
  if (position.isMocked) return 'mocked_location';
  return getProofDistanceKm(task, position) > MAX_PROOF_DISTANCE_KM ? 'too_far' : null;
}
