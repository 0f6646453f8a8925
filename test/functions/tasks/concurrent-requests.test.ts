/**
 * The Functions emulator runs at most four invocations at once, in no fixed order. Except for the
 * first test, the handlers run in this process, where every transaction reads before any commits.
 */

import { Firestore, GrpcStatus } from 'firebase-admin/firestore';

import { CALLABLE_HANDLERS } from '@/functions/src/callable-handlers';
import {
  backendServices,
  buildProofRequest,
  buildTaskDraft,
  createActiveTask,
  createOnlineWorker,
  createReviewer,
  createTask,
  createTaskAwaitingProof,
  createTaskInReview,
  getSmsMessages,
  hashProofCode,
  PROOF_CODE,
  readById,
  readCollection,
  setUpBackend,
} from '@/test/support';
import { overlapTransactions } from '@/test/support/interleavings';

setUpBackend();

/** Resolves to the response's status, to "ok" for a response with none, or to the error's code. */
function callHandler(name, user, data, role = 'worker') {
  const call = {
    data,
    auth: { uid: user.id, token: { role } },
    rawRequest: { get: () => undefined },
  };
  return CALLABLE_HANDLERS[name](call, backendServices).then(
    (response) => response?.status ?? 'ok',
    (error) => error.code,
  );
}

function createOnlineWorkers(workerCount) {
  return Promise.all(Array.from({ length: workerCount }, () => createOnlineWorker()));
}

function buildCodeRequest(task, code) {
  return buildProofRequest(task, { kind: 'code', codeHash: hashProofCode(task.id, code) });
}

async function readBusyWorkerIds() {
  const workers = await readCollection('workers');
  return workers.filter((worker) => worker.activeTaskId !== null).map((worker) => worker.id);
}

test('of 20 concurrent acceptTask calls through the client SDK, one wins', async () => {
  const task = await createTask();
  const workers = await createOnlineWorkers(20);

  const responses = await Promise.all(
    workers.map((worker) => worker.api.acceptTask({ taskId: task.id })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    'accepted',
    ...Array(19).fill('taken'),
  ]);
});

test('of 20 accepts that all read the task as open, one wins', async () => {
  const task = await createTask();
  const workers = await createOnlineWorkers(20);
  overlapTransactions(20);

  const results = await Promise.all(
    workers.map((worker) => callHandler('acceptTask', worker, { taskId: task.id })),
  );

  const winnerId = workers[results.indexOf('accepted')]?.id;
  expect(results.sort()).toEqual(['accepted', ...Array(19).fill('taken')]);
  expect(await readById('tasks', task.id)).toMatchObject({ assignedWorkerId: winnerId });
  expect(await readBusyWorkerIds()).toEqual([winnerId]);
});

test('a worker who accepts two tasks at once gets one', async () => {
  const worker = await createOnlineWorker();
  const tasks = [await createTask(), await createTask()];
  overlapTransactions(2);

  const results = await Promise.all(
    tasks.map((task) => callHandler('acceptTask', worker, { taskId: task.id })),
  );

  const { activeTaskId } = await readById('workers', worker.id);
  const assignedTasks = (await readCollection('tasks')).filter((task) => task.status !== 'open');
  expect(results.sort()).toEqual(['accepted', 'active_task_exists']);
  expect(assignedTasks).toMatchObject([{ id: activeTaskId, assignedWorkerId: worker.id }]);
});

test('a postTask and its concurrent retry store one task and send one SMS', async () => {
  const reviewer = await createReviewer();
  const draft = buildTaskDraft({ proofType: 'code', recipientPhone: '9876543210' });
  const request = { ...draft, requestId: 'request-1', proofCode: PROOF_CODE };
  overlapTransactions(2);

  const results = await Promise.all([
    callHandler('postTask', reviewer, request, 'reviewer'),
    callHandler('postTask', reviewer, request, 'reviewer'),
  ]);

  expect(results).toEqual(['ok', 'ok']);
  expect(await readCollection('tasks')).toHaveLength(1);
  expect(await getSmsMessages()).toHaveLength(1);
});

test('a proof and its concurrent retry pay once', async () => {
  const worker = await createOnlineWorker();
  const task = await createTaskAwaitingProof(worker, { proofType: 'code' });
  const request = buildCodeRequest(task, PROOF_CODE);
  overlapTransactions(2);

  const results = await Promise.all([
    callHandler('submitProof', worker, request),
    callHandler('submitProof', worker, request),
  ]);

  expect(results).toEqual(['completed', 'completed']);
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 15_000 });
});

test('three concurrent wrong codes use three attempts', async () => {
  const worker = await createOnlineWorker();
  const task = await createTaskAwaitingProof(worker, { proofType: 'code' });
  const requests = ['000001', '000002', '000003'].map((code) => buildCodeRequest(task, code));
  overlapTransactions(3);

  const results = await Promise.all(
    requests.map((request) => callHandler('submitProof', worker, request)),
  );

  expect(results.sort()).toEqual(['in_review', 'wrong_code', 'wrong_code']);
});

test('a proof that races a cancellation is either paid or ticketed', async () => {
  const reviewer = await createReviewer();
  const worker = await createOnlineWorker();
  const task = await createTaskAwaitingProof(worker, { proofType: 'code' });
  overlapTransactions(2);

  const results = await Promise.all([
    callHandler('submitProof', worker, buildCodeRequest(task, PROOF_CODE)),
    callHandler('cancelTask', reviewer, { taskId: task.id, reason: 'Shop moved' }, 'reviewer'),
  ]);

  const { balancePaise } = await readById('wallets', worker.id);
  const ticketCount = (await readCollection('supportTickets')).length;
  expect([
    { results: ['completed', 'task_not_cancellable'], balancePaise: 15_000, ticketCount: 0 },
    { results: ['cancelled', 'ok'], balancePaise: 0, ticketCount: 1 },
  ]).toContainEqual({ results, balancePaise, ticketCount });
});

test('two reviewers who approve one proof at once pay it once', async () => {
  const reviewers = [await createReviewer(), await createReviewer()];
  const worker = await createOnlineWorker();
  const request = { taskId: (await createTaskInReview(worker)).id, decision: 'approve' };
  overlapTransactions(2);

  const results = await Promise.all(
    reviewers.map((reviewer) => callHandler('reviewProof', reviewer, request, 'reviewer')),
  );

  expect(results.sort()).toEqual(['already_reviewed', 'ok']);
  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 15_000,
    pendingPaise: 0,
  });
});

describe('when the transaction of acceptTask exhausts its retries', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['another worker', 'taken', async () => createActiveTask(await createOnlineWorker())],
    ['the caller', 'accepted', createActiveTask],
    ['nobody', GrpcStatus.ABORTED, () => createTask()],
  ])(
    'and %s holds the task, the result is %s',
    async (_holder, expectedResult, createContendedTask) => {
      const worker = await createOnlineWorker();
      const task = await createContendedTask(worker);
      jest
        .spyOn(Firestore.prototype, 'runTransaction')
        .mockRejectedValue({ code: GrpcStatus.ABORTED });

      const result = await callHandler('acceptTask', worker, { taskId: task.id });

      expect(result).toBe(expectedResult);
    },
  );
});
