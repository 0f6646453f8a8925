import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { cleanupAsync, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getReactNativePersistence,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getAuth } from 'firebase-admin/auth';
import { AppState } from 'react-native';

import { ServicesProvider } from '@/context/services';
import { createFirebaseClient } from '@/lib/firebase';
import { openPreferences } from '@/lib/preferences';
import type { FirebaseClient } from '@/lib/services';

import { setUpBackend } from '../backend-lifecycle';
import { EMULATOR_HOST, PORTS, PROJECT_ID } from '../environment';

import { setUpClock } from './clock';
import { addDeviceListener, resetDevice } from './device';
import { deviceServices, resetDeviceServices } from './device-services';
import { restartListenersAfterCorruptFrames, setAppFirestore } from './firestore-connection';
import { abortRequests, APP_HOST, setUpRequests } from './requests';

const routes = getMockContext('app');
// With an empty transform cache, loading the routes inside a test could exceed its timeout.
routes.keys().forEach((routeKey) => routes(routeKey));

/** Null while the app is not running. */
let firebase: FirebaseClient | null = null;

function createAppClient() {
  const options = { projectId: PROJECT_ID, apiKey: 'test-api-key' };
  const client = createFirebaseClient(options, getReactNativePersistence(AsyncStorage));
  connectAuthEmulator(client.auth, `http://${APP_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(client.functions, APP_HOST, PORTS.functions);
  connectFirestoreEmulator(client.firestore, EMULATOR_HOST, PORTS.firestore);
  return client;
}

/** Stores what an earlier sign-in leaves on the phone. */
async function storeSession({ auth }: FirebaseClient, uid: string) {
  const { user } = await signInWithCustomToken(auth, await getAuth().createCustomToken(uid));
  const { claims } = await user.getIdTokenResult();
  const role = claims.role === 'reviewer' ? 'reviewer' : 'worker';
  await (await openPreferences()).updateState({ account: { uid, role } });
}

/** Starts the app at `url`, signed in as `user` or else with the stored session. */
export async function startApp({ user, url = '/' }: { user?: { id: string }; url?: string } = {}) {
  firebase = createAppClient();
  if (user) await storeSession(firebase, user.id);
  await setAppFirestore(firebase.firestore);
  // On Android, expo-router restores the navigation state of a context that it has seen before.
  const context = getMockContext('app');
  render(
    <ServicesProvider services={{ ...deviceServices, firebase }}>
      <ExpoRoot context={context} location={url} />
    </ServicesProvider>,
  );
}

/** Terminates the app. AsyncStorage and `device` keep their state. */
export async function stopApp() {
  await setAppFirestore(null);
  await cleanupAsync();
  focusManager.setFocused(undefined);
  await abortRequests();
  if (firebase) {
    await firebase.auth.authStateReady();
    await deleteApp(firebase.auth.app);
  }
  firebase = null;
}

export async function restartApp({ url }: { url?: string } = {}) {
  await stopApp();
  await startApp({ url });
}

/** Terminates the app, and replaces the phone by one with a fresh install. */
export async function switchDevice() {
  await stopApp();
  await AsyncStorage.clear();
  resetDevice();
  resetDeviceServices();
}

/** Gives each test an empty backend and a phone with a fresh install. */
export function setUpApp() {
  // One wait can include the cold starts of several functions.
  configure({ asyncUtilTimeout: 30_000 });
  jest.setTimeout(180_000);
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => ({
    remove: type === 'change' ? addDeviceListener('appState', listener) : () => {},
  }));

  // Listeners update the screens at any time, not only inside `act`.
  beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
  beforeEach(switchDevice);
  afterEach(stopApp);
  restartListenersAfterCorruptFrames();
  setUpRequests();
  setUpBackend();
  setUpClock();
}
