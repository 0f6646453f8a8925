import {
  type CollectionName,
  findDocument,
  getCollection,
  getOffersCollection,
  getRef,
  readDocument,
  readDocuments,
} from '@/functions/src/firestore';

/** Rejects when the document does not exist. */
export function readById<Name extends CollectionName>(name: Name, id: string) {
  return readDocument(getRef(name, id));
}

/** Resolves to null when the document does not exist. */
export function findById<Name extends CollectionName>(name: Name, id: string) {
  return findDocument(getRef(name, id));
}

export function readCollection<Name extends CollectionName>(name: Name) {
  return readDocuments(getCollection(name));
}

export function readOffers(worker: { id: string }) {
  return readDocuments(getOffersCollection(worker.id));
}
