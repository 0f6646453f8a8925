import { doc, getDoc } from 'firebase/firestore';

import type { ReviewDecision } from '@/domain/callables';
import type { TestUser } from '@/test/support';

/** Reads the worker's current submission as `reviewer`, and decides on it. */
export async function reviewProfile(
  reviewer: TestUser,
  worker: { id: string },
  decision: ReviewDecision,
) {
  const verification = await getDoc(doc(reviewer.firestore, 'verifications', worker.id));
  const submittedAt = verification.get('submittedAt').toDate().toISOString();
  return reviewer.api.reviewWorker({ workerId: worker.id, submittedAt, ...decision });
}
