import type { ErrorCode } from '@/domain/errors';
import { MAX_STEP_COUNT } from '@/domain/task-steps';

import { openPersistedStore, type PersistedStore } from '../storage';
import type { OutboxAction, SentAction } from './actions';

// Covers every action of one task.
const MAX_SENT_ACTION_COUNT = 2 * MAX_STEP_COUNT;

export interface OutboxState {
  /** Oldest first. */
  queue: OutboxAction[];
  /** The latest answered actions. A response can arrive long before the task's next snapshot. */
  sentActions: SentAction[];
  /** The latest refusal that the worker has not dismissed. */
  refusal: ErrorCode | null;
}

export type OutboxStore = PersistedStore<OutboxState>;

/** The outbox is not a cache: it remains after sign-out, for the same worker's next sign-in. */
export function openOutbox(workerId: string): Promise<OutboxStore> {
  return openPersistedStore<OutboxState>(`outbox:${workerId}`, {
    queue: [],
    sentActions: [],
    refusal: null,
  });
}

export function enqueueAction(store: OutboxStore, action: OutboxAction): Promise<void> {
  return store.updateState({ queue: [...store.getState().queue, action] });
}

export function dequeueAction(store: OutboxStore, sentAction: SentAction): Promise<void> {
  const { queue, sentActions, refusal } = store.getState();
  const { action, outcome } = sentAction;
  return store.updateState({
    queue: queue.filter(({ id }) => id !== action.id),
    sentActions: [...sentActions, sentAction].slice(-MAX_SENT_ACTION_COUNT),
    refusal: outcome.status === 'refused' ? outcome.errorCode : refusal,
  });
}
