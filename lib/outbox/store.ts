import type { ErrorCode } from '@/domain/errors';
import type { DevicePosition } from '@/domain/geo';
import { MAX_STEP_COUNT } from '@/domain/task-steps';

import { openPersistedStore, type PersistedStore } from '../storage';

import type { OutboxAction, SentAction } from './actions';

// Covers every action of one task.
const MAX_SENT_ACTION_COUNT = 2 * MAX_STEP_COUNT;

export interface OutboxState {
  /** Oldest first. */
  queue: OutboxAction[];
  /** The latest acknowledged actions. A response can arrive long before the task's next snapshot. */
  sentActions: SentAction[];
  /** The latest refusal, until the worker dismisses it or acts again. */
  refusal: ErrorCode | null;
  /** Why the first action in `queue` has to be sent again. */
  retryErrorCode: ErrorCode | null;
  /** A photo that is saved, and is not sent until its position request settles. */
  heldActionId: string | null;
}

export type OutboxStore = PersistedStore<OutboxState>;

/** The outbox is not a cache: it remains after sign-out, for the same worker's next sign-in. */
export function openOutbox(workerId: string): Promise<OutboxStore> {
  const transientState = { retryErrorCode: null, heldActionId: null };
  const emptyState = { queue: [], sentActions: [], refusal: null, ...transientState };
  return openPersistedStore<OutboxState>(`outbox:${workerId}`, emptyState, transientState);
}

export function enqueueAction(store: OutboxStore, action: OutboxAction): Promise<void> {
  return store.updateState({ queue: [...store.getState().queue, action], refusal: null });
}

/** Saves `action` at once, and adds `position` to it later. If the app is killed, it has none. */
export function enqueueWithPosition(
  store: OutboxStore,
  action: OutboxAction,
  position: Promise<DevicePosition | null>,
): Promise<void> {
  void position.then((resolvedPosition) => {
    const queue = store
      .getState()
      .queue.map((queued) =>
        queued.id === action.id ? { ...queued, position: resolvedPosition } : queued,
      );
    return store.updateState({ queue, heldActionId: null });
  });
  return store.updateState({
    queue: [...store.getState().queue, action],
    refusal: null,
    heldActionId: action.id,
  });
}

export function dequeueAction(store: OutboxStore, sentAction: SentAction): Promise<void> {
  const { queue, sentActions, refusal } = store.getState();
  const { action, outcome } = sentAction;
  return store.updateState({
    queue: queue.filter(({ id }) => id !== action.id),
    sentActions: [...sentActions, sentAction].slice(-MAX_SENT_ACTION_COUNT),
    refusal: outcome.status === 'refused' ? outcome.errorCode : refusal,
    retryErrorCode: null,
  });
}
