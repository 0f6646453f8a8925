import {
  createActiveTask,
  createApprovedWorker,
  PROOF_CODE,
  readById,
  readCollection,
  setUpBackend,
  submitCode,
  submitPhoto,
} from '@/test/support';

import { cancelTask } from './requests';

setUpBackend();

/** The server has none of the steps, because the worker did them offline. */
async function createCancelledTask(options = {}) {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker, options);
  await cancelTask(task);
  return { worker, task };
}

test('a photo for a cancelled task is stored, and the task stays cancelled and unpaid', async () => {
  const { worker, task } = await createCancelledTask();

  const response = await submitPhoto(worker, task);

  expect(response).toEqual({ status: 'cancelled' });
  expect(await readById('proofs', task.id)).toMatchObject({
    workerId: worker.id,
    photoKey: expect.any(String),
  });
  expect(await readById('tasks', task.id)).toMatchObject({ status: 'cancelled' });
  expect(await readCollection('ledgerEntries')).toEqual([]);
});

test.each([
  [PROOF_CODE, null],
  ['000001', 'wrong_code'],
])('the code %s for a cancelled task is stored with the flag %s', async (code, flag) => {
  const { worker, task } = await createCancelledTask({ proofType: 'code' });

  const response = await submitCode(worker, task, code);

  expect(response).toEqual({ status: 'cancelled' });
  expect(await readById('proofs', task.id)).toMatchObject({ codeEntered: true, flag });
});

test('a proof for a cancelled task opens one ticket, also when it is repeated', async () => {
  const { worker, task } = await createCancelledTask({ proofType: 'code' });
  await submitCode(worker, task, PROOF_CODE, { requestId: 'request-1' });

  const response = await submitCode(worker, task, PROOF_CODE, { requestId: 'request-1' });

  expect(response).toEqual({ status: 'cancelled' });
  expect(await readCollection('supportTickets')).toMatchObject([
    { topic: 'proof_after_cancellation', status: 'open', workerId: worker.id, taskId: task.id },
  ]);
});

test("a proof for a cancelled task leaves the worker's next task active", async () => {
  const { worker, task } = await createCancelledTask();
  const nextTask = await createActiveTask(worker);

  await submitPhoto(worker, task);

  expect(await readById('workers', worker.id)).toMatchObject({ activeTaskId: nextTask.id });
});
