import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { getDecision, RULES, setUpRulesEnvironment } from './environment';

const { clients, findAllowedUsers, seedDocuments } = setUpRulesEnvironment();

const OWNER_AND_REVIEWER = ['owner', 'reviewer'];
const OWNED_BY_ID = { get: OWNER_AND_REVIEWER, listAll: ['reviewer'], listByOwner: ['reviewer'] };
const OWNED_BY_FIELD = { ...OWNED_BY_ID, listByOwner: OWNER_AND_REVIEWER };

/** The users who may perform each operation. An operation that is absent is allowed to nobody. */
const ACCESS = {
  workers: { ...OWNED_BY_ID, update: ['owner'] },
  'workers/worker-1/offers': { ...OWNED_BY_FIELD, listAll: OWNER_AND_REVIEWER },
  verifications: OWNED_BY_ID,
  wallets: OWNED_BY_ID,
  tasks: OWNED_BY_FIELD,
  payoutMethods: OWNED_BY_FIELD,
  proofs: OWNED_BY_FIELD,
  ledgerEntries: OWNED_BY_FIELD,
  withdrawals: OWNED_BY_FIELD,
  supportTickets: { ...OWNED_BY_FIELD, create: ['owner'] },
  skips: { get: ['owner'], listByOwner: ['owner'] },
  idChecks: { ...OWNED_BY_ID, get: ['reviewer'] },
  deletionRequests: {},
  fundAccounts: {},
  idNumberHashes: {},
  media: {},
  otpChallenges: {},
  rateLimits: {},
  revokedReviewers: {},
  taskAnnouncements: {},
  taskSecrets: {},
  uploads: {},
  undeclaredCollection: {},
};
const COLLECTION_PATHS = Object.keys(ACCESS);

function getOwnerField(path) {
  return path === 'tasks' ? 'assignedWorkerId' : 'workerId';
}

/** Returns a document that worker-1 owns. It is a valid ticket, the one kind that a client creates. */
function createOwnedDocument(path, id) {
  return {
    [getOwnerField(path)]: 'worker-1',
    id,
    taskId: null,
    topic: 'worker_message',
    message: 'Help',
    status: 'open',
    reply: null,
    createdAt: serverTimestamp(),
  };
}

const OPERATIONS = {
  get: (client, path) => getDoc(doc(client, path, 'worker-1')),
  listAll: (client, path) => getDocs(collection(client, path)),
  listByOwner: (client, path) =>
    getDocs(query(collection(client, path), where(getOwnerField(path), '==', 'worker-1'))),
  create(client, path) {
    const newRef = doc(collection(client, path));
    return setDoc(newRef, createOwnedDocument(path, newRef.id));
  },
  update: (client, path) => updateDoc(doc(client, path, 'worker-1'), { language: 'hi' }),
  delete: (client, path) => deleteDoc(doc(client, path, 'worker-1')),
};

beforeAll(() =>
  seedDocuments({
    ...Object.fromEntries(
      COLLECTION_PATHS.map((path) => [`${path}/worker-1`, createOwnedDocument(path, 'worker-1')]),
    ),
    'workers/worker-2': { status: 'approved' },
    'tasks/open': { status: 'open', assignedWorkerId: null },
    'wallets/revoked': { workerId: 'revoked' },
  }),
);

describe.each(COLLECTION_PATHS)('%s', (path) => {
  const cases = Object.keys(OPERATIONS).map((operation) => [
    operation,
    ACCESS[path][operation] ?? [],
  ]);

  test.each(cases)('%s is allowed to exactly %j', async (operation, expectedUsers) => {
    const allowedUsers = await findAllowedUsers((client) => OPERATIONS[operation](client, path));

    expect(allowedUsers).toEqual(expectedUsers);
  });
});

test('the matrix covers every collection that the rules name', () => {
  const namesInRules = [...RULES.matchAll(/\/(\w+)\/\{\w+\} \{/g)].map(([, name]) => name);

  const namesWithAccess = COLLECTION_PATHS.filter((path) => ACCESS[path].get).map((path) =>
    path.split('/').at(-1),
  );

  expect(new Set(namesInRules)).toEqual(new Set(namesWithAccess));
});

test('only a reviewer queries the offers of all workers', async () => {
  const allowedUsers = await findAllowedUsers((client) =>
    getDocs(collectionGroup(client, 'offers')),
  );

  expect(allowedUsers).toEqual(['reviewer']);
});

test('only a reviewer reads an unassigned task', async () => {
  const allowedUsers = await findAllowedUsers((client) => getDoc(doc(client, 'tasks/open')));

  expect(allowedUsers).toEqual(['reviewer']);
});

test.each(['workers', 'verifications', 'idChecks'])(
  'a user cannot create their own missing document in %s',
  async (path) => {
    const creation = setDoc(doc(clients.revokedReviewerAsWorker, path, 'revoked'), {
      language: 'hi',
    });

    expect(await getDecision(creation)).toBe('denied');
  },
);

test('a worker cannot create their own missing wallet', async () => {
  const creation = setDoc(doc(clients.otherWorker, 'wallets/worker-2'), {
    workerId: 'worker-2',
    balancePaise: 100,
  });

  expect(await getDecision(creation)).toBe('denied');
});

test('a revoked reviewer cannot delete their own revocation', async () => {
  const deletion = deleteDoc(doc(clients.revokedReviewer, 'revokedReviewers/revoked'));

  expect(await getDecision(deletion)).toBe('denied');
});

test.each([
  ['revokedReviewer', 'denied'],
  ['revokedReviewerAsWorker', 'allowed'],
])('only a token with no reviewer claim owns documents: %s is %s', async (user, decision) => {
  expect(await getDecision(getDoc(doc(clients[user], 'wallets/revoked')))).toBe(decision);
});
