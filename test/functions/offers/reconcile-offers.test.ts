import { matchOffer } from '@/domain/matching';
import { getOffersCollection, queryOffersByTask, readDocuments } from '@/functions/src/firestore';
import { reconcileOffers } from '@/functions/src/offers/reconcile-offers';
import { handleTaskWritten } from '@/functions/src/offers/reconcile-task-offers';
import { handleWorkerWritten } from '@/functions/src/offers/reconcile-worker-offers';
import {
  backendServices,
  CENTER,
  createOnlineWorker,
  createTask,
  pauseTriggers,
  readById,
  readOffers,
  setUpBackend,
} from '@/test/support';

setUpBackend();
beforeEach(pauseTriggers);

/** Stores an eligible worker and task, but not their offer. */
async function createMatch() {
  const task = await createTask();
  const worker = await readById('workers', (await createOnlineWorker()).id);
  const offer = matchOffer({ worker, task, hasSkipped: false, now: new Date() })!;
  return { worker, task, offer };
}

test('reconcileOffers writes more offers than one batch holds', async () => {
  const { worker, task, offer } = await createMatch();
  const matches = Array.from({ length: 501 }, (_, index) => ({
    worker,
    offer: { ...offer, workerId: `worker-${index}` },
  }));

  await reconcileOffers(queryOffersByTask(task.id), async () => matches);

  expect(await readDocuments(queryOffersByTask(task.id))).toHaveLength(501);
});

test('reconcileOffers rejects when the matches change on every pass', async () => {
  const { worker, offer } = await createMatch();
  let distanceKm = 0;
  const findMatches = async () => [{ worker, offer: { ...offer, distanceKm: (distanceKm += 1) } }];

  const result = reconcileOffers(getOffersCollection(worker.id), findMatches);

  await expect(result).rejects.toThrow('offers did not converge in 10 passes');
});

test.each([
  ['the language', { language: 'hi' }],
  ['the push token', { pushToken: 'new-token' }],
  ['the time of the location', { lastLocation: { ...CENTER, at: new Date('2099-01-01') } }],
] as const)(
  'a worker event that changes only %s does not reconcile',
  async (_description, fields) => {
    const { worker } = await createMatch();

    await handleWorkerWritten({ id: worker.id, before: worker, after: { ...worker, ...fields } });

    expect(await readOffers(worker)).toEqual([]);
  },
);

test('a task event that changes only unsafeSkipCount does not reconcile', async () => {
  const { worker, task } = await createMatch();

  await handleTaskWritten(backendServices, {
    id: task.id,
    before: task,
    after: { ...task, unsafeSkipCount: 1 },
  });

  expect(await readOffers(worker)).toEqual([]);
});
