import {
  createActiveTask,
  createApprovedWorker,
  createDraftWorker,
  createOnlineWorker,
  createPendingWorker,
  createReviewer,
  createTask,
  createTaskInReview,
  getMediaKeys,
  getRefusalCode,
  readById,
  readCollection,
  readOffers,
  setUpBackend,
  uploadPhoto,
  waitForTriggers,
} from '@/test/support';

setUpBackend();

test('a request deletes the ID images at once and keeps a proof that awaits review', async () => {
  const worker = await createApprovedWorker();
  const task = await createTaskInReview(worker);

  await worker.api.requestDeletion({});

  expect(await getMediaKeys()).toEqual([(await readById('proofs', task.id)).photoKey]);
});

test('a request deletes an ID image that was never submitted', async () => {
  const worker = await createDraftWorker();
  await uploadPhoto(worker);

  await worker.api.requestDeletion({});

  expect(await getMediaKeys()).toEqual([]);
});

test('an upload is refused after a request', async () => {
  const worker = await createDraftWorker();

  await worker.api.requestDeletion({});

  expect(await getRefusalCode(uploadPhoto(worker))).toBe('deletion_requested');
  expect(await getMediaKeys()).toEqual([]);
});

test('a request sets the worker offline and ends their offers', async () => {
  const worker = await createOnlineWorker();
  const task = await createTask();
  await waitForTriggers();

  await worker.api.requestDeletion({});
  await waitForTriggers();

  expect(await readById('workers', worker.id)).toMatchObject({
    online: false,
    deletionRequestedAt: expect.any(Date),
  });
  expect(await readOffers(worker)).toEqual([]);
  expect(await getRefusalCode(worker.api.acceptTask({ taskId: task.id }))).toBe(
    'deletion_requested',
  );
});

test('a request takes a pending profile out of the review queue', async () => {
  const worker = await createPendingWorker();

  await worker.api.requestDeletion({});

  expect(await readById('workers', worker.id)).toMatchObject({ status: 'draft' });
});

test('a request is refused while a task is active', async () => {
  const worker = await createOnlineWorker();
  await createActiveTask(worker);

  expect(await getRefusalCode(worker.api.requestDeletion({}))).toBe('active_task_exists');
  expect(await getMediaKeys()).toHaveLength(3);
});

test('a repeated request does not postpone the deadline', async () => {
  const worker = await createDraftWorker();
  await worker.api.requestDeletion({});
  const requests = await readCollection('deletionRequests');

  await worker.api.requestDeletion({});

  expect(await readCollection('deletionRequests')).toEqual(requests);
});

test("a worker cannot request another worker's deletion", async () => {
  const [worker, otherWorker] = await Promise.all([createDraftWorker(), createDraftWorker()]);

  const call = worker.api.requestDeletion({
    workerId: otherWorker.id,
    reason: 'requested_by_phone',
  });

  expect(await getRefusalCode(call)).toBe('permission_denied');
  expect(await readCollection('deletionRequests')).toEqual([]);
});

test("a reviewer's request records who acted, when and why", async () => {
  const [worker, reviewer] = await Promise.all([createApprovedWorker(), createReviewer()]);

  await reviewer.api.requestDeletion({ workerId: worker.id, reason: 'requested_by_phone' });

  expect(await readById('deletionRequests', worker.id)).toMatchObject({
    staffAction: { reviewerId: reviewer.id, reason: 'requested_by_phone', at: expect.any(Date) },
  });
  expect(await getMediaKeys()).toEqual([]);
});

test("a reviewer's request needs a reason", async () => {
  const [worker, reviewer] = await Promise.all([createDraftWorker(), createReviewer()]);

  expect(await getRefusalCode(reviewer.api.requestDeletion({ workerId: worker.id }))).toBe(
    'invalid_request',
  );
});
