import { act, render } from '@testing-library/react-native';

import { NetworkProvider } from '@/context/network';
import { ServicesProvider } from '@/context/services';
import { reconnectFirestore } from '@/lib/api/firestore';

jest.mock('@/lib/api/firestore', () => ({ reconnectFirestore: jest.fn() }));

beforeEach(() => jest.mocked(reconnectFirestore).mockClear());

function reportConnectionStates(connectionStates) {
  const watchConnection = jest.fn();
  const services = { network: { watchConnection }, firebase: { firestore: {} } };
  render(
    <ServicesProvider services={services}>
      <NetworkProvider />
    </ServicesProvider>,
  );
  const [onChange] = watchConnection.mock.lastCall;
  act(() => connectionStates.forEach(onChange));
}

test.each([
  [[true], 0],
  [[true, true], 0],
  [[true, false], 0],
  [[false, true], 1],
  [[true, false, true, true], 1],
  [[false, true, false, true], 2],
])('the connection states %j reconnect Firestore %i times', (connectionStates, reconnectCount) => {
  reportConnectionStates(connectionStates);

  expect(reconnectFirestore).toHaveBeenCalledTimes(reconnectCount);
});
