import type { CallableName } from '@/domain/callables';

import { requestOtp } from './auth/request-otp';
import { verifyOtp } from './auth/verify-otp';
import type { CallableHandler } from './callable';
import { redirectPayout } from './deletion/redirect-payout';
import { requestDeletion } from './deletion/request-deletion';
import { getMediaUrl } from './media/get-media-url';
import { uploadMedia } from './media/upload-media';
import { closeTicket } from './support/close-ticket';
import { acceptTask } from './tasks/accept-task';
import { cancelTask } from './tasks/cancel-task';
import { completeStep } from './tasks/complete-step';
import { postTask } from './tasks/post-task';
import { reviewProof } from './tasks/review-proof';
import { skipTask } from './tasks/skip-task';
import { submitProof } from './tasks/submit-proof';
import { adjustBalance } from './wallet/adjust-balance';
import { lockWithdrawal } from './wallet/lock-withdrawal';
import { requestWithdrawal } from './wallet/request-withdrawal';
import { settleWithdrawal } from './wallet/settle-withdrawal';
import { unlockWithdrawal } from './wallet/unlock-withdrawal';
import { reviewWorker } from './workers/review-worker';
import { savePayoutMethod } from './workers/save-payout-method';
import { setWorkerSuspension } from './workers/set-worker-suspension';
import { submitVerification } from './workers/submit-verification';

export const CALLABLE_HANDLERS: { [Name in CallableName]: CallableHandler<Name> } = {
  requestOtp,
  verifyOtp,
  uploadMedia,
  getMediaUrl,
  savePayoutMethod,
  submitVerification,
  acceptTask,
  skipTask,
  completeStep,
  submitProof,
  requestWithdrawal,
  requestDeletion,
  reviewWorker,
  setWorkerSuspension,
  postTask,
  cancelTask,
  reviewProof,
  lockWithdrawal,
  unlockWithdrawal,
  settleWithdrawal,
  adjustBalance,
  redirectPayout,
  closeTicket,
};
