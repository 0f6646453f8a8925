import AsyncStorage from '@react-native-async-storage/async-storage';
import { FirebaseError } from 'firebase/app';

import { AppError } from '@/domain/errors';
import { startSender } from '@/lib/outbox/sender';
import { enqueueAction, enqueueWithPosition, openOutbox } from '@/lib/outbox/store';

import { buildPhotoAction, buildStepAction } from './actions';

const STORED = { status: 'stored' };
const NETWORK_ERROR = new FirebaseError('functions/internal', 'internal');

const sendAction = jest.fn();
const releaseAction = jest.fn();

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  sendAction.mockReset().mockResolvedValue(STORED);
  releaseAction.mockReset().mockResolvedValue(undefined);
  await AsyncStorage.clear();
});

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startWithQueue(queue) {
  const store = await openOutbox('worker-1');
  await store.updateState({ queue });
  const sender = startSender(store, { sendAction, releaseAction });
  await flushPromises();
  return { store, sender };
}

function getSentIds() {
  return sendAction.mock.calls.map(([action]) => action.id);
}

/** The next request settles after 5 s, with the result of `getResponse`. */
function delayNextResponse(getResponse: () => unknown = () => STORED) {
  sendAction.mockImplementationOnce(() =>
    new Promise((resolve) => setTimeout(resolve, 5000)).then(getResponse),
  );
}

/** Rejects every request, and returns the array that receives the second at which each began. */
function recordFailingRequests() {
  const requestSeconds: number[] = [];
  sendAction.mockImplementation(async () => {
    requestSeconds.push(Date.now() / 1000);
    throw NETWORK_ERROR;
  });
  return requestSeconds;
}

describe('order', () => {
  test('the stored queue is sent oldest first', async () => {
    const { store } = await startWithQueue([
      buildStepAction(0),
      buildStepAction(1),
      buildPhotoAction(),
    ]);

    expect(getSentIds()).toEqual(['step-0', 'step-1', 'photo']);
    expect(store.getState().queue).toEqual([]);
  });

  test('an action is sent as soon as it is queued', async () => {
    const { store } = await startWithQueue([]);

    await enqueueAction(store, buildStepAction(0));

    expect(getSentIds()).toEqual(['step-0']);
  });

  test('no second request starts while one is pending', async () => {
    delayNextResponse();
    const { store, sender } = await startWithQueue([buildStepAction(0)]);

    await enqueueAction(store, buildStepAction(1));
    sender.flush();
    await jest.advanceTimersByTimeAsync(4999);

    expect(getSentIds()).toEqual(['step-0']);
  });

  test('an action that is queued during a request is sent after it', async () => {
    delayNextResponse();
    const { store } = await startWithQueue([buildStepAction(0)]);

    await enqueueAction(store, buildStepAction(1));
    await jest.advanceTimersByTimeAsync(5000);

    expect(getSentIds()).toEqual(['step-0', 'step-1']);
  });

  test('a photo and the actions after it wait for its position', async () => {
    const position = { lat: 28.7, lng: 77.1, isMocked: false };
    const { store, sender } = await startWithQueue([]);
    await enqueueWithPosition(
      store,
      buildPhotoAction(),
      new Promise((resolve) => setTimeout(resolve, 5000, position)),
    );
    await enqueueAction(store, buildStepAction(0, 'task-2'));

    sender.flush();
    await jest.advanceTimersByTimeAsync(5000);

    expect(sendAction.mock.calls).toEqual([
      [{ ...buildPhotoAction(), position }],
      [buildStepAction(0, 'task-2')],
    ]);
  });

  test('a failed action is retried before the next one is sent', async () => {
    sendAction.mockRejectedValueOnce(NETWORK_ERROR);
    await startWithQueue([buildStepAction(0), buildStepAction(1)]);

    await jest.advanceTimersByTimeAsync(1000);

    expect(getSentIds()).toEqual(['step-0', 'step-0', 'step-1']);
  });
});

describe('backoff', () => {
  test('the retry delay doubles from 1 s up to 60 s', async () => {
    const requestSeconds = recordFailingRequests();
    await startWithQueue([buildStepAction(0)]);

    await jest.advanceTimersByTimeAsync(200_000);

    expect(requestSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  test('flush retries at once and resets the delay', async () => {
    const requestSeconds = recordFailingRequests();
    const { sender } = await startWithQueue([buildStepAction(0)]);
    await jest.advanceTimersByTimeAsync(10_000);

    sender.flush();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(requestSeconds).toEqual([0, 1, 3, 7, 10, 11, 13, 17]);
  });

  test('a delivered action resets the delay for the next one', async () => {
    const requestSeconds = recordFailingRequests();
    sendAction
      .mockRejectedValueOnce(NETWORK_ERROR)
      .mockRejectedValueOnce(NETWORK_ERROR)
      .mockResolvedValueOnce(STORED);
    await startWithQueue([buildStepAction(0), buildStepAction(1)]);

    await jest.advanceTimersByTimeAsync(6000);

    expect(requestSeconds).toEqual([3, 4, 6]);
  });
});

describe('errors', () => {
  test.each([
    ['a network failure', NETWORK_ERROR],
    ['a timeout', new FirebaseError('functions/deadline-exceeded', 'deadline-exceeded')],
    ['an overloaded server', new FirebaseError('functions/resource-exhausted', 'exhausted')],
    ['an HTTP 403 from a proxy', new FirebaseError('functions/permission-denied', 'denied')],
    ['an expired session', new AppError('not_signed_in', 'the request has no token')],
    ['the daily upload limit', new AppError('upload_limit', 'the limit is 100')],
    ['an unexpected exception', new TypeError('undefined is not a function')],
  ])('%s keeps the action and its photo', async (_, error) => {
    sendAction.mockRejectedValue(error);

    const { store } = await startWithQueue([buildPhotoAction()]);

    expect(store.getState()).toMatchObject({
      queue: [buildPhotoAction()],
      sentActions: [],
      refusal: null,
    });
    expect(releaseAction).not.toHaveBeenCalled();
  });

  test.each([
    'task_cancelled',
    'task_not_active',
    'task_not_assigned',
    'step_out_of_order',
    'photo_missing',
    'invalid_request',
  ] as const)('the refusal %s removes the action, and the next one is sent', async (errorCode) => {
    sendAction.mockRejectedValueOnce(new AppError(errorCode, 'refused'));

    const { store } = await startWithQueue([buildStepAction(0), buildStepAction(1)]);

    expect(store.getState()).toMatchObject({
      queue: [],
      sentActions: [
        { action: buildStepAction(0), outcome: { status: 'refused', errorCode } },
        { action: buildStepAction(1), outcome: STORED },
      ],
      refusal: errorCode,
    });
  });

  test('the cause of a retry is recorded until the action is delivered', async () => {
    sendAction.mockRejectedValueOnce(NETWORK_ERROR);
    const { store } = await startWithQueue([buildStepAction(0)]);
    expect(store.getState().retryErrorCode).toBe('network_unavailable');

    await jest.advanceTimersByTimeAsync(1000);

    expect(store.getState().retryErrorCode).toBeNull();
  });

  test('a photo is released once its action has left the queue', async () => {
    await startWithQueue([buildPhotoAction()]);

    expect(releaseAction.mock.calls).toEqual([[buildPhotoAction()]]);
  });

  test('a photo is kept when the removal of its action cannot be written', async () => {
    delayNextResponse();
    await startWithQueue([buildPhotoAction()]);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('the disk is full'));

    await jest.advanceTimersByTimeAsync(5000);

    expect(releaseAction).not.toHaveBeenCalled();
  });

  test('a photo that cannot be deleted neither repeats its action nor blocks the queue', async () => {
    releaseAction.mockRejectedValueOnce(new Error('the file is locked'));
    await startWithQueue([buildPhotoAction(), buildStepAction(0, 'task-2')]);

    await jest.advanceTimersByTimeAsync(1000);

    expect(getSentIds()).toEqual(['photo', 'step-0']);
  });
});

describe('stop', () => {
  test.each([
    ['succeeds', () => STORED],
    ['is refused', () => Promise.reject(new AppError('task_not_assigned', 'refused'))],
    ['fails', () => Promise.reject(NETWORK_ERROR)],
  ])('a request that %s after stop leaves the queue unchanged', async (_, getResponse) => {
    const queue = [buildPhotoAction(), buildStepAction(0, 'task-2')];
    delayNextResponse(getResponse);
    const { store, sender } = await startWithQueue(queue);

    sender.stop();
    await jest.runAllTimersAsync();

    expect(store.getState()).toMatchObject({ queue, sentActions: [], refusal: null });
    expect(getSentIds()).toEqual(['photo']);
    expect(releaseAction).not.toHaveBeenCalled();
  });

  test('stop cancels the scheduled retry', async () => {
    sendAction.mockRejectedValue(NETWORK_ERROR);
    const { sender } = await startWithQueue([buildStepAction(0)]);

    sender.stop();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('a stopped sender ignores new actions and flush', async () => {
    const { store, sender } = await startWithQueue([]);
    sender.stop();

    await enqueueAction(store, buildStepAction(0));
    sender.flush();

    expect(sendAction).not.toHaveBeenCalled();
  });
});
