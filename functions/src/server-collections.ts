import type { SmsStatus } from '@/domain/callables';
import type { PayoutDetails } from '@/domain/payout-method';
import type { StaffAction } from '@/domain/staff';

export interface OtpChallenge {
  /** Null once the code has signed in. */
  codeHash: string | null;
  attemptCount: number;
  sentAt: Date;
  expiresAt: Date;
}

export interface RateLimitWindow {
  eventTimes: Date[];
  expiresAt: Date;
}

export interface TaskSecret {
  proofCodeHash: string;
  /** The `requestId` of each wrong attempt, so that a repeated request uses no further attempt. */
  wrongRequestIds: string[];
  smsStatus: SmsStatus;
}

export interface Upload {
  workerId: string;
  purpose: 'identity' | 'proof';
  isStored: boolean;
}

export interface DeletionRequest {
  workerId: string;
  state: 'requested' | 'deactivating' | 'deactivated' | 'completed';
  requestedAt: Date;
  /** Null when the worker made the request. */
  staffAction: StaffAction | null;
}

/** The document type of each collection that no client can read. */
export interface ServerCollections {
  otpChallenges: OtpChallenge;
  rateLimits: RateLimitWindow;
  taskSecrets: TaskSecret;
  /** One document per task whose `task_nearby` pushes were attempted. */
  taskAnnouncements: { expiresAt: Date };
  uploads: Upload;
  media: { bytes: Buffer };
  idNumberHashes: { hash: string };
  fundAccounts: { workerId: string; details: PayoutDetails };
  deletionRequests: DeletionRequest;
  revokedReviewers: { revokedAt: Date };
}
