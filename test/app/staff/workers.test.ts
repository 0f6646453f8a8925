import { screen } from '@testing-library/react-native';

import {
  addBalance,
  createApprovedWorker,
  createOnlineWorker,
  createPendingWorker,
  getMediaKeys,
  readById,
  runScheduledJob,
} from '@/test/support';
import {
  enterText,
  findRole,
  findText,
  pressControl,
  setUpApp,
  waitForScreen,
} from '@/test/support/app';

import { createWithdrawal, findDetail, findErrorTexts } from '../screen-helpers';

import { startStaffApp, submitReason } from './staff-flows';

setUpApp();

async function searchWorker(phone) {
  await startStaffApp();
  await pressControl('Find a worker');
  await enterText('Mobile number', phone);
  await pressControl('Search');
}

test('a pasted number opens the worker with their status, wallet and recent tasks', async () => {
  await createPendingWorker({ name: 'Zoya Khan' });
  await addBalance(await createApprovedWorker({ phone: '9876543210' }), 15_000);

  await searchWorker('+91 98765-43210');

  expect(await findDetail('+91 98765 43210')).toBe('Approved');
  expect(await findDetail('Balance')).toBe('₹150');
  expect(await findRole('button', 'Sharma Store, Paharganj')).toHaveTextContent(/Completed/);
});

test('an unknown number is reported', async () => {
  await searchWorker('9876543210');

  expect(await findErrorTexts()).toEqual(['No such worker was found.']);
});

test('a suspension sets the worker offline and shows its reason', async () => {
  const worker = await createOnlineWorker();
  await startStaffApp(`/staff/workers/${worker.id}`);

  await submitReason('Suspend', 'False proof', 'Suspend worker');
  await findText('Suspended');

  expect(await findDetail('Reason')).toBe('False proof');
  expect(screen.queryByText('Reinstate this worker?')).not.toBeOnTheScreen();
  expect(await readById('workers', worker.id)).toMatchObject({ online: false });
});

test('a suspended worker can be reinstated with a reason', async () => {
  const worker = await createApprovedWorker({ status: 'suspended' });
  await startStaffApp(`/staff/workers/${worker.id}`);

  await submitReason('Reinstate', 'Complaint resolved', 'Reinstate worker');
  await findText('Approved');

  expect(await readById('workers', worker.id)).toMatchObject({
    suspensionHistory: [{ isSuspended: false, reason: 'complaint_resolved' }],
  });
});

test('a pending worker cannot be suspended', async () => {
  const worker = await createPendingWorker();

  await startStaffApp(`/staff/workers/${worker.id}`);
  await findText('Pending');

  expect(screen.queryByRole('button', { name: 'Suspend' })).not.toBeOnTheScreen();
});

test('a deletion that staff start records who started it and why', async () => {
  const worker = await createApprovedWorker();
  const reviewer = await startStaffApp(`/staff/workers/${worker.id}`);

  await submitReason('Delete account', 'Worker asked by phone', 'Start deletion');
  await findText('Being deleted');

  expect(await readById('deletionRequests', worker.id)).toMatchObject({
    staffAction: { reviewerId: reviewer.id, reason: 'requested_by_phone' },
  });
  await waitForScreen(async () => expect(await getMediaKeys()).toEqual([]));
});

test('a deactivated account shows its ledger and no name', async () => {
  const worker = await createApprovedWorker();
  await createWithdrawal(worker, 20_000, 'paid');
  await worker.api.requestDeletion({});
  await runScheduledJob('processDeletionRequests');

  await startStaffApp(`/staff/workers/${worker.id}`);
  await findText('−₹200');

  expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  expect(screen.queryByText('Ravi Kumar')).not.toBeOnTheScreen();
});
