/**
 * Before the first server snapshot, Firestore emits from an empty in-memory cache and
 * reports existing documents as missing. These listeners emit nothing before that snapshot.
 */
import { doc, type Firestore, limit, onSnapshot, type Query, query } from 'firebase/firestore';
import pTimeout from 'p-timeout';

import type { ClientCollections } from '@/domain/collections';

import type { Unsubscribe } from '../services';

import { getCollection } from './firestore';

export interface Listener<T> {
  /** Identifies the data in the query cache. */
  key: unknown[];
  subscribe(
    firestore: Firestore,
    onData: (data: T) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
}

export interface ListQuery<T> {
  key: unknown[];
  build(firestore: Firestore): Query<T>;
}

export interface Page<T> {
  items: T[];
  hasMore: boolean;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function createDocumentListener<Name extends keyof ClientCollections>(
  name: Name,
  id: string,
): Listener<ClientCollections[Name] | null> {
  return {
    key: [name, id],
    subscribe(firestore, onData, onError) {
      let hasSynced = false;
      return onSnapshot(doc(getCollection(firestore, name), id), LISTEN_OPTIONS, {
        error: onError,
        next(snapshot) {
          hasSynced ||= !snapshot.metadata.fromCache;
          // An unsent write is lost on a restart, so it is neither shown nor persisted.
          if (hasSynced && !snapshot.metadata.hasPendingWrites) onData(snapshot.data() ?? null);
        },
      });
    },
  };
}

/** An unchanged document keeps its object identity, so that its row is not rendered again. */
export function createListListener<T>({ key, build }: ListQuery<T>): Listener<T[]> {
  return {
    key,
    subscribe(firestore, onData, onError) {
      let hasSynced = false;
      let documents = new Map<string, T>();
      return onSnapshot(build(firestore), LISTEN_OPTIONS, {
        error: onError,
        next(snapshot) {
          snapshot.docChanges().forEach((change) => documents.delete(change.doc.id));
          documents = new Map(
            snapshot.docs.map((document) => [
              document.id,
              documents.get(document.id) ?? document.data(),
            ]),
          );
          hasSynced ||= !snapshot.metadata.fromCache;
          if (hasSynced) onData([...documents.values()]);
        },
      });
    },
  };
}

export function createPageListener<T>(
  { key, build }: ListQuery<T>,
  itemLimit: number,
): Listener<Page<T>> {
  const listener = createListListener({
    key,
    build: (firestore) => query(build(firestore), limit(itemLimit)),
  });
  return {
    key: [...key, itemLimit],
    subscribe: (firestore, onData, onError) =>
      listener.subscribe(
        firestore,
        (items) => onData({ items, hasMore: items.length === itemLimit }),
        onError,
      ),
  };
}

export function createFirstItemListener<T>(listQuery: ListQuery<T>): Listener<T | null> {
  return {
    key: [...listQuery.key, 'first'],
    subscribe: (firestore, onData, onError) =>
      createPageListener(listQuery, 1).subscribe(
        firestore,
        ({ items }) => onData(items[0] ?? null),
        onError,
      ),
  };
}

/** Subscribes until `listener` emits data that `isExpected` accepts, and resolves to that data. */
export function waitForData<T>(
  firestore: Firestore,
  listener: Listener<T>,
  timeoutMs: number,
  isExpected: (data: T) => boolean = () => true,
): Promise<T> {
  let unsubscribe: Unsubscribe;
  const expectedData = new Promise<T>((resolve, reject) => {
    unsubscribe = listener.subscribe(
      firestore,
      (data) => isExpected(data) && resolve(data),
      reject,
    );
  });
  return pTimeout(expectedData, {
    milliseconds: timeoutMs,
    message: `listener ${listener.key.join('/')} emitted no expected data in ${timeoutMs} ms`,
  }).finally(() => unsubscribe());
}
