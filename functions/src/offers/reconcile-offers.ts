import { type DocumentReference, getFirestore, type Query } from 'firebase-admin/firestore';

import { hasDistanceDrifted, type Offer } from '@/domain/matching';
import type { Worker } from '@/domain/worker';

import { getOffersCollection } from '../firestore';

const MAX_PASS_COUNT = 10;
// An offer is at most about 35 KB, and a commit at most 10 MiB.
const MAX_BATCH_SIZE = 250;

export interface Match {
  worker: Worker;
  offer: Offer;
}

/** `distanceKm` by document path. It is the only field of an offer that can change. */
type StoredDistances = Map<string, number>;

/** A null `offer` deletes the document. */
interface OfferWrite {
  ref: DocumentReference;
  offer: Offer | null;
}

function getOfferRef({ workerId, taskId }: Offer): DocumentReference {
  return getOffersCollection(workerId).doc(taskId);
}

async function readStoredDistances(query: Query<Offer>): Promise<StoredDistances> {
  const snapshot = await query.select('distanceKm').get();
  return new Map(snapshot.docs.map((offer) => [offer.ref.path, offer.get('distanceKm')]));
}

function diffOffers(storedDistances: StoredDistances, matches: Match[]): OfferWrite[] {
  const expected = matches.map(({ offer }) => ({ ref: getOfferRef(offer), offer }));
  const upserts = expected.filter(({ ref, offer }) => {
    const storedKm = storedDistances.get(ref.path);
    return storedKm === undefined || hasDistanceDrifted(storedKm, offer.distanceKm);
  });

  const expectedPaths = new Set(expected.map(({ ref }) => ref.path));
  const deletions = [...storedDistances.keys()]
    .filter((path) => !expectedPaths.has(path))
    .map((path) => ({ ref: getFirestore().doc(path), offer: null }));
  return [...upserts, ...deletions];
}

/** Commits `writes` and records them in `storedDistances`. */
async function applyWrites(writes: OfferWrite[], storedDistances: StoredDistances): Promise<void> {
  const commits: Promise<unknown>[] = [];
  for (let start = 0; start < writes.length; start += MAX_BATCH_SIZE) {
    const batch = getFirestore().batch();
    for (const { ref, offer } of writes.slice(start, start + MAX_BATCH_SIZE)) {
      if (offer) {
        batch.set(ref, offer);
        storedDistances.set(ref.path, offer.distanceKm);
      } else {
        batch.delete(ref);
        storedDistances.delete(ref.path);
      }
    }
    commits.push(batch.commit());
  }
  await Promise.all(commits);
}

/**
 * Makes the offers in `query` equal to the result of `findMatches`, and resolves to that result.
 *
 * No lock is taken. Each write is followed by another read of the tasks, workers and skips, so the
 * last run to write an offer has confirmed it. A later change starts a run of its own, which reads
 * that write. The stored offers therefore need to be read only once per run.
 */
export async function reconcileOffers(
  query: Query<Offer>,
  findMatches: () => Promise<Match[]>,
): Promise<Match[]> {
  const [storedDistances, initialMatches] = await Promise.all([
    readStoredDistances(query),
    findMatches(),
  ]);
  let matches = initialMatches;

  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    const writes = diffOffers(storedDistances, matches);
    if (writes.length === 0) return matches;
    await applyWrites(writes, storedDistances);
    matches = await findMatches();
  }
  throw new Error(`offers did not converge in ${MAX_PASS_COUNT} passes`);
}
