import { screen } from '@testing-library/react-native';

import {
  createActiveTask,
  createApprovedWorker,
  getMediaKeys,
  runScheduledJob,
} from '@/test/support';
import {
  findRole,
  findText,
  getRequestCount,
  getTexts,
  pressControl,
  setUpApp,
  startApp,
  waitForScreen,
} from '@/test/support/app';

import { findErrorTexts } from '../screen-helpers';

setUpApp();

async function openDeletionSheet(worker) {
  await startApp({ user: worker, url: '/profile' });
  await pressControl('Privacy and your data');
  await findText('What we collect');
  await pressControl('Delete my account');
}

test('the confirmation lists the deleted and the retained data before anything is deleted', async () => {
  await openDeletionSheet(await createApprovedWorker());

  await findRole('heading', 'Delete your account?');

  expect(getTexts()).toEqual(expect.arrayContaining(['What goes', 'What stays', 'Your balance']));
  expect(getRequestCount('requestDeletion')).toBe(0);
});

test('a confirmed request deletes the ID photos and shows the account as being deleted', async () => {
  await openDeletionSheet(await createApprovedWorker());

  await pressControl('Yes, delete');
  await findText('Your account is being deleted');

  expect(screen.queryByRole('button', { name: 'Delete my account' })).not.toBeOnTheScreen();
  await waitForScreen(async () => expect(await getMediaKeys()).toEqual([]));
});

test('a request during an active task is refused with the reason', async () => {
  const worker = await createApprovedWorker();
  await createActiveTask(worker);
  await openDeletionSheet(worker);

  await pressControl('Yes, delete');

  expect(await findErrorTexts()).toEqual([
    'A task is still in progress. It must be finished or left first.',
  ]);
});

test('the app signs out when the account is deactivated', async () => {
  const worker = await createApprovedWorker();
  await worker.api.requestDeletion({});
  await startApp({ user: worker, url: '/profile' });
  await findText('Being deleted');

  await runScheduledJob('processDeletionRequests');

  expect(await findRole('button', 'Send code')).toBeOnTheScreen();
});
