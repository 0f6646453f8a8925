import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
  getFirestore,
  GrpcStatus,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { type ClientCollections, decodeDocument } from '@/domain/collections';
import { AppError } from '@/domain/errors';
import type { Offer } from '@/domain/matching';

import { hasErrorCode } from './has-error-code';
import type { ServerCollections } from './server-collections';

type Collections = ClientCollections & ServerCollections;
export type CollectionName = keyof Collections;

function createConverter<T>(): FirestoreDataConverter<T> {
  return {
    toFirestore: (document: unknown) => document as DocumentData,
    fromFirestore: (snapshot) => decodeDocument<T>(snapshot.data()),
  };
}

export function getCollection<Name extends CollectionName>(
  name: Name,
): CollectionReference<Collections[Name]> {
  return getFirestore().collection(name).withConverter(createConverter<Collections[Name]>());
}

export function getRef<Name extends CollectionName>(
  name: Name,
  id: string,
): DocumentReference<Collections[Name]> {
  return getCollection(name).doc(id);
}

export function queryByWorker<Name extends CollectionName>(
  name: Name,
  workerId: string,
): Query<Collections[Name]> {
  return getCollection(name).where('workerId', '==', workerId);
}

export function getOffersCollection(workerId: string): CollectionReference<Offer> {
  return getRef('workers', workerId).collection('offers').withConverter(createConverter<Offer>());
}

export function queryOffersByTask(taskId: string): Query<Offer> {
  return getFirestore()
    .collectionGroup('offers')
    .where('taskId', '==', taskId)
    .withConverter(createConverter<Offer>());
}

export function runTransaction<T>(update: (transaction: Transaction) => Promise<T>): Promise<T> {
  return getFirestore().runTransaction(update);
}

/** Resolves to the document at `ref`, or to null. */
export async function findDocument<T>(
  ref: DocumentReference<T>,
  transaction?: Transaction,
): Promise<T | null> {
  const snapshot = await (transaction ? transaction.get(ref) : ref.get());
  return snapshot.data() ?? null;
}

function requireDocument<T>(ref: DocumentReference<T>, document: T | null): T {
  if (document === null) throw new AppError('not_found', `document ${ref.path} does not exist`);
  return document;
}

/** Resolves to the document at `ref`, or rejects with `not_found`. */
export async function readDocument<T>(
  ref: DocumentReference<T>,
  transaction?: Transaction,
): Promise<T> {
  return requireDocument(ref, await findDocument(ref, transaction));
}

interface OptionalRef<T> {
  optionalRef: DocumentReference<T>;
}

type BatchRef = DocumentReference<unknown> | OptionalRef<unknown>;
type DocumentOf<Ref> =
  Ref extends OptionalRef<infer T> ? T | null : Ref extends DocumentReference<infer T> ? T : never;
type DocumentsOf<Refs> = { [Index in keyof Refs]: DocumentOf<Refs[Index]> };

/** Makes `readBatch` return null when the document at `ref` is missing. */
export function allowMissing<T>(ref: DocumentReference<T>): OptionalRef<T> {
  return { optionalRef: ref };
}

/**
 * `readDocument` for several `refs` in one round trip. In a transaction, concurrent single reads
 * take two, because the SDK sends the first one alone.
 */
export async function readBatch<const Refs extends BatchRef[]>(
  reader: Transaction | Firestore,
  refs: Refs,
): Promise<DocumentsOf<Refs>> {
  const snapshots = await reader.getAll(
    ...refs.map((ref) => ('optionalRef' in ref ? ref.optionalRef : ref)),
  );
  return refs.map((ref, index) => {
    const document = snapshots[index]?.data() ?? null;
    return 'optionalRef' in ref ? document : requireDocument(ref, document);
  }) as DocumentsOf<Refs>;
}

export async function readDocuments<T>(query: Query<T>, transaction?: Transaction): Promise<T[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Applies `fields` unless the document changed after `snapshot`. Resolves to whether it did. */
export async function updateIfUnchanged<T>(
  snapshot: QueryDocumentSnapshot<T>,
  fields: Partial<T> & DocumentData,
): Promise<boolean> {
  try {
    await snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime });
    return true;
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION)) return false;
    throw error;
  }
}

export async function deleteDocuments(query: Query<unknown>): Promise<void> {
  const snapshot = await query.select().get();
  await Promise.all(snapshot.docs.map((document) => document.ref.delete()));
}
