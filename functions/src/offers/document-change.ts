import type { Change, DocumentSnapshot, FirestoreEvent } from 'firebase-functions/firestore';

import { decodeDocument } from '@/domain/collections';

/** Events arrive late, twice and out of order: a change only decides whether to reconcile. */
export interface DocumentChange<T> {
  id: string;
  before: T | null;
  after: T | null;
}

function decodeSnapshot<T>(snapshot: DocumentSnapshot | undefined): T | null {
  const snapshotData = snapshot?.data();
  return snapshotData ? decodeDocument<T>(snapshotData) : null;
}

export function decodeChange<T>({
  params,
  data,
}: FirestoreEvent<Change<DocumentSnapshot> | undefined, { id: string }>): DocumentChange<T> {
  return {
    id: params.id,
    before: decodeSnapshot(data?.before),
    after: decodeSnapshot(data?.after),
  };
}
