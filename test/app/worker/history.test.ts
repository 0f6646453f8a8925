import { screen } from '@testing-library/react-native';

import {
  addBalance,
  createActiveTask,
  createApprovedWorker,
  createOnlineWorker,
  createReviewer,
  createTaskInReview,
} from '@/test/support';
import {
  advanceTime,
  findRole,
  findText,
  getTexts,
  pressControl,
  restartApp,
  setAirplaneMode,
  setFirestoreConnected,
  setUpApp,
  startApp,
} from '@/test/support/app';

setUpApp();

function getTaskRows() {
  return screen.getAllByRole('button', { name: /^₹/ });
}

async function createRejectedTask(worker, options = {}) {
  const reviewer = await createReviewer();
  const task = await createTaskInReview(worker, options);
  await reviewer.api.reviewProof({ taskId: task.id, decision: 'reject', reason: 'photo_unclear' });
  return task;
}

describe('Task history', () => {
  test('opens from Profile, with an empty state', async () => {
    await startApp({ user: await createApprovedWorker() });

    await pressControl('Profile', 'tab');
    await pressControl('Task history');

    expect(await findText('Tasks that you take will appear here.')).toBeOnTheScreen();
  });

  test('lists each outcome with its reason, newest first', async () => {
    const worker = await createApprovedWorker();
    const reviewer = await createReviewer();
    await addBalance(worker, 10_000);
    await createRejectedTask(worker, { payPaise: 20_000 });
    const { id: taskId } = await createActiveTask(worker, { payPaise: 30_000 });
    await reviewer.api.cancelTask({ taskId, reason: 'The shop has moved' });
    await createTaskInReview(worker, { payPaise: 40_000 });

    await startApp({ user: worker, url: '/tasks/history' });
    await findText('₹100');

    expect(getTaskRows().map((row) => getTexts(row).slice(1))).toEqual([
      [expect.stringMatching(/^In review · /), '₹400'],
      [expect.stringMatching(/^Cancelled · /), 'The shop has moved', '₹300'],
      [expect.stringMatching(/^Rejected · /), 'Photo is not clear', '₹200'],
      [expect.stringMatching(/^Completed · /), '₹100'],
    ]);
  });

  test('the row of the active task opens Active task', async () => {
    const worker = await createApprovedWorker();
    await createActiveTask(worker);
    await startApp({ user: worker, url: '/tasks/history' });

    await pressControl('Sharma Store, Paharganj');

    expect(await findRole('heading', 'Active task')).toBeOnTheScreen();
  });

  test('with a network but no server response shows an error after 10 s', async () => {
    await startApp({ user: await createApprovedWorker() });
    await pressControl('Profile', 'tab');
    await setFirestoreConnected(false);
    await pressControl('Task history');
    await findRole('progressbar', 'Loading');

    advanceTime(10_000);

    expect(screen.getByText(/Could not connect/)).toBeOnTheScreen();
  });

  test('with no network shows an error, and loads on reconnect', async () => {
    const worker = await createApprovedWorker();
    await addBalance(worker, 10_000);
    await startApp({ user: worker });
    await pressControl('Profile', 'tab');
    await setAirplaneMode(true);
    await pressControl('Task history');
    await findText('Could not connect. Check your internet and try again.');

    await setAirplaneMode(false);

    expect(await findRole('button', 'Sharma Store, Paharganj')).toBeOnTheScreen();
  });
});

describe('outcome', () => {
  test('a task in review shows why it was flagged, then the decision', async () => {
    const worker = await createApprovedWorker();
    const reviewer = await createReviewer();
    const task = await createTaskInReview(worker);
    await startApp({ user: worker });
    await pressControl('View details');
    await findText('The photo has no location');

    await reviewer.api.reviewProof({ taskId: task.id, decision: 'approve' });

    expect(await findRole('heading', 'You earned ₹150')).toBeOnTheScreen();
  });

  test('a rejected proof shows its reason, and Support attaches the task', async () => {
    const worker = await createApprovedWorker();
    await createRejectedTask(worker);
    await startApp({ user: worker });

    await pressControl('View details');
    await findRole('heading', 'Proof not accepted');

    expect(screen.getByText('Reason: Photo is not clear')).toBeOnTheScreen();
    await pressControl('Support');
    expect(await findText('Your task is attached to this message.')).toBeOnTheScreen();
  });

  test.each([
    [1, 0],
    [2, 1],
  ])(
    'a delivery cancelled after %i steps has %i notices about the item',
    async (doneStepCount, noticeCount) => {
      const [worker, reviewer] = await Promise.all([createApprovedWorker(), createReviewer()]);
      const { id: taskId } = await createActiveTask(worker, { doneStepCount });
      await reviewer.api.cancelTask({ taskId, reason: 'customer_cancelled' });

      await startApp({ user: worker, url: `/tasks/history/${taskId}` });
      await findRole('heading', 'Task cancelled');

      expect(screen.queryAllByText(/keep it safe and contact Support/)).toHaveLength(noticeCount);
    },
  );

  test('a link to another worker’s task shows none of it', async () => {
    const task = await addBalance(await createApprovedWorker(), 10_000);

    await startApp({ user: await createApprovedWorker(), url: `/tasks/history/${task.id}` });

    expect(await findText(/its details are no longer shown/)).toBeOnTheScreen();
  });

  test('a dismissed notice on Home stays dismissed after a restart', async () => {
    const worker = await createOnlineWorker();
    await addBalance(worker, 10_000);
    await startApp({ user: worker });
    await pressControl('Dismiss');

    await restartApp();
    await findText('No tasks near you right now.');

    expect(screen.queryByText('You earned ₹100')).toBeNull();
  });

  test('a decision shows a new notice on Home after the earlier one was dismissed', async () => {
    const worker = await createApprovedWorker();
    const reviewer = await createReviewer();
    const task = await createTaskInReview(worker);
    await startApp({ user: worker });
    await pressControl('Dismiss');

    await reviewer.api.reviewProof({ taskId: task.id, decision: 'approve' });

    expect(await findText('You earned ₹150')).toBeOnTheScreen();
  });
});
