import {
  collection,
  type CollectionReference,
  type DocumentData,
  type Firestore,
  type FirestoreDataConverter,
} from 'firebase/firestore';

import { type ClientCollections, decodeDocument } from '@/domain/collections';

export function createConverter<T>(): FirestoreDataConverter<T> {
  return {
    toFirestore: (document: unknown) => document as DocumentData,
    fromFirestore: (snapshot) => decodeDocument<T>(snapshot.data({ serverTimestamps: 'estimate' })),
  };
}

export function getCollection<Name extends keyof ClientCollections>(
  firestore: Firestore,
  name: Name,
): CollectionReference<ClientCollections[Name]> {
  return collection(firestore, name).withConverter(createConverter<ClientCollections[Name]>());
}
