import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  collectionGroup,
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { EMULATOR_HOST, FIRESTORE_HOST, PORTS } from '@/test/support/environment';
import { checkIndexCoverage } from '@/test/support/index-coverage';

let firestore;

// The emulator keeps one report per project, and cannot reset it.
beforeEach(() => {
  firestore = getFirestore(initializeApp({ projectId: `demo-${randomUUID()}` }));
  connectFirestoreEmulator(firestore, EMULATOR_HOST, PORTS.firestore, {
    mockUserToken: { sub: 'reviewer', role: 'reviewer' },
  });
});

afterEach(() => deleteApp(firestore.app));

function checkProject() {
  return checkIndexCoverage({
    firestoreHost: FIRESTORE_HOST,
    projectId: firestore.app.options.projectId,
  });
}

function readLedger(...constraints) {
  return getDocs(
    query(
      collection(firestore, 'ledgerEntries'),
      where('workerId', '==', 'worker-1'),
      ...constraints,
    ),
  );
}

test('a declared composite index passes', async () => {
  await readLedger(orderBy('at', 'desc'));

  await expect(checkProject()).resolves.toBeUndefined();
});

test('an automatic single-field index passes', async () => {
  await readLedger();

  await expect(checkProject()).resolves.toBeUndefined();
});

test('a composite index with another direction fails, and is named', async () => {
  await readLedger(orderBy('at', 'asc'));

  await expect(checkProject()).rejects.toThrow(
    'ledgerEntries (COLLECTION): workerId ASCENDING, at ASCENDING',
  );
});

test('a declared collection group index passes', async () => {
  await getDocs(query(collectionGroup(firestore, 'offers'), where('taskId', '==', 'task-1')));

  await expect(checkProject()).resolves.toBeUndefined();
});

test('an undeclared collection group index fails, and is named', async () => {
  await getDocs(query(collectionGroup(firestore, 'offers'), where('city', '==', 'pune')));

  await expect(checkProject()).rejects.toThrow('offers (COLLECTION_GROUP): city ASCENDING');
});
