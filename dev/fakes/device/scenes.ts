import { Asset } from 'expo-asset';

import idBack from '@/dev/photos/images/id-back.jpg';
import idFront from '@/dev/photos/images/id-front.jpg';
import selfie from '@/dev/photos/images/selfie.jpg';
import shopfront from '@/dev/photos/images/shopfront.jpg';

async function loadJpeg(assetModule: number): Promise<Blob> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return response.blob();
}

// The images load at startup, because a camera also works with no network.
const JPEGS = {
  idFront: loadJpeg(idFront),
  idBack: loadJpeg(idBack),
  selfie: loadJpeg(selfie),
  shopfront: loadJpeg(shopfront),
};

export type Scene = keyof typeof JPEGS;

let lastCapturedScene: Scene | undefined;

/** Returns the back of the ID card directly after a capture of its front, and otherwise the front. */
export function getIdScene(): Scene {
  return lastCapturedScene === 'idFront' ? 'idBack' : 'idFront';
}

/** Resolves to the URI of a JPEG with unique bytes. Decoders ignore the data after the image. */
export async function createSceneUri(scene: Scene): Promise<string> {
  const jpeg = new Blob([await JPEGS[scene], crypto.randomUUID()], { type: 'image/jpeg' });
  return URL.createObjectURL(jpeg);
}

export function captureScene(scene: Scene): Promise<string> {
  lastCapturedScene = scene;
  return createSceneUri(scene);
}
