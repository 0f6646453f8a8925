/** Controls the connection of the running app's Firestore client. */

import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { reconnectFirestore } from '@/lib/api/firestore';

import { handleConsoleOutput } from './console-output';
import { device, emitDeviceEvent } from './device';

/** Null while the app is not running. */
let firestore: Firestore | null = null;
let isDisconnectedByTest = false;

export async function setAppFirestore(appFirestore: Firestore | null) {
  firestore = appFirestore;
  isDisconnectedByTest = false;
  if (firestore && !device.isConnected) await disableNetwork(firestore);
}

/** Connects or disconnects only the app's Firestore client, so that its listeners fall behind. */
export async function setFirestoreConnected(isConnected: boolean) {
  isDisconnectedByTest = !isConnected;
  if (firestore) await (isConnected ? enableNetwork : disableNetwork)(firestore);
}

/** Affects the app only, and lasts across a restart. The app itself reconnects Firestore. */
export async function setAirplaneMode(isEnabled: boolean) {
  device.isConnected = !isEnabled;
  if (firestore && isEnabled) await disableNetwork(firestore);
  emitDeviceEvent('connection', device.isConnected);
}

/** Has no effect while the test keeps the client disconnected. */
export async function restartListeners() {
  if (firestore && device.isConnected && !isDisconnectedByTest) await reconnectFirestore(firestore);
}

/**
 * The Firestore emulator can corrupt a frame of a listen stream, after which the SDK waits a minute
 * to reconnect. See https://github.com/firebase/firebase-tools/issues/8654.
 */
export function restartListenersAfterCorruptFrames() {
  handleConsoleOutput(
    /Received message larger than max|Response message parsing error|Using maximum backoff delay/,
    restartListeners,
  );
}
