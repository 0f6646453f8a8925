import { fireEvent, screen } from '@testing-library/react-native';

import { Sheet } from '@/components/ui/sheet';

import { renderComponent } from './render-component';

async function renderSheet({ hasInput }) {
  const onClose = jest.fn();
  await renderComponent(<Sheet title="Reason" hasInput={hasInput} onClose={onClose} />);
  return onClose;
}

function pressHardwareBack() {
  fireEvent(screen.getByText('Reason'), 'requestClose');
}

test('the hardware back button closes a sheet with no input', async () => {
  const onClose = await renderSheet({ hasInput: false });

  pressHardwareBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the hardware back button does not close a sheet that has input', async () => {
  const onClose = await renderSheet({ hasInput: true });

  pressHardwareBack();

  expect(onClose).not.toHaveBeenCalled();
});

test('Close closes a sheet that has input', async () => {
  const onClose = await renderSheet({ hasInput: true });

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
