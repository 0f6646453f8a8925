import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { NetworkButton } from '@/components/ui/network-button';

import { renderComponent } from './render-component';

const onPress = jest.fn();

beforeEach(() => onPress.mockClear());

function getButton() {
  return screen.getByRole('button', { name: 'Withdraw' });
}

test('a press calls onPress without the event', async () => {
  await renderComponent(<Button label="Withdraw" onPress={onPress} />);

  fireEvent.press(getButton(), { nativeEvent: {} });

  expect(onPress.mock.calls).toEqual([[]]);
});

test('a loading button is busy and cannot be pressed again', async () => {
  await renderComponent(<Button label="Withdraw" onPress={onPress} />);
  fireEvent.press(getButton());
  screen.rerender(<Button label="Withdraw" isLoading onPress={onPress} />);

  fireEvent.press(getButton());

  expect(getButton()).toBeBusy();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a disabled button cannot be pressed', async () => {
  await renderComponent(<Button label="Withdraw" isDisabled onPress={onPress} />);

  fireEvent.press(getButton());

  expect(onPress).not.toHaveBeenCalled();
});

test('a button with no background has a 48 dp target', async () => {
  await renderComponent(<Button variant="plain" label="Withdraw" onPress={onPress} />);

  expect(getButton()).toHaveStyle({ minHeight: 48, minWidth: 48 });
});

test.each([
  { isConnected: true, isDisabled: false, callCount: 1 },
  { isConnected: true, isDisabled: true, callCount: 0 },
  { isConnected: false, isDisabled: false, callCount: 0 },
])(
  'NetworkButton with isConnected $isConnected and isDisabled $isDisabled has $callCount calls after a press',
  async ({ isConnected, isDisabled, callCount }) => {
    await renderComponent(
      <NetworkButton label="Withdraw" isDisabled={isDisabled} onPress={onPress} />,
      { isConnected },
    );

    fireEvent.press(getButton());

    expect(onPress).toHaveBeenCalledTimes(callCount);
  },
);
