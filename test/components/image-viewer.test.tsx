import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ImageViewer } from '@/components/media/image-viewer';

import { renderComponent } from './render-component';

beforeEach(() => jest.useFakeTimers());

function getTransform() {
  act(() => jest.runOnlyPendingTimers());
  const [viewport] = screen.UNSAFE_root.findAll(({ props }) => 'jestAnimatedStyle' in props);
  return getAnimatedStyle(viewport).transform;
}

test.each([
  [['Zoom in'], 1.6],
  [['Zoom in', 'Zoom in', 'Zoom out'], 1.6],
  [['Zoom out'], 1],
  [['Zoom in', 'Zoom in', 'Zoom in', 'Zoom in', 'Zoom in'], 6],
])('pressing %j scales the image by %d', async (buttonNames, expected) => {
  await renderComponent(
    <ImageViewer uri="file:///cache/id.jpg" title="ID front" onClose={jest.fn()} />,
  );

  buttonNames.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));

  expect(getTransform()).toContainEqual({ scale: expect.closeTo(expected) });
});
