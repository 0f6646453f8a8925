/**
 * Keeps `idChecks` consistent with `idNumberHashes` for every account that shares an ID number.
 * Each export reads and then writes, so it follows its transaction's reads and precedes its writes.
 */

import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { findDocument, getCollection, getRef } from '../firestore';

async function readLinkedWorkerIds(transaction: Transaction, workerId: string): Promise<string[]> {
  const idCheck = await findDocument(getRef('idChecks', workerId), transaction);
  return idCheck?.otherWorkerIds ?? [];
}

function updateIdChecks(transaction: Transaction, workerIds: string[], change: FieldValue): void {
  for (const id of workerIds)
    transaction.update(getRef('idChecks', id), { otherWorkerIds: change });
}

/** Also updates the earlier accounts with `hash`, which precede this one in the review queue. */
export async function replaceIdNumberHash(
  transaction: Transaction,
  workerId: string,
  hash: string,
): Promise<void> {
  const [linkedWorkerIds, equalHashes] = await Promise.all([
    readLinkedWorkerIds(transaction, workerId),
    transaction.get(getCollection('idNumberHashes').where('hash', '==', hash)),
  ]);
  const otherWorkerIds = equalHashes.docs.map(({ id }) => id).filter((id) => id !== workerId);
  const unlinkedWorkerIds = linkedWorkerIds.filter((id) => !otherWorkerIds.includes(id));

  transaction.set(getRef('idNumberHashes', workerId), { hash });
  transaction.set(getRef('idChecks', workerId), { workerId, otherWorkerIds });
  updateIdChecks(transaction, otherWorkerIds, FieldValue.arrayUnion(workerId));
  updateIdChecks(transaction, unlinkedWorkerIds, FieldValue.arrayRemove(workerId));
}

export async function deleteIdNumberHash(
  transaction: Transaction,
  workerId: string,
): Promise<void> {
  const linkedWorkerIds = await readLinkedWorkerIds(transaction, workerId);
  transaction.delete(getRef('idNumberHashes', workerId));
  transaction.delete(getRef('idChecks', workerId));
  updateIdChecks(transaction, linkedWorkerIds, FieldValue.arrayRemove(workerId));
}
