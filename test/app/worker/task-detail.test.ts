import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { getRef } from '@/functions/src/firestore';
import {
  createOnlineWorker,
  createTask,
  pauseTriggers,
  readById,
  readCollection,
  waitUntil,
} from '@/test/support';
import {
  advanceTime,
  device,
  deviceServices,
  failNextRequest,
  findRole,
  findText,
  finishSpeech,
  getRequestCount,
  getTexts,
  holdNextRequest,
  loseNextResponse,
  pressControl,
  setAirplaneMode,
  setUpApp,
  startApp,
  waitForScreen,
} from '@/test/support/app';

import { startOnTaskDetail, waitForEmptyOutbox } from './task-screens';

setUpApp();

const UNAVAILABLE_TITLE = 'Task no longer available';

async function skipTask(reason: string) {
  await pressControl('Skip');
  await pressControl(reason, 'radio');
  await pressControl('Skip task');
}

describe('content', () => {
  test('shows the pay, distances, time, proof type, steps and both map points', async () => {
    const { task } = await startOnTaskDetail({ proofType: 'code', recipientPhone: '9876543210' });

    expect(getTexts()).toEqual(
      expect.arrayContaining([
        '₹150',
        'approx. 2.0 km',
        '30 min',
        'Code proof',
        'Sharma Store, Paharganj',
        'Drop · approx. 1.0 km from pickup',
        'Sadar Bazaar, Gate 2',
        'Collect the parcel',
        'Ask the recipient for the code',
      ]),
    );
    expect(screen.getByTestId('map').props).toMatchObject({ pickup: task.pickup, drop: task.drop });
    expect(screen.queryByText(/Call recipient|43210/)).toBeNull();
  });

  test('a buy and deliver task shows the prepaid notice', async () => {
    await startOnTaskDetail({ type: 'buy_deliver' });

    expect(screen.getByText(/Never spend your own money/)).toBeOnTheScreen();
  });

  test('a task that another worker takes becomes unavailable, with a way back to Home', async () => {
    const otherWorker = await createOnlineWorker();
    const { task } = await startOnTaskDetail();

    await otherWorker.api.acceptTask({ taskId: task.id });
    await findRole('heading', UNAVAILABLE_TITLE);
    await pressControl('See other tasks');

    expect(await findText('No tasks near you right now.')).toBeOnTheScreen();
  });

  test('a task becomes unavailable at its expiry, before the server removes its offer', async () => {
    await startOnTaskDetail({ expiresInMinutes: 10 });

    advanceTime(11 * MINUTE_MS);

    expect(screen.getByRole('heading', { name: UNAVAILABLE_TITLE })).toBeOnTheScreen();
  });
});

describe('Accept', () => {
  test('a slow request shows a spinner and is not repeated', async () => {
    await startOnTaskDetail();
    const request = holdNextRequest('acceptTask');

    await pressControl('Accept');
    fireEvent.press(await findRole('button', 'Accept', { busy: true }));

    expect(screen.getByRole('button', { name: 'Skip' })).toBeDisabled();
    request.release();
    await findRole('heading', 'Active task');
    expect(getRequestCount('acceptTask')).toBe(1);
  });

  test('Back from the accepted task leads to Home', async () => {
    await startOnTaskDetail();
    await pressControl('Accept');
    await findRole('heading', 'Active task');

    await pressControl('Back');

    expect(await findRole('button', 'Continue task')).toBeOnTheScreen();
  });

  test('a stale offer of a taken task shows "Task no longer available"', async () => {
    const otherWorker = await createOnlineWorker();
    const { task } = await startOnTaskDetail();
    await pauseTriggers();
    await otherWorker.api.acceptTask({ taskId: task.id });

    await pressControl('Accept');

    expect(await findRole('heading', UNAVAILABLE_TITLE)).toBeOnTheScreen();
  });

  test.each([
    [{ online: false }, 'Go online to accept a task.'],
    [{ status: 'suspended', online: false }, 'This needs an approved profile.'],
    [
      { activeTaskId: 'other-task' },
      'A task is still in progress. It must be finished or left first.',
    ],
  ] as const)('a refusal for a worker with %j shows its reason', async (fields, expectedText) => {
    const { worker } = await startOnTaskDetail();
    await pauseTriggers();
    await getRef('workers', worker.id).update(fields);

    await pressControl('Accept');

    expect(await findRole('alert', expectedText)).toBeOnTheScreen();
  });

  test('a failed request can be retried', async () => {
    await startOnTaskDetail();
    failNextRequest('acceptTask');
    await pressControl('Accept');
    await findRole('alert', /Could not connect/);

    await pressControl('Accept');

    expect(await findRole('heading', 'Active task')).toBeOnTheScreen();
  });

  test('a lost response still opens the active task', async () => {
    await startOnTaskDetail();
    loseNextResponse('acceptTask');

    await pressControl('Accept');

    expect(await findRole('heading', 'Active task')).toBeOnTheScreen();
  });

  test('is disabled with no network', async () => {
    await startOnTaskDetail();

    await setAirplaneMode(true);

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByText('No internet connection')).toBeOnTheScreen();
  });
});

describe('Skip', () => {
  test('needs a reason', async () => {
    await startOnTaskDetail();

    await pressControl('Skip');

    expect(await findRole('button', 'Skip task')).toBeDisabled();
  });

  test('stores the reason and hides the task, which stays open', async () => {
    const { task } = await startOnTaskDetail();

    await skipTask('Too far');
    await waitForEmptyOutbox();

    expect(screen.getByText('No tasks near you right now.')).toBeOnTheScreen();
    expect(await readCollection('skips')).toMatchObject([{ taskId: task.id, reason: 'too_far' }]);
    expect(await readById('tasks', task.id)).toMatchObject({ status: 'open' });
  });

  test('an offer that is opened with no network can be skipped, and the skip is sent later', async () => {
    await createTask();
    await startApp({ user: await createOnlineWorker() });
    await findText('₹150');
    await setAirplaneMode(true);

    await pressControl('₹150');
    await skipTask('Feels unsafe');
    await findText('No tasks near you right now.');
    await setAirplaneMode(false);
    await waitForEmptyOutbox();

    expect(await readCollection('skips')).toMatchObject([{ reason: 'unsafe' }]);
  });
});

describe('Listen', () => {
  test('reads the pay and the steps', async () => {
    await startOnTaskDetail({ type: 'photo' });

    await pressControl('Listen');
    await findRole('button', 'Stop');

    expect(device.utterances).toEqual([
      {
        language: 'en',
        text: 'Take photos. Pay: 150 rupees. About 30 minutes. Go to the location, Sharma Store, Paharganj. Take a photo as proof.',
      },
    ]);
  });

  test('uses the worker’s language', async () => {
    await createTask();
    await startApp({ user: await createOnlineWorker({ language: 'hi' }) });
    await pressControl('₹150');

    await pressControl('सुनें');
    await waitUntil(() => device.isSpeaking);

    expect(device.utterances).toEqual([
      { language: 'hi', text: expect.stringContaining('150 रुपये') },
    ]);
  });

  test.each(['Stop', 'Back'])('%s ends the speech', async (buttonName) => {
    await startOnTaskDetail();
    await pressControl('Listen');
    await waitUntil(() => device.isSpeaking);

    await pressControl(buttonName);

    await waitForScreen(() => expect(device.isSpeaking).toBe(false));
  });

  test('is offered again when the speech ends', async () => {
    await startOnTaskDetail();
    await pressControl('Listen');
    await findRole('button', 'Stop');

    finishSpeech();

    expect(await findRole('button', 'Listen')).toBeOnTheScreen();
  });

  test('a phone that cannot speak shows a toast', async () => {
    jest.spyOn(deviceServices.speech, 'speakText').mockRejectedValue(new Error('no speech engine'));
    await startOnTaskDetail();

    await pressControl('Listen');

    expect(await findText('This phone could not read the task aloud.')).toBeOnTheScreen();
  });
});
