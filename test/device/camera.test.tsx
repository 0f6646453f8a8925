import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '@/lib/device/camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

function renderViewfinder(picture) {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Viewfinder facing="front" {...props} />, {
    createNodeMock: () => ({ takePictureAsync: async () => picture }),
  });
  return props;
}

test.each(['granted', 'denied', 'undetermined'])('getPermission returns %s', async (status) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status });

  expect(await camera.getPermission()).toBe(status);
});

test('requestPermission returns the permission status', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await camera.requestPermission()).toBe('denied');
});

test('the viewfinder shows the requested camera', () => {
  renderViewfinder();

  expect(screen.root).toHaveProp('facing', 'front');
});

test.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
])('the %s event calls %s', (eventName, callbackName) => {
  const props = renderViewfinder();

  fireEvent(screen.root, eventName);

  expect(props[callbackName]).toHaveBeenCalledTimes(1);
});

test('takePhoto returns the URI of the picture', async () => {
  const { ref } = renderViewfinder({ uri: 'file:///cache/photo.jpg' });

  expect(await ref.current.takePhoto()).toBe('file:///cache/photo.jpg');
});

test('takePhoto rejects when the camera view returns no picture', async () => {
  const { ref } = renderViewfinder(undefined);

  await expect(ref.current.takePhoto()).rejects.toThrow('not mounted');
});
