import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { network } from '@/lib/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const [configuration] = NetInfo.configure.mock.lastCall;

test('the reachability request to a third-party host is disabled', () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [[true], [true]],
  [[false], [false]],
  [[null], [true]],
  [
    [true, true, false, false, true],
    [true, false, true],
  ],
])('watchConnection reports the isConnected values %j as %j', (values, expected) => {
  const onChange = jest.fn();
  network.watchConnection(onChange);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  values.forEach((isConnected) => emitState({ isConnected, isInternetReachable: false }));

  expect(onChange.mock.calls.flat()).toEqual(expected);
});

test('watchConnection refreshes the state when the app returns to the foreground', () => {
  network.watchConnection(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes both listeners', () => {
  const remove = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(remove);
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = network.watchConnection(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(2);
});
