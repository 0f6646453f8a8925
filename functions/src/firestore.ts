import { type ClientCollections, decodeDocument } from '@/domain/collections';
import { AppError } from '@/domain/errors';
import type { Offer } from '@/domain/matching';
import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type FirestoreDataConverter,
  getFirestore,
  GrpcStatus,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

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

/** Resolves to the document at `ref`, or rejects with `not_found`. */
export async function readDocument<T>(
  ref: DocumentReference<T>,
  transaction?: Transaction,
): Promise<T> {
  const document = await findDocument(ref, transaction);
  if (document === null) throw new AppError('not_found', `document ${ref.path} does not exist`);
  return document;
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
