import { Camera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraService, ViewfinderProps } from '@/lib/services';

const CAPTURE_QUALITY = 0.9;

function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<string> {
      const picture = await cameraRef.current?.takePictureAsync({ quality: CAPTURE_QUALITY });
      if (!picture) throw new Error('takePhoto was called while the camera view was not mounted');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: CameraService = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  Viewfinder,
};
