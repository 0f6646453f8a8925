import {
  createActiveTask,
  createApprovedWorker,
  createTaskAwaitingProof,
  getRefusalCode,
  PROOF_CODE,
  readById,
  readCollection,
  setUpBackend,
  submitCode,
  submitPhoto,
} from '@/test/support';

setUpBackend();

async function createCodeTask() {
  const worker = await createApprovedWorker();
  const task = await createTaskAwaitingProof(worker, { proofType: 'code' });
  return { worker, task };
}

test('the correct code completes the task, also with no location', async () => {
  const { worker, task } = await createCodeTask();

  const response = await submitCode(worker, task, PROOF_CODE, { position: null });

  expect(response).toEqual({ status: 'completed' });
  expect(await readById('tasks', task.id)).toMatchObject({ status: 'completed' });
  expect(await readById('proofs', task.id)).toMatchObject({
    status: 'accepted',
    codeEntered: true,
    photoKey: null,
  });
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 15_000 });
});

test('a wrong code reports the remaining attempts and leaves the task active', async () => {
  const { worker, task } = await createCodeTask();

  const firstResponse = await submitCode(worker, task, '000001');
  const secondResponse = await submitCode(worker, task, '000002');

  expect(firstResponse).toEqual({ status: 'wrong_code', remainingAttemptCount: 2 });
  expect(secondResponse).toEqual({ status: 'wrong_code', remainingAttemptCount: 1 });
  expect(await readById('tasks', task.id)).toEqual(task);
  expect(await readCollection('ledgerEntries')).toEqual([]);
});

test('the correct code on the third attempt completes the task', async () => {
  const { worker, task } = await createCodeTask();
  await submitCode(worker, task, '000001');
  await submitCode(worker, task, '000002');

  const response = await submitCode(worker, task, PROOF_CODE);

  expect(response).toEqual({ status: 'completed' });
});

test('the third wrong code sends the task to review', async () => {
  const { worker, task } = await createCodeTask();
  await submitCode(worker, task, '000001');
  await submitCode(worker, task, '000002');

  const response = await submitCode(worker, task, '000003');

  expect(response).toEqual({ status: 'in_review' });
  expect(await readById('tasks', task.id)).toMatchObject({ status: 'submitted' });
  expect(await readById('proofs', task.id)).toMatchObject({
    status: 'pending',
    flag: 'wrong_code',
  });
});

test('the correct code after three wrong codes leaves the earning pending', async () => {
  const { worker, task } = await createCodeTask();
  await submitCode(worker, task, '000001');
  await submitCode(worker, task, '000002');
  await submitCode(worker, task, '000003');

  const response = await submitCode(worker, task, PROOF_CODE);

  expect(response).toEqual({ status: 'in_review' });
  expect(await readById('wallets', worker.id)).toMatchObject({
    balancePaise: 0,
    pendingPaise: 15_000,
  });
});

test('a repeated wrong code uses no second attempt', async () => {
  const { worker, task } = await createCodeTask();
  await submitCode(worker, task, '000001', { requestId: 'request-1' });

  const response = await submitCode(worker, task, '000001', { requestId: 'request-1' });

  expect(response).toEqual({ status: 'wrong_code', remainingAttemptCount: 2 });
});

test('a reused requestId is not compared with the code again', async () => {
  const { worker, task } = await createCodeTask();
  await submitCode(worker, task, '000001', { requestId: 'request-1' });

  const response = await submitCode(worker, task, PROOF_CODE, { requestId: 'request-1' });

  expect(response).toEqual({ status: 'wrong_code', remainingAttemptCount: 2 });
});

test('a repeated correct code pays once', async () => {
  const { worker, task } = await createCodeTask();
  await submitCode(worker, task, PROOF_CODE, { requestId: 'request-1' });

  const response = await submitCode(worker, task, PROOF_CODE, { requestId: 'request-1' });

  expect(response).toEqual({ status: 'completed' });
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 15_000 });
});

test('submitProof refuses a code before the earlier steps are done', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker, { proofType: 'code', doneStepCount: 3 });

  const errorCode = await getRefusalCode(submitCode(worker, task, PROOF_CODE));

  expect(errorCode).toBe('step_out_of_order');
});

test('submitProof refuses a photo as the proof of a code task', async () => {
  const { worker, task } = await createCodeTask();

  const errorCode = await getRefusalCode(submitPhoto(worker, task));

  expect(errorCode).toBe('invalid_request');
});
