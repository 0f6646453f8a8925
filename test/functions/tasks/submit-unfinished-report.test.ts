import {
  createActiveTask,
  createApprovedWorker,
  getRefusalCode,
  readById,
  setUpBackend,
  submitPhoto,
} from '@/test/support';

setUpBackend();

test.each([
  ['shop_closed', 'photo', 1],
  ['recipient_absent', 'photo', 4],
  ['no_code', 'code', 4],
] as const)(
  'a %s report on a %s task after %i steps goes to review',
  async (unfinishedReason, proofType, doneStepCount) => {
    const worker = await createApprovedWorker();
    const task = await createActiveTask(worker, { proofType, doneStepCount });

    const response = await submitPhoto(worker, task, { unfinishedReason });

    expect(response).toEqual({ status: 'in_review' });
    expect(await readById('proofs', task.id)).toMatchObject({
      status: 'pending',
      flag: unfinishedReason,
    });
    expect(await readById('wallets', worker.id)).toMatchObject({
      balancePaise: 0,
      pendingPaise: 15_000,
    });
  },
);

test('a report submits the task with its remaining steps not done', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker, { doneStepCount: 1 });

  await submitPhoto(worker, task, { unfinishedReason: 'shop_closed' });

  expect(await readById('tasks', task.id)).toMatchObject({
    status: 'submitted',
    steps: task.steps,
  });
  expect(await readById('workers', worker.id)).toMatchObject({ activeTaskId: null });
});

test('submitProof refuses a report before the first step is done', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker);

  const errorCode = await getRefusalCode(
    submitPhoto(worker, task, { unfinishedReason: 'shop_closed' }),
  );

  expect(errorCode).toBe('step_out_of_order');
});
