import {
  addBalance,
  createActiveTask,
  createApprovedWorker,
  createReviewer,
  createTaskAwaitingProof,
  createTaskInReview,
  getPushMessages,
  getRefusalCode,
  readById,
  readCollection,
  setGatewayFailure,
  setUpBackend,
  submitPhoto,
} from '@/test/support';

import { cancelTask } from './requests';

setUpBackend();

const APPROVAL = { decision: 'approve' } as const;
const REJECTION = { decision: 'reject', reason: 'photo_unclear' } as const;

async function createReview() {
  const reviewer = await createReviewer();
  const worker = await createApprovedWorker({ pushToken: 'worker-token' });
  const { id: taskId } = await createTaskInReview(worker);
  return { reviewer, worker, taskId };
}

test('an approval completes the task and records the reviewer', async () => {
  const { reviewer, taskId } = await createReview();

  await reviewer.api.reviewProof({ taskId, ...APPROVAL });

  expect(await readById('tasks', taskId)).toMatchObject({ status: 'completed' });
  expect(await readById('proofs', taskId)).toMatchObject({
    status: 'accepted',
    reviewedBy: reviewer.id,
    reviewedAt: expect.any(Date),
  });
});

test('a rejection stores its reason on the task and the proof', async () => {
  const { reviewer, taskId } = await createReview();

  await reviewer.api.reviewProof({ taskId, ...REJECTION });

  expect(await readById('tasks', taskId)).toMatchObject({
    status: 'rejected',
    rejectReason: 'photo_unclear',
  });
  expect(await readById('proofs', taskId)).toMatchObject({
    status: 'rejected',
    reason: 'photo_unclear',
    reviewedBy: reviewer.id,
  });
});

test.each([
  [APPROVAL, 15_000, [{ state: 'available', amountPaise: 15_000 }]],
  [REJECTION, 0, []],
])(
  'the decision %j, sent twice, leaves a balance of %i paise',
  async (decision, balancePaise, expectedEntries) => {
    const { reviewer, worker, taskId } = await createReview();

    await reviewer.api.reviewProof({ taskId, ...decision });
    await reviewer.api.reviewProof({ taskId, ...decision });

    expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise, pendingPaise: 0 });
    expect(await readCollection('ledgerEntries')).toMatchObject(expectedEntries);
  },
);

test.each([
  [APPROVAL, 'proof_accepted'],
  [REJECTION, 'proof_rejected'],
])('the decision %j, sent twice, pushes %s once', async (decision, event) => {
  const { reviewer, taskId } = await createReview();

  await reviewer.api.reviewProof({ taskId, ...decision });
  await reviewer.api.reviewProof({ taskId, ...decision });

  expect(await getPushMessages()).toMatchObject([
    { token: 'worker-token', data: { event, subjectId: taskId } },
  ]);
});

test("a rejection leaves the worker's other earnings and active task unchanged", async () => {
  const { reviewer, worker, taskId } = await createReview();
  await addBalance(worker, 9_000);
  await createTaskInReview(worker, { payPaise: 4_000 });
  const activeTask = await createActiveTask(worker);

  await reviewer.api.reviewProof({ taskId, ...REJECTION });

  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 9_000,
    pendingPaise: 4_000,
  });
  expect(await readById('workers', worker.id)).toMatchObject({ activeTaskId: activeTask.id });
});

test('an approval pays the worker when the push fails', async () => {
  const { reviewer, worker, taskId } = await createReview();
  await setGatewayFailure('push.send');

  await reviewer.api.reviewProof({ taskId, ...APPROVAL });

  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 15_000 });
});

test.each([
  [APPROVAL, REJECTION],
  [REJECTION, APPROVAL],
  [APPROVAL, APPROVAL],
])(
  'after %j, reviewProof refuses %j from another reviewer',
  async (firstDecision, secondDecision) => {
    const { reviewer, taskId } = await createReview();
    const otherReviewer = await createReviewer();
    await reviewer.api.reviewProof({ taskId, ...firstDecision });

    const errorCode = await getRefusalCode(
      otherReviewer.api.reviewProof({ taskId, ...secondDecision }),
    );

    expect(errorCode).toBe('already_reviewed');
  },
);

test('reviewProof refuses to reject a proof that was accepted automatically', async () => {
  const reviewer = await createReviewer();
  const worker = await createApprovedWorker();
  const task = await createTaskAwaitingProof(worker);
  await submitPhoto(worker, task);

  const errorCode = await getRefusalCode(
    reviewer.api.reviewProof({ taskId: task.id, ...REJECTION }),
  );

  expect(errorCode).toBe('already_reviewed');
});

test('reviewProof refuses the proof of a cancelled task', async () => {
  const reviewer = await createReviewer();
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker);
  await cancelTask(task);
  await submitPhoto(worker, task);

  const errorCode = await getRefusalCode(
    reviewer.api.reviewProof({ taskId: task.id, ...APPROVAL }),
  );

  expect(errorCode).toBe('already_reviewed');
});

test('reviewProof refuses a rejection with a blank reason', async () => {
  const { reviewer, taskId } = await createReview();

  const errorCode = await getRefusalCode(
    reviewer.api.reviewProof({ taskId, decision: 'reject', reason: ' ' }),
  );

  expect(errorCode).toBe('field_required');
});
