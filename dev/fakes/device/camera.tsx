import { Image } from 'expo-image';
import { type ReactElement, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraService, ViewfinderProps } from '@/lib/services';

import type { ActiveTaskStore } from './active-task';
import { captureScene, createSceneUri, getIdScene, type Scene } from './scenes';
import { createFakePermission, deviceSettings } from './settings';

interface Props extends ViewfinderProps {
  selectScene(facing: ViewfinderProps['facing']): Scene;
}

function SceneViewfinder({ ref, facing, onReady, onError, selectScene }: Props): ReactElement {
  const [scene] = useState(() => selectScene(facing));
  const [uri, setUri] = useState<string>();

  useEffect(() => void createSceneUri(scene).then(setUri), [scene]);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!deviceSettings.getState().isCameraAvailable)
        throw new Error('isCameraAvailable is false');
      return captureScene(scene);
    },
  }));

  return <Image source={uri} onLoad={onReady} onError={onError} style={StyleSheet.absoluteFill} />;
}

/** The back camera shows a shopfront while a task is active, and an ID card otherwise. */
export function createFakeCamera(activeTaskStore: ActiveTaskStore): CameraService {
  function selectScene(facing: ViewfinderProps['facing']): Scene {
    if (facing === 'front') return 'selfie';
    return activeTaskStore.getState().task ? 'shopfront' : getIdScene();
  }

  return {
    ...createFakePermission('cameraPermission'),
    Viewfinder: (props) => <SceneViewfinder {...props} selectScene={selectScene} />,
  };
}
