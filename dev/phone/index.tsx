import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import { DeviceMapView } from '@/components/map/device-map-view';
import { deviceServices } from '@/lib/device';
import type { Services } from '@/lib/services';

import { createEmulatorClient } from '../emulators/client-sdk';
import { ANDROID_EMULATOR_HOST, DEV_EMULATORS, HOST } from '../environment';
import { createActiveTaskStore } from '../fakes/device/active-task';
import { createFakeLocation } from '../fakes/device/location';
import { createFakePush } from '../fakes/device/push';
import { FAKE_OPERATOR } from '../fakes/operator';

/** The emulators run on the host that serves the bundle. */
function getEmulatorHost(): string {
  const [metroHost = HOST] = Constants.expoConfig?.hostUri?.split(':') ?? [];
  return Platform.OS === 'android' && metroHost === HOST ? ANDROID_EMULATOR_HOST : metroHost;
}

const firebase = createEmulatorClient(
  { ...DEV_EMULATORS, host: getEmulatorHost() },
  getReactNativePersistence(AsyncStorage),
);

const services: Services = {
  ...deviceServices,
  firebase,
  operator: FAKE_OPERATOR,
  location:
    process.env.EXPO_PUBLIC_REAL_LOCATION === 'true'
      ? deviceServices.location
      : createFakeLocation(createActiveTaskStore(firebase)),
  push: createFakePush(firebase.auth),
  MapView: DeviceMapView,
};

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
