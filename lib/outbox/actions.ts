import { randomUUID } from 'expo-crypto';

import type { IsoDateTime, ProofResult } from '@/domain/callables';
import type { ErrorCode } from '@/domain/errors';
import type { DevicePosition } from '@/domain/geo';
import type { UnfinishedReason } from '@/domain/proof';
import type { SkipReason } from '@/domain/task';

export type ActionDetails =
  | { kind: 'step'; stepIndex: number }
  | { kind: 'skip'; reason: SkipReason }
  | { kind: 'code'; codeHash: string; position: DevicePosition | null }
  | { kind: 'photo'; unfinishedReason: UnfinishedReason | null; position: DevicePosition | null };

export type OutboxAction = ActionDetails & {
  /** Also the `requestId` of a proof. */
  id: string;
  taskId: string;
  /** When the worker acted, on the device's clock. */
  at: IsoDateTime;
};

export type ActionOutcome =
  { status: 'stored' } | { status: 'refused'; errorCode: ErrorCode } | ProofResult;

export interface SentAction {
  action: OutboxAction;
  outcome: ActionOutcome;
}

export function createAction(
  taskId: string,
  details: ActionDetails,
  at = new Date(),
): OutboxAction {
  return { ...details, id: randomUUID(), taskId, at: at.toISOString() };
}

/** The name is relative, because iOS moves the document directory when the app is updated. */
export function getPhotoFileName(action: OutboxAction): string {
  return `proof-${action.id}.jpg`;
}
