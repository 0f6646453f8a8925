import { doc, getDoc, getDocs } from 'firebase/firestore';

import { fetchOfferCount, queryOffer, queryOffers } from '@/lib/api/offers';
import { fetchNextItemId, fetchQueueCount, queryQueue } from '@/lib/api/queues';
import { createTicket, queryWorkerTickets } from '@/lib/api/support';
import { queryTasks, queryWorkerTask, queryWorkerTasks } from '@/lib/api/tasks';
import { queryLedger, querySettledWithdrawals, queryTaskEntries } from '@/lib/api/wallet';
import { createLocationUpdate, fetchWorkerIdByPhone, updateWorker } from '@/lib/api/workers';
import { FIRESTORE_HOST } from '@/test/support/environment';
import { checkIndexCoverage } from '@/test/support/index-coverage';

import { RULES_PROJECT_ID, setUpRulesEnvironment } from './environment';

// p-timeout is an ES module, which this Jest project does not transform.
jest.mock('p-timeout', () => (promise) => promise);

const { findAllowedUsers, seedDocuments } = setUpRulesEnvironment();

const DECISION_QUEUES = ['profiles', 'proofs', 'withdrawals', 'tickets'];
const QUEUES = [...DECISION_QUEUES, 'overdue'];

function findQueryUsers(listQuery) {
  return findAllowedUsers((client) => getDocs(listQuery.build(client)));
}

beforeAll(() =>
  seedDocuments({
    'workers/worker-1': { phone: '9876543210', status: 'approved', deletionRequestedAt: null },
  }),
);

test.each([
  queryOffers('worker-1'),
  queryOffer('worker-1', 'task-1'),
  queryWorkerTasks('worker-1'),
  queryWorkerTask('worker-1', 'task-1'),
  queryLedger('worker-1'),
  queryTaskEntries('worker-1', 'task-1'),
  queryWorkerTickets('worker-1'),
])('the query $key is allowed to the owner and a reviewer', async (listQuery) => {
  expect(await findQueryUsers(listQuery)).toEqual(['owner', 'reviewer']);
});

test.each([
  ...QUEUES.map(queryQueue),
  queryTasks({ status: 'all', city: 'all' }),
  queryTasks({ status: 'open', city: 'all' }),
  queryTasks({ status: 'all', city: 'pune' }),
  queryTasks({ status: 'open', city: 'pune' }),
  querySettledWithdrawals('paid'),
])('the query %j is allowed only to a reviewer', async (listQuery) => {
  expect(await findQueryUsers(listQuery)).toEqual(['reviewer']);
});

test.each([
  ...QUEUES.map((name) => [fetchQueueCount, [name]]),
  ...DECISION_QUEUES.map((name) => [fetchNextItemId, [name, 'item-1']]),
  [fetchOfferCount, ['task-1']],
  [fetchWorkerIdByPhone, ['9876543210']],
])('%p with %j is allowed only to a reviewer', async (fetchResult, args) => {
  expect(await findAllowedUsers((client) => fetchResult(client, ...args))).toEqual(['reviewer']);
});

test('the owner can read a verification that does not exist yet', async () => {
  const allowedUsers = await findAllowedUsers((client) =>
    getDoc(doc(client, 'verifications/worker-1')),
  );

  expect(allowedUsers).toEqual(['owner', 'reviewer']);
});

test('createTicket is allowed only to the owner', async () => {
  const ticket = { workerId: 'worker-1', taskId: 'task-1', message: 'दुकान बंद है' };

  expect(await findAllowedUsers((client) => createTicket(client, ticket))).toEqual(['owner']);
});

test('going online through updateWorker is allowed only to the owner', async () => {
  const update = {
    online: true,
    lastLocation: createLocationUpdate({ lat: 28.6315, lng: 77.2167, isMocked: false }),
  };

  expect(await findAllowedUsers((client) => updateWorker(client, 'worker-1', update))).toEqual([
    'owner',
  ]);
});

test('firestore.indexes.json covers the queries above', async () => {
  const options = { firestoreHost: FIRESTORE_HOST, projectId: RULES_PROJECT_ID };

  await expect(checkIndexCoverage(options)).resolves.toBeUndefined();
});
