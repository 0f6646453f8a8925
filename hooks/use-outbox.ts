import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';
import { useWorkerSession } from '@/context/worker-session';
import { startSender } from '@/lib/outbox/sender';
import type { OutboxState } from '@/lib/outbox/store';
import { getTaskProgress, type TaskProgress } from '@/lib/outbox/task-progress';
import { createTransport } from '@/lib/outbox/transport';

export function useOutboxState(): OutboxState {
  return useStore(useWorkerSession().outbox);
}

/** Sends the outbox while the worker is signed in. */
export function useOutboxSender(): void {
  const { firebase, files, network } = useServices();
  const { outbox } = useWorkerSession();

  useEffect(() => {
    const sender = startSender(outbox, createTransport(firebase.functions, files));
    function flushOutboxIfReady(isReady: boolean): void {
      if (isReady) sender.flush();
    }
    const cleanups = [
      sender.stop,
      network.watchConnection(flushOutboxIfReady),
      focusManager.subscribe(flushOutboxIfReady),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [outbox, firebase, files, network]);
}

/** Returns the task that the worker holds, with unsent actions applied, or null. */
export function useActiveTask(): TaskProgress | null {
  const { latestTask } = useWorkerSession();
  const outboxState = useOutboxState();
  return latestTask && getTaskProgress(latestTask, outboxState);
}
