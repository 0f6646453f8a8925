import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { push } from '@/lib/device/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [notificationHandler] = setNotificationHandler.mock.lastCall;
const PUSH_DATA = { event: 'task_nearby', subjectId: 'task-1' };

function createResponse({ data, payload }) {
  return {
    notification: {
      request: { identifier: 'message-1', content: { data }, trigger: { type: 'push', payload } },
    },
  };
}

function watchTaps() {
  const onTap = jest.fn();
  push.watchTaps(onTap);
  const [emitResponse] = addNotificationResponseReceivedListener.mock.lastCall;
  return { onTap, emitResponse };
}

beforeEach(() => {
  getLastNotificationResponse.mockReturnValue(null);
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
});

test('a notification is shown while the app is in the foreground', async () => {
  expect(await notificationHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test.each([
  ['a grant', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['a final denial', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  [
    'iOS before the prompt',
    'undetermined',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'Android 13 before the prompt',
    'undetermined',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
])('getPermission maps %s to %s', async (_description, expected, response) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe(expected);
});

test('requestPermission returns denied even when Android would prompt again', async () => {
  requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await push.requestPermission()).toBe('denied');
});

test('createChannel names the high-importance channel', async () => {
  await push.createChannel('अपडेट');

  expect(setNotificationChannelAsync).toHaveBeenCalledWith('updates', {
    name: 'अपडेट',
    importance: 6,
  });
});

test('getToken returns the native device token', async () => {
  getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'fcm-token' });

  expect(await push.getToken()).toBe('fcm-token');
});

test('watchToken reports a renewed token', () => {
  const onToken = jest.fn();
  push.watchToken(onToken);
  const [emitToken] = addPushTokenListener.mock.lastCall;

  emitToken({ type: 'android', data: 'renewed-token' });

  expect(onToken).toHaveBeenCalledWith('renewed-token');
});

test.each([
  ['FCM data', { data: { ...PUSH_DATA, 'google.message_id': 'message-1' } }],
  ['APNs custom keys', { data: null, payload: { aps: {}, ...PUSH_DATA } }],
])('watchTaps reads a tap from %s', (_description, message) => {
  const { onTap, emitResponse } = watchTaps();

  emitResponse(createResponse(message));

  expect(onTap.mock.calls).toEqual([[{ event: 'task_nearby', subjectId: 'task-1' }]]);
});

test.each([null, { event: 'unknown', subjectId: 'task-1' }, { event: 'task_nearby' }])(
  'watchTaps ignores a tap with the data %j',
  (data) => {
    const { onTap, emitResponse } = watchTaps();

    emitResponse(createResponse({ data }));

    expect(onTap).not.toHaveBeenCalled();
  },
);

test('watchTaps reports the tap that started the app to the first subscriber only', () => {
  getLastNotificationResponse.mockReturnValue(createResponse({ data: PUSH_DATA }));

  const firstSubscriber = watchTaps();
  const secondSubscriber = watchTaps();

  expect(firstSubscriber.onTap).toHaveBeenCalledWith(PUSH_DATA);
  expect(secondSubscriber.onTap).not.toHaveBeenCalled();
});

test('watchTaps reports the tap that started the app once when its event also arrives', () => {
  getLastNotificationResponse.mockReturnValue(createResponse({ data: PUSH_DATA }));
  const { onTap, emitResponse } = watchTaps();

  emitResponse(createResponse({ data: PUSH_DATA }));

  expect(onTap).toHaveBeenCalledTimes(1);
});

test.each([
  ['watchToken', addPushTokenListener],
  ['watchTaps', addNotificationResponseReceivedListener],
])('unsubscribing from %s removes the listener', (methodName, addListener) => {
  const remove = jest.fn();
  addListener.mockReturnValueOnce({ remove });
  const unsubscribe = push[methodName](jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
