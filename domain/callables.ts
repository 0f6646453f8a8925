import type { DevicePosition } from './geo';
import type { Language } from './languages';
import type { NameMatch } from './name-match';
import type { PayoutDetails } from './payout-method';
import type { Evidence } from './proof';
import type { SkipReason } from './task';
import type { TaskDraft } from './task-draft';
import type { IdPhotoKeys, IdType } from './verification';
import type { Settlement } from './withdrawal';

export const FUNCTIONS_REGION = 'asia-south1';

/** An instant in the format of `Date.prototype.toISOString`. */
export type IsoDateTime = string;

export type ReviewDecision = { decision: 'approve' } | { decision: 'reject'; reason: string };

export type SmsStatus = 'sent' | 'failed' | 'not_required';

export type ProofResult =
  | { status: 'completed' | 'in_review' | 'cancelled' }
  | { status: 'wrong_code'; remainingAttemptCount: number };

/** What the holder of a withdrawal's lock needs to make the transfer. */
export interface TransferInstructions {
  details: PayoutDetails;
  nameMatch: NameMatch;
  hasMethodChanged: boolean;
}

export type LockResult =
  | ({ status: 'locked' } & TransferInstructions)
  | { status: 'held_by_other'; holderPhone: string | null }
  | { status: 'statement_check_required'; holderPhone: string | null; unlockCount: number };

interface Callable<Request, Response = null> {
  request: Request;
  response: Response;
}

/** The contract of each callable. A client generates `requestId` once per user action. */
export interface Callables {
  requestOtp: Callable<{ phone: string; language?: Language }>;
  verifyOtp: Callable<{ phone: string; code: string; language?: Language }, { token: string }>;

  uploadMedia: Callable<{ base64: string }, { key: string }>;
  getMediaUrl: Callable<{ key: string }, { url: string }>;
  savePayoutMethod: Callable<PayoutDetails>;
  /** A null `idNumber` keeps the number of the previous submission. */
  submitVerification: Callable<
    IdPhotoKeys & { idType: IdType; idNumber: string | null; consentedAt: IsoDateTime }
  >;
  acceptTask: Callable<{ taskId: string }, { status: 'accepted' | 'taken' }>;
  skipTask: Callable<{ taskId: string; reason: SkipReason; at: IsoDateTime }>;
  completeStep: Callable<{ taskId: string; stepIndex: number; doneAt: IsoDateTime }>;
  submitProof: Callable<
    {
      requestId: string;
      taskId: string;
      evidence: Evidence;
      position: DevicePosition | null;
      capturedAt: IsoDateTime;
    },
    ProofResult
  >;
  requestWithdrawal: Callable<{ requestId: string; amountPaise: number }, { withdrawalId: string }>;
  /** A worker sends neither field. A reviewer sends both. */
  requestDeletion: Callable<{ workerId?: string; reason?: string }>;

  /** `submittedAt` names the submission that the reviewer saw. */
  reviewWorker: Callable<{ workerId: string; submittedAt: IsoDateTime } & ReviewDecision>;
  setWorkerSuspension: Callable<{ workerId: string; isSuspended: boolean; reason: string }>;
  postTask: Callable<
    TaskDraft & { requestId: string; proofCode: string | null },
    { taskId: string; smsStatus: SmsStatus }
  >;
  cancelTask: Callable<{ taskId: string; reason: string }>;
  reviewProof: Callable<{ taskId: string } & ReviewDecision>;
  /** `checkedUnlockCount` is the number of removed locks that the reviewer's statement check covers. */
  lockWithdrawal: Callable<{ withdrawalId: string; checkedUnlockCount: number }, LockResult>;
  /** `holderId` names the lock to remove, so that a repeat cannot remove a later reviewer's. */
  unlockWithdrawal: Callable<{ withdrawalId: string; holderId: string; reason: string }>;
  settleWithdrawal: Callable<{ withdrawalId: string; settlement: Settlement }>;
  adjustBalance: Callable<{
    requestId: string;
    taskId: string;
    workerId: string;
    amountPaise: number;
    reason: string;
  }>;
  redirectPayout: Callable<
    { requestId: string; workerId: string; details: PayoutDetails; reason: string },
    { withdrawalId: string }
  >;
  closeTicket: Callable<{ ticketId: string; reply: string }>;
}

export type CallableName = keyof Callables;
export type RequestOf<Name extends CallableName> = Callables[Name]['request'];
export type ResponseOf<Name extends CallableName> = Callables[Name]['response'];
