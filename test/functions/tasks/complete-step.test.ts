import {
  createActiveTask,
  createApprovedWorker,
  createTaskAwaitingProof,
  createTaskInReview,
  getRefusalCode,
  readById,
  setUpBackend,
} from '@/test/support';

import { cancelTask, completeStep, DEVICE_TIME, skipTask } from './requests';

setUpBackend();

test('the first step moves the task to in_progress', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker);

  await completeStep(worker, task, 0);

  expect(await readById('tasks', task.id)).toMatchObject({ status: 'in_progress' });
});

test('completeStep stores the server time beside the device time', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker);

  await completeStep(worker, task, 0, DEVICE_TIME);

  const [step] = (await readById('tasks', task.id)).steps;
  expect(step.doneAt).toEqual(new Date(DEVICE_TIME));
  expect(step.receivedAt?.getTime()).toBeGreaterThanOrEqual(task.createdAt.getTime());
});

test('completeStep accepts device times that run backwards', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker);

  await completeStep(worker, task, 0, '2099-01-01T00:00:00.000Z');
  await completeStep(worker, task, 1, '1970-01-01T00:00:00.000Z');

  const { steps } = await readById('tasks', task.id);
  expect(steps.map((step) => step.doneAt)).toEqual([
    new Date('2099-01-01'),
    new Date('1970-01-01'),
    null,
    null,
    null,
  ]);
});

test('a repeated step keeps its first time', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker, { doneStepCount: 2 });

  await completeStep(worker, task, 0);

  expect(await readById('tasks', task.id)).toEqual(task);
});

test('a step that is repeated after the proof leaves the task submitted', async () => {
  const worker = await createApprovedWorker();
  const task = await createTaskInReview(worker);

  await completeStep(worker, task, 3);

  expect(await readById('tasks', task.id)).toMatchObject({ status: 'submitted' });
});

test('completeStep refuses a step whose predecessor is not done', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker, { doneStepCount: 1 });

  const errorCode = await getRefusalCode(completeStep(worker, task, 2));

  expect(errorCode).toBe('step_out_of_order');
});

test.each([
  ['the proof step', 4, DEVICE_TIME],
  ['an index past the last step', 5, DEVICE_TIME],
  ['a negative index', -1, DEVICE_TIME],
  ['a malformed time', 0, 'yesterday'],
  ['a time that Firestore cannot store', 0, '0000-01-01T00:00:00.000Z'],
])('completeStep refuses %s', async (_description, stepIndex, doneAt) => {
  const worker = await createApprovedWorker();
  const task = await createTaskAwaitingProof(worker);

  const errorCode = await getRefusalCode(completeStep(worker, task, stepIndex, doneAt));

  expect(errorCode).toBe('invalid_request');
});

test('completeStep refuses a cancelled task', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker);
  await cancelTask(task);

  const errorCode = await getRefusalCode(completeStep(worker, task, 0));

  expect(errorCode).toBe('task_cancelled');
});

test('completeStep refuses a task that the worker skipped', async () => {
  const worker = await createApprovedWorker();
  const task = await createActiveTask(worker);
  await skipTask(worker, task);

  const errorCode = await getRefusalCode(completeStep(worker, task, 0));

  expect(errorCode).toBe('task_not_assigned');
});
