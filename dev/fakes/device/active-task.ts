import { onAuthStateChanged } from 'firebase/auth';
import { collection, onSnapshot, query, where } from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { decodeDocument } from '@/domain/collections';
import { isTaskActive, type Task } from '@/domain/task';
import type { FirebaseClient, Unsubscribe } from '@/lib/services';

interface ActiveTaskState {
  task?: Task;
}

export type ActiveTaskStore = StoreApi<ActiveTaskState>;

/** Tracks the signed-in worker's active task, from which the fakes derive the worker's surroundings. */
export function createActiveTaskStore({ auth, firestore }: FirebaseClient): ActiveTaskStore {
  const store = createStore<ActiveTaskState>(() => ({}));
  let unsubscribe: Unsubscribe | undefined;

  onAuthStateChanged(auth, (user) => {
    unsubscribe?.();
    store.setState({ task: undefined });
    if (user === null) return;
    const assignedTasks = query(
      collection(firestore, 'tasks'),
      where('assignedWorkerId', '==', user.uid),
    );
    unsubscribe = onSnapshot(assignedTasks, ({ docs }) => {
      const tasks = docs.map((document) => decodeDocument<Task>(document.data()));
      store.setState({ task: tasks.find(isTaskActive) });
    });
  });
  return store;
}
