import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import type { Task } from '@/domain/task';
import type { Settlement } from '@/domain/withdrawal';
import type { PayoutBehavior } from '@/test/fakes/payout-gateway';
import {
  buildProofRequest,
  createTaskAwaitingProof,
  payoutGateway,
  type TestUser,
} from '@/test/support';

import { acquireLock, BANK_RETURN, PAYMENT, runWithdrawalRetry } from './withdrawals';

export type SendRequest = () => Promise<unknown>;

export interface Scenario {
  worker: TestUser;
  reviewer: TestUser;
  photoKey: string;
  tasks: Task[];
  tasksInReview: Task[];
  withdrawalIds: string[];
  sentRequests: SendRequest[];
}

/** An action uses only the parameters that its `type` needs. `index` selects an earlier item. */
export interface Action {
  type: keyof typeof REQUEST_BUILDERS;
  amountPaise: number;
  index: number;
  outcome: PayoutBehavior['outcome'];
  settlement: Settlement;
}

type RequestBuilder = (
  scenario: Scenario,
  action: Omit<Action, 'type'>,
) => Promise<SendRequest | undefined>;

/** Counts from the end, so that a small `index` selects a recent item. */
function selectItem<T>(items: T[], index: number) {
  return items[items.length - 1 - (index % items.length)];
}

function defineProof(needsReview: boolean): RequestBuilder {
  return async ({ worker, photoKey, tasks, tasksInReview }, { amountPaise }) => {
    const task = await createTaskAwaitingProof(worker, { payPaise: amountPaise });
    tasks.push(task);
    if (needsReview) tasksInReview.push(task);
    const evidence = { kind: 'photo', photoKey, unfinishedReason: null } as const;
    const request = buildProofRequest(task, evidence, needsReview ? { position: null } : {});
    return () => worker.api.submitProof(request);
  };
}

function defineReview(decision: 'approve' | 'reject'): RequestBuilder {
  return async ({ reviewer, tasksInReview }, { index }) => {
    const task = selectItem(tasksInReview, index);
    return (
      task &&
      (() => reviewer.api.reviewProof({ taskId: task.id, decision, reason: 'photo_unclear' }))
    );
  };
}

/** Each resolves to a request that can be sent repeatedly, or to undefined when it has no target. */
export const REQUEST_BUILDERS = {
  completeTask: defineProof(false),
  submitForReview: defineProof(true),
  approveProof: defineReview('approve'),
  rejectProof: defineReview('reject'),

  async adjustBalance({ worker, reviewer, tasks }, { amountPaise, index }) {
    const task = selectItem(tasks, index);
    const request = {
      requestId: randomUUID(),
      workerId: worker.id,
      amountPaise,
      reason: 'extra_waiting',
    };
    return task && (() => reviewer.api.adjustBalance({ ...request, taskId: task.id }));
  },

  async requestWithdrawal({ worker, withdrawalIds }, { amountPaise, outcome }) {
    await payoutGateway.configure({ outcome });
    const request = { requestId: randomUUID(), amountPaise };
    return async () =>
      withdrawalIds.push((await worker.api.requestWithdrawal(request)).withdrawalId);
  },

  async retryWithdrawals(_, { outcome }) {
    await payoutGateway.configure({ outcome });
    return runWithdrawalRetry;
  },

  async settleWithdrawal({ reviewer, withdrawalIds }, { index, settlement }) {
    const withdrawalId = selectItem(withdrawalIds, index);
    if (withdrawalId === undefined) return undefined;
    return async () => {
      // The lock is refused for a paid withdrawal, whose bank return needs none.
      await Promise.allSettled([acquireLock(reviewer, withdrawalId)]);
      return reviewer.api.settleWithdrawal({ withdrawalId, settlement });
    };
  },

  async repeatRequest({ sentRequests }, { index }) {
    return selectItem(sentRequests, index);
  },
} satisfies Record<string, RequestBuilder>;

export const actionArbitrary = fc.record<Action>({
  type: fc.constantFrom(
    ...(Object.keys(REQUEST_BUILDERS) as Action['type'][]),
    'requestWithdrawal',
    'repeatRequest',
  ),
  amountPaise: fc.integer({ min: 8_000, max: 30_000 }),
  index: fc.nat(4),
  outcome: fc.constantFrom(
    'paid',
    'failed',
    'processing',
    'error_before_payment',
    'timeout_after_payment',
  ),
  settlement: fc.constantFrom(PAYMENT, BANK_RETURN),
});
