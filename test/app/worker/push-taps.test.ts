import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { PushEvent } from '@/domain/push';
import { HOUR_MS } from '@/domain/time';
import { getRef } from '@/functions/src/firestore';
import { createTicket } from '@/lib/api/support';
import {
  addBalance,
  createActiveTask,
  createOnlineWorker,
  createReviewer,
  createTask,
  createTaskInReview,
  getPushMessages,
  payoutGateway,
  readById,
  readCollection,
  runScheduledJob,
  waitForTriggers,
  waitUntil,
} from '@/test/support';
import {
  device,
  findRole,
  pressControl,
  setAirplaneMode,
  setUpApp,
  startApp,
  stopApp,
  tapPush,
} from '@/test/support/app';

import { startOnActiveTask } from './task-screens';

setUpApp();

async function reviewProfile({ worker, reviewer }, decision) {
  await getRef('workers', worker.id).update({ status: 'pending_review', online: false });
  const { submittedAt } = await readById('verifications', worker.id);
  await reviewer.api.reviewWorker({
    workerId: worker.id,
    submittedAt: submittedAt.toISOString(),
    ...decision,
  });
}

async function reviewProof({ worker, reviewer }, decision) {
  const task = await createTaskInReview(worker);
  await reviewer.api.reviewProof({ taskId: task.id, ...decision });
}

async function withdrawBalance({ worker }, outcome) {
  await addBalance(worker, 50_000);
  await payoutGateway.configure({ outcome });
  await worker.api.requestWithdrawal({ requestId: randomUUID(), amountPaise: 50_000 });
}

const EVENT_CAUSES: Record<PushEvent, (users) => Promise<unknown>> = {
  task_nearby: () => createTask(),
  profile_approved: (users) => reviewProfile(users, { decision: 'approve' }),
  profile_rejected: (users) => reviewProfile(users, { decision: 'reject', reason: 'id_blurry' }),
  proof_accepted: (users) => reviewProof(users, { decision: 'approve' }),
  proof_rejected: (users) => reviewProof(users, { decision: 'reject', reason: 'photo_unclear' }),
  async task_cancelled({ worker, reviewer }) {
    const task = await createActiveTask(worker);
    await reviewer.api.cancelTask({ taskId: task.id, reason: 'customer_cancelled' });
  },
  withdrawal_paid: (users) => withdrawBalance(users, 'paid'),
  withdrawal_failed: (users) => withdrawBalance(users, 'failed'),
  async support_reply({ worker, reviewer }) {
    await createTicket(worker.firestore, {
      workerId: worker.id,
      taskId: null,
      message: 'When is pay sent?',
    });
    const [ticket] = await readCollection('supportTickets');
    await reviewer.api.closeTicket({ ticketId: ticket.id, reply: 'Today' });
  },
  set_offline: () => runScheduledJob('setIdleWorkersOffline', new Date(Date.now() + 3 * HOUR_MS)),
};

/** Makes the backend send `event`, and resolves to its recipient and its data payload. */
async function sendPush(event: PushEvent) {
  const worker = await createOnlineWorker({ pushToken: device.pushToken });
  const reviewer = await createReviewer();
  await waitForTriggers();
  await EVENT_CAUSES[event]({ worker, reviewer });
  const { data } = await waitUntil(async () => (await getPushMessages(event)).at(0));
  return { worker, data };
}

describe.each([
  ['task_nearby', 'button', 'Accept'],
  ['profile_approved', 'heading', 'You are approved'],
  ['profile_rejected', 'heading', 'Profile not approved'],
  ['proof_accepted', 'heading', 'You earned ₹150'],
  ['proof_rejected', 'heading', 'Proof not accepted'],
  ['task_cancelled', 'heading', 'Task cancelled'],
  ['withdrawal_paid', 'heading', '₹500 paid'],
  ['withdrawal_failed', 'heading', 'Withdrawal failed'],
  ['support_reply', 'heading', 'Your messages'],
  ['set_offline', 'switch', 'You are offline'],
] as const)('a tap on %s', (event, role, name) => {
  test(`shows "${name}" while the app runs`, async () => {
    const { worker, data } = await sendPush(event);
    await startApp({ user: worker });
    await pressControl('Profile', 'tab');

    tapPush(data);

    expect(await findRole(role, name)).toBeOnTheScreen();
  });

  test(`shows "${name}" on a cold start`, async () => {
    const { worker, data } = await sendPush(event);

    tapPush(data);
    await startApp({ user: worker });

    expect(await findRole(role, name)).toBeOnTheScreen();
  });
});

describe('navigation after a tap', () => {
  test('Back leads to Home after a cold start with a cached session', async () => {
    const { worker, data } = await sendPush('task_nearby');
    await startApp({ user: worker });
    await findRole('heading', 'Hello, Ravi Kumar');
    await stopApp();
    tapPush(data);
    await startApp();
    await findRole('button', 'Accept');

    await pressControl('Back');

    expect(await findRole('heading', 'Hello, Ravi Kumar')).toBeOnTheScreen();
  });

  test('task_cancelled opens the outcome although the cached task is still active', async () => {
    const reviewer = await createReviewer();
    const { task } = await startOnActiveTask();
    await stopApp();
    await reviewer.api.cancelTask({ taskId: task.id, reason: 'customer_cancelled' });
    await setAirplaneMode(true);

    tapPush({ event: 'task_cancelled', subjectId: task.id });
    await startApp();
    await findRole('button', 'Back');
    await setAirplaneMode(false);

    expect(await findRole('heading', 'Task cancelled')).toBeOnTheScreen();
  });

  test('set_offline returns to the existing Home from a screen on top of it', async () => {
    const { worker, data } = await sendPush('set_offline');
    await startApp({ user: worker });
    await pressControl('Profile', 'tab');
    await pressControl('Task history');
    await findRole('heading', 'Task history');

    tapPush(data);
    await findRole('switch', 'Online');

    expect(screen.getAllByRole('switch', { includeHiddenElements: true })).toHaveLength(1);
  });
});
