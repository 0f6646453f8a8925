import { getFirestore } from 'firebase-admin/firestore';

/** Resolves to the sorted names of the collections with `text` in a document's path or fields. */
export async function findCollectionsContaining(text: string) {
  const queries = [
    ...(await getFirestore().listCollections()),
    getFirestore().collectionGroup('offers'),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  const matches = snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) =>
      JSON.stringify([document.ref.path, document.data()])
        .toLowerCase()
        .includes(text.toLowerCase()),
    );
  return [...new Set(matches.map(({ ref }) => ref.parent.id))].sort();
}
