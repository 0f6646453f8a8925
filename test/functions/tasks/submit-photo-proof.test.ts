import {
  buildProofRequest,
  createActiveTask,
  createApprovedWorker,
  createTaskAwaitingProof,
  getPointAtKm,
  getRefusalCode,
  PROOF_CODE,
  readById,
  readCollection,
  setUpBackend,
  submitCode,
  submitPhoto,
  uploadPhoto,
} from '@/test/support';

import { completeStep, DEVICE_TIME } from './requests';

setUpBackend();

/** The pickup is at 2 km and the drop at 3 km. */
async function createPhotoTask(options = {}) {
  const worker = await createApprovedWorker();
  const task = await createTaskAwaitingProof(worker, { distanceKm: 2, ...options });
  return { worker, task };
}

function getPositionAtKm(distanceKm) {
  return { ...getPointAtKm(distanceKm), isMocked: false };
}

function buildPhotoRequest(task, photoKey, fields = {}) {
  return buildProofRequest(task, { kind: 'photo', photoKey, unfinishedReason: null }, fields);
}

test('a photo 299 m from the drop completes the task and pays the worker', async () => {
  const { worker, task } = await createPhotoTask();

  const response = await submitPhoto(worker, task, { position: getPositionAtKm(3.299) });

  expect(response).toEqual({ status: 'completed' });
  expect(await readById('tasks', task.id)).toMatchObject({ status: 'completed' });
  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 15_000,
    pendingPaise: 0,
  });
  expect(await readCollection('ledgerEntries')).toMatchObject([
    {
      id: `earning_${task.id}`,
      workerId: worker.id,
      kind: 'task_earning',
      state: 'available',
      amountPaise: 15_000,
    },
  ]);
});

test('a photo at the pickup completes a task that has no drop', async () => {
  const { worker, task } = await createPhotoTask({ type: 'photo' });

  const response = await submitPhoto(worker, task, { position: getPositionAtKm(2) });

  expect(response).toEqual({ status: 'completed' });
});

test('the proof holds the photo, the location, the device time and the server time', async () => {
  const { worker, task } = await createPhotoTask();
  const photoKey = await uploadPhoto(worker);
  const position = { lat: 28.658, lng: 77.217, isMocked: false };

  await worker.api.submitProof(
    buildPhotoRequest(task, photoKey, { position, capturedAt: DEVICE_TIME }),
  );

  const proof = await readById('proofs', task.id);
  expect(proof).toMatchObject({
    workerId: worker.id,
    photoKey,
    lat: 28.658,
    lng: 77.217,
    capturedAt: new Date(DEVICE_TIME),
    status: 'accepted',
  });
  expect(proof.receivedAt.getTime()).toBeGreaterThanOrEqual(task.createdAt.getTime());
});

test.each([
  ['301 m from the drop', 'too_far', getPositionAtKm(3.301)],
  ['at the pickup of a task with a drop', 'too_far', getPositionAtKm(2)],
  ['with no location', 'no_location', null],
  ['with a mocked location', 'mocked_location', { ...getPointAtKm(3), isMocked: true }],
])(
  'a photo %s goes to review as %s with a pending earning',
  async (_description, flag, position) => {
    const { worker, task } = await createPhotoTask();

    const response = await submitPhoto(worker, task, { position });

    expect(response).toEqual({ status: 'in_review' });
    expect(await readById('tasks', task.id)).toMatchObject({ status: 'submitted' });
    expect(await readById('proofs', task.id)).toMatchObject({ status: 'pending', flag });
    expect(await readById('wallets', worker.id)).toMatchObject({
      balancePaise: 0,
      pendingPaise: 15_000,
    });
    expect(await readCollection('ledgerEntries')).toMatchObject([
      { state: 'pending', amountPaise: 15_000 },
    ]);
  },
);

describe.each([
  ['completed', getPositionAtKm(3), { balancePaise: 15_000, pendingPaise: 0 }],
  ['in_review', null, { balancePaise: 0, pendingPaise: 15_000 }],
])('a photo with the result %s', (status, position, expectedWallet) => {
  test('frees the worker for another task', async () => {
    const { worker, task } = await createPhotoTask();

    await submitPhoto(worker, task, { position });

    expect(await readById('workers', worker.id)).toMatchObject({ activeTaskId: null });
  });

  test("removes the recipient's phone number", async () => {
    const { worker, task } = await createPhotoTask({ recipientPhone: '9876543210' });

    await submitPhoto(worker, task, { position });

    expect(await readById('tasks', task.id)).toMatchObject({ recipientPhone: null });
  });

  test('earns once when the request is repeated', async () => {
    const { worker, task } = await createPhotoTask();
    const request = buildPhotoRequest(task, await uploadPhoto(worker), { position });
    await worker.api.submitProof(request);

    const response = await worker.api.submitProof(request);

    expect(response).toEqual({ status });
    expect(await readCollection('ledgerEntries')).toHaveLength(1);
    expect(await readById('wallets', worker.id)).toMatchObject(expectedWallet);
  });
});

test('an accepted task can be completed after its expiry', async () => {
  const { worker, task } = await createPhotoTask({ expiresInMinutes: -60 });

  const response = await submitPhoto(worker, task);

  expect(response).toEqual({ status: 'completed' });
});

test('a suspended worker can finish the active task', async () => {
  const worker = await createApprovedWorker({ status: 'suspended' });
  const task = await createActiveTask(worker, { type: 'photo' });
  await completeStep(worker, task, 0);

  const response = await submitPhoto(worker, task);

  expect(response).toEqual({ status: 'completed' });
});

test('submitProof refuses a photo before the earlier steps are done', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker, { doneStepCount: 3 });

  const errorCode = await getRefusalCode(submitPhoto(worker, task));

  expect(errorCode).toBe('step_out_of_order');
});

test('submitProof refuses a photo that was never uploaded', async () => {
  const { worker, task } = await createPhotoTask();
  const request = buildPhotoRequest(task, `${worker.id}_${'0'.repeat(64)}`);

  const errorCode = await getRefusalCode(worker.api.submitProof(request));

  expect(errorCode).toBe('photo_missing');
});

test("submitProof refuses another worker's photo", async () => {
  const { worker, task } = await createPhotoTask();
  const request = buildPhotoRequest(task, await uploadPhoto(await createApprovedWorker()));

  const errorCode = await getRefusalCode(worker.api.submitProof(request));

  expect(errorCode).toBe('permission_denied');
});

test('submitProof refuses a code as the proof of a photo task', async () => {
  const { worker, task } = await createPhotoTask();

  const errorCode = await getRefusalCode(submitCode(worker, task, PROOF_CODE));

  expect(errorCode).toBe('invalid_request');
});
