import { isTransientError } from '@/domain/errors';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { getErrorCode } from '../errors';

import type { ActionOutcome, OutboxAction } from './actions';
import { dequeueAction, type OutboxStore } from './store';
import type { Transport } from './transport';

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

export interface Sender {
  /** Sends the queue without waiting for the next scheduled retry. */
  flush(): void;
  stop(): void;
}

/** Resolves to a final outcome, and rejects when `action` should be sent again. */
async function requestOutcome(transport: Transport, action: OutboxAction): Promise<ActionOutcome> {
  try {
    return await transport.sendAction(action);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (isTransientError(errorCode)) throw error;
    return { status: 'refused', errorCode };
  }
}

/** Sends the actions in `store` one at a time, in order, with exponential backoff. */
export function startSender(store: OutboxStore, transport: Transport): Sender {
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function deliverAction(action: OutboxAction): Promise<void> {
    const outcome = await requestOutcome(transport, action);
    // After sign-out, the request may have carried the next user's token. The action stays queued.
    if (isStopped) return;
    await dequeueAction(store, { action, outcome });
    // The action is delivered even when its file cannot be deleted.
    await transport.releaseAction(action).catch(() => null);
  }

  function continueSending(): void {
    isSending = false;
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    sendNextAction();
  }

  function scheduleRetry(error: unknown): void {
    isSending = false;
    if (isStopped) return;
    void store.updateState({ retryErrorCode: getErrorCode(error) });
    retryTimer = setTimeout(sendNextAction, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function sendNextAction(): void {
    const { queue, heldActionId } = store.getState();
    const [action] = queue;
    if (!action || action.id === heldActionId || isSending || isStopped) return;
    clearTimeout(retryTimer);
    isSending = true;
    deliverAction(action).then(continueSending, scheduleRetry);
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.queue !== previousState.queue) sendNextAction();
  });
  sendNextAction();

  return {
    flush() {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      sendNextAction();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
