import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import {
  addBalance,
  CENTER,
  createOnlineWorker,
  createPendingWorker,
  createReviewer,
  createTask,
  createTaskAwaitingProof,
  getRefusalCode,
  readById,
  readOffers,
  setUpBackend,
  submitPhoto,
  type TestUser,
  waitForTriggers,
} from '@/test/support';

import { createTicket } from '../support/tickets';
import { withdrawAmount } from '../wallet/withdrawals';

setUpBackend();

let worker: TestUser;
let reviewer: TestUser;

beforeEach(async () => {
  [worker, reviewer] = await Promise.all([createOnlineWorker(), createReviewer()]);
});

function setSuspension(isSuspended: boolean, fields = {}) {
  return reviewer.api.setWorkerSuspension({
    workerId: worker.id,
    isSuspended,
    reason: 'false_proof',
    ...fields,
  });
}

function setOnline() {
  const lastLocation = { ...CENTER, at: serverTimestamp() };
  return updateDoc(doc(worker.firestore, 'workers', worker.id), { online: true, lastLocation });
}

test('a suspension, even if repeated, sets the worker offline and is recorded once', async () => {
  await setSuspension(true);
  await setSuspension(true);

  expect(await readById('workers', worker.id)).toMatchObject({
    status: 'suspended',
    online: false,
    suspensionHistory: [
      { isSuspended: true, reason: 'false_proof', reviewerId: reviewer.id, at: expect.any(Date) },
    ],
  });
});

test('a suspension needs a reason', async () => {
  expect(await getRefusalCode(setSuspension(true, { reason: '' }))).toBe('field_required');
});

test('a reinstated worker can go online', async () => {
  await setSuspension(true);
  await setSuspension(false, { reason: 'complaint_resolved' });

  await setOnline();

  expect(await readById('workers', worker.id)).toMatchObject({
    status: 'approved',
    online: true,
    suspensionHistory: [
      { isSuspended: true },
      { isSuspended: false, reason: 'complaint_resolved' },
    ],
  });
});

test.each([true, false])(
  'isSuspended %s is refused for an unreviewed profile',
  async (isSuspended) => {
    const { id: workerId } = await createPendingWorker();

    expect(await getRefusalCode(setSuspension(isSuspended, { workerId }))).toBe(
      'worker_not_approved',
    );
  },
);

describe('a suspended worker', () => {
  test('loses their offers and cannot accept a task', async () => {
    const task = await createTask();
    await waitForTriggers();

    await setSuspension(true);
    await waitForTriggers();

    expect(await readOffers(worker)).toEqual([]);
    expect(await getRefusalCode(worker.api.acceptTask({ taskId: task.id }))).toBe(
      'worker_not_approved',
    );
  });

  test('can finish the active task', async () => {
    const task = await createTaskAwaitingProof(worker);
    await setSuspension(true);

    expect(await submitPhoto(worker, task)).toEqual({ status: 'completed' });
  });

  test('can withdraw', async () => {
    await addBalance(worker, 50_000);
    await setSuspension(true);

    const withdrawalId = await withdrawAmount(worker, 50_000);

    expect(await readById('withdrawals', withdrawalId)).toMatchObject({ status: 'paid' });
  });

  test('can write to support', async () => {
    await setSuspension(true);

    const ticketId = await createTicket(worker, 'Why am I suspended?');

    expect(await readById('supportTickets', ticketId)).toMatchObject({ status: 'open' });
  });
});
