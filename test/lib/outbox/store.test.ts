import AsyncStorage from '@react-native-async-storage/async-storage';

import { dequeueAction, enqueueAction, enqueueWithPosition, openOutbox } from '@/lib/outbox/store';
import { clearCaches } from '@/lib/storage';

import { buildPhotoAction, buildStepAction } from './actions';

beforeEach(() => AsyncStorage.clear());

async function readQueue(workerId) {
  return (await openOutbox(workerId)).getState().queue;
}

test('actions that are queued concurrently are all stored, in order', async () => {
  const store = await openOutbox('worker-1');

  await Promise.all([
    enqueueAction(store, buildStepAction(0)),
    enqueueAction(store, buildPhotoAction()),
  ]);

  expect(await readQueue('worker-1')).toEqual([buildStepAction(0), buildPhotoAction()]);
});

test('the queue remains after sign-out has cleared the caches', async () => {
  await enqueueAction(await openOutbox('worker-1'), buildStepAction(0));

  await clearCaches();

  expect(await readQueue('worker-1')).toEqual([buildStepAction(0)]);
});

test('each worker on a phone has a separate queue', async () => {
  await enqueueAction(await openOutbox('worker-1'), buildStepAction(0));

  expect(await readQueue('worker-2')).toEqual([]);
});

test('only the latest 40 acknowledged actions are kept', async () => {
  const store = await openOutbox('worker-1');
  const actions = Array.from({ length: 45 }, (_, index) => buildStepAction(index));

  await Promise.all(
    actions.map((action) => dequeueAction(store, { action, outcome: { status: 'stored' } })),
  );

  expect(store.getState().sentActions.map(({ action }) => action)).toEqual(actions.slice(5));
});

test('a photo whose position never arrived is queued and not held after a restart', async () => {
  const action = { ...buildPhotoAction(), position: null };
  await enqueueWithPosition(await openOutbox('worker-1'), action, new Promise(() => {}));

  const store = await openOutbox('worker-1');

  expect(store.getState()).toMatchObject({ queue: [action], heldActionId: null });
});

test('the cause of a retry does not survive a restart', async () => {
  await (await openOutbox('worker-1')).updateState({ retryErrorCode: 'server_busy' });

  const store = await openOutbox('worker-1');

  expect(store.getState().retryErrorCode).toBeNull();
});

test('opening the outbox writes nothing, so that it opens on a full disk', async () => {
  jest.mocked(AsyncStorage.setItem).mockClear();

  await openOutbox('worker-1');

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('a new action clears the earlier refusal', async () => {
  const store = await openOutbox('worker-1');
  await store.updateState({ refusal: 'photo_missing' });

  await enqueueAction(store, buildStepAction(0));

  expect(store.getState().refusal).toBeNull();
});
