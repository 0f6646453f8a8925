import { screen } from '@testing-library/react-native';

import { createReviewer, readById, readCollection } from '@/test/support';
import {
  advanceTime,
  completeDeliverySteps,
  device,
  deviceServices,
  enterText,
  findRole,
  findText,
  getRequestCount,
  holdTimers,
  leaveTask,
  loseNextResponse,
  pressControl,
  restartApp,
  setAirplaneMode,
  setFirestoreConnected,
  setUpApp,
  takeProofPhoto,
  waitForScreen,
  waitForTextRemoval,
} from '@/test/support/app';

import { startOnActiveTask, waitForEmptyOutbox } from './task-screens';

setUpApp();

function getStepStates() {
  return screen.getAllByLabelText(/ step$/).map(({ props }) => props['aria-label']);
}

describe('checklist', () => {
  test('a tick advances to the next step and starts the task', async () => {
    const { task } = await startOnActiveTask({ type: 'queue' });

    await pressControl('Arrived');
    await findRole('heading', 'Join the queue');
    await waitForTextRemoval(/Not sent yet/);

    expect(getStepStates()).toEqual(['Completed step', 'Current step', 'Later step', 'Later step']);
    expect(await readById('tasks', task.id)).toMatchObject({ status: 'in_progress' });
  });

  test('after a tick, the next step ignores a second tap for 400 ms', async () => {
    await startOnActiveTask();
    holdTimers(400);

    await pressControl('Arrived');
    await findText('Step 2 of 5');
    await waitForTextRemoval(/Not sent yet/);

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
    advanceTime(400);
    expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
  });

  test('a sent tick stays done while the task’s snapshot is late', async () => {
    await startOnActiveTask();
    await setFirestoreConnected(false);

    await pressControl('Arrived');
    await findText('Step 2 of 5');
    await waitForTextRemoval(/Not sent yet/);

    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  });

  test('ticks made with no network are marked as unsent, also after a restart', async () => {
    await startOnActiveTask();
    await setAirplaneMode(true);
    await pressControl('Arrived');
    await pressControl('Done');
    await findText('Step 3 of 5');

    await restartApp();
    await pressControl('Continue task');

    expect(await findText('Step 3 of 5')).toBeOnTheScreen();
    expect(screen.getAllByText(/Not sent yet/)).toHaveLength(2);
  });

  test('a tick whose response is lost is sent again, and the next tick follows it', async () => {
    const { task } = await startOnActiveTask();
    loseNextResponse('completeStep');

    await pressControl('Arrived');
    await pressControl('Done');
    await findText('Step 3 of 5');
    await waitForTextRemoval(/Not sent yet/);

    const { steps } = await readById('tasks', task.id);
    expect(steps.map(({ doneAt }) => doneAt !== null)).toEqual([true, true, false, false, false]);
    expect(getRequestCount('completeStep')).toBe(3);
  });

  test('the screen is kept awake only while the task is shown', async () => {
    await startOnActiveTask();
    await waitForScreen(() => expect(device.wakeLockCount).toBe(1));

    await pressControl('Back');

    await waitForScreen(() => expect(device.wakeLockCount).toBe(0));
  });
});

describe('directions and calls', () => {
  test('a label with &, # and Devanagari reaches the maps app intact', async () => {
    await startOnActiveTask({ pickup: { lat: 28.65, lng: 77.21, label: 'A&B #4, चौक' } });

    await pressControl('Directions');

    expect(device.openedUrls).toEqual([
      'geo:28.65,77.21?q=28.65,77.21(A%26B%20%234%2C%20%E0%A4%9A%E0%A5%8C%E0%A4%95)',
    ]);
  });

  test('after the pickup, Directions opens the drop point', async () => {
    await startOnActiveTask({ doneStepCount: 2, drop: { lat: 28.66, lng: 77.22, label: 'Gate' } });

    await pressControl('Directions');

    expect(device.openedUrls).toEqual(['geo:28.66,77.22?q=28.66,77.22(Gate)']);
  });

  test('a phone with no maps app shows a toast', async () => {
    jest.spyOn(deviceServices.links, 'openUrl').mockRejectedValue(new Error('no activity found'));
    await startOnActiveTask();

    await pressControl('Directions');

    expect(await findText('No app on this phone can open that.')).toBeOnTheScreen();
  });

  test('Call recipient opens the dialer', async () => {
    await startOnActiveTask({ recipientPhone: '9876543210' });

    await pressControl('Call recipient');

    expect(device.openedUrls).toEqual(['tel:+919876543210']);
  });

  test('a task with no recipient has no call button', async () => {
    await startOnActiveTask({ recipientPhone: null });

    expect(screen.queryByText('Call recipient')).toBeNull();
  });
});

describe('Safety', () => {
  test('Call 112 opens the dialer, also with no network', async () => {
    await startOnActiveTask();
    await setAirplaneMode(true);

    await pressControl('Safety');
    await pressControl('Call 112');

    expect(device.openedUrls).toEqual(['tel:112']);
  });

  test('Support sends a message with the task attached', async () => {
    const { task } = await startOnActiveTask();

    await pressControl('Safety');
    await pressControl('Support');
    await enterText('Your message', 'The lane is blocked');
    await pressControl('Send');
    await findText('Message sent');

    expect(await readCollection('supportTickets')).toMatchObject([
      { taskId: task.id, message: 'The lane is blocked' },
    ]);
  });

  test('leaving after the pickup warns about the item and opens a ticket', async () => {
    await startOnActiveTask({ doneStepCount: 2 });

    await pressControl('Safety');
    await pressControl('Leave this task');
    await findText(/carrying the customer’s item/);
    await pressControl('Another reason', 'radio');
    await pressControl('Leave task');
    await waitForEmptyOutbox();

    expect(await readCollection('supportTickets')).toMatchObject([{ topic: 'skip_after_action' }]);
  });

  test('leaving works with no network, and the task reopens with no ticks on reconnect', async () => {
    const { task } = await startOnActiveTask();
    await setAirplaneMode(true);
    await pressControl('Arrived');

    await leaveTask('Feels unsafe');
    await findText('Updates waiting to be sent: 2');

    expect(screen.queryByText('Continue task')).toBeNull();
    await setAirplaneMode(false);
    await waitForEmptyOutbox();
    expect(await readById('tasks', task.id)).toMatchObject({
      status: 'open',
      assignedWorkerId: null,
      steps: task.steps,
    });
  });
});

describe('cancellation', () => {
  test('closes the task and shows the reason on Home', async () => {
    const reviewer = await createReviewer();
    const { task } = await startOnActiveTask();

    await reviewer.api.cancelTask({ taskId: task.id, reason: 'The shop has moved' });

    expect(await findText('Reason: The shop has moved')).toBeOnTheScreen();
  });

  test('does not close a support message that is being written', async () => {
    const reviewer = await createReviewer();
    const { task } = await startOnActiveTask();
    await pressControl('Support');
    await enterText('Your message', 'Nobody is here');

    await reviewer.api.cancelTask({ taskId: task.id, reason: 'customer_cancelled' });
    await waitForScreen(() => screen.getByText('Task cancelled', { includeHiddenElements: true }));

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Nobody is here');
  });

  test('while the worker is offline, is shown on reconnect, empties the queue and keeps the proof', async () => {
    const reviewer = await createReviewer();
    const { task } = await startOnActiveTask();
    await setAirplaneMode(true);
    await reviewer.api.cancelTask({ taskId: task.id, reason: 'customer_cancelled' });
    await completeDeliverySteps();
    await takeProofPhoto();
    await findText('Updates waiting to be sent: 5');

    await setAirplaneMode(false);
    await waitForEmptyOutbox();

    expect(await findText(/^We have your proof.* Reason: Customer cancelled$/)).toBeOnTheScreen();
    expect(screen.queryByText('An update was not accepted')).toBeNull();
    expect(await readCollection('proofs')).toMatchObject([{ taskId: task.id }]);
    expect(await readCollection('supportTickets')).toMatchObject([
      { topic: 'proof_after_cancellation' },
    ]);
  });
});
