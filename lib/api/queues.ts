import {
  type Firestore,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import type { SupportTicket } from '@/domain/support-ticket';
import type { Task } from '@/domain/task';
import { OPEN_WITHDRAWAL_STATUSES, type Withdrawal } from '@/domain/withdrawal';
import type { Worker } from '@/domain/worker';

import { getCollection } from './firestore';
import type { ListQuery } from './listeners';

export interface QueueItems {
  profiles: Worker;
  proofs: Task;
  withdrawals: Withdrawal;
  tickets: SupportTicket;
  overdue: Task;
}

export type QueueName = keyof QueueItems;
/** The queues in which a decision removes the item. */
export type DecisionQueueName = Exclude<QueueName, 'overdue'>;

const QUEUE_BUILDERS: { [Name in QueueName]: ListQuery<QueueItems[Name]>['build'] } = {
  profiles: (firestore) =>
    query(
      getCollection(firestore, 'workers'),
      where('status', '==', 'pending_review'),
      orderBy('submittedAt'),
    ),
  proofs: (firestore) =>
    query(
      getCollection(firestore, 'tasks'),
      where('status', '==', 'submitted'),
      orderBy('submittedAt'),
    ),
  withdrawals: (firestore) =>
    query(
      getCollection(firestore, 'withdrawals'),
      where('status', 'in', OPEN_WITHDRAWAL_STATUSES),
      orderBy('createdAt'),
    ),
  tickets: (firestore) =>
    query(
      getCollection(firestore, 'supportTickets'),
      where('status', '==', 'open'),
      orderBy('createdAt'),
    ),
  overdue: (firestore) =>
    query(
      getCollection(firestore, 'tasks'),
      where('overdueAt', '<=', new Date()),
      orderBy('overdueAt'),
    ),
};

/** Oldest first. */
export function queryQueue<Name extends QueueName>(name: Name): ListQuery<QueueItems[Name]> {
  return { key: ['queue', name], build: QUEUE_BUILDERS[name] };
}

export async function fetchQueueCount(firestore: Firestore, name: QueueName): Promise<number> {
  return (await getCountFromServer(queryQueue(name).build(firestore))).data().count;
}

/** Resolves to the oldest item other than `currentId` that any reviewer can take, or to null. */
export async function fetchNextItemId(
  firestore: Firestore,
  name: DecisionQueueName,
  currentId: string,
): Promise<string | null> {
  const constraints =
    name === 'withdrawals' ? [where('lock', '==', null), where('redirection', '==', null)] : [];
  const { docs } = await getDocsFromServer(
    query(queryQueue(name).build(firestore), ...constraints, limit(2)),
  );
  return docs.find(({ id }) => id !== currentId)?.id ?? null;
}
