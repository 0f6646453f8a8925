import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { DeviceMapView } from '@/components/map/device-map-view';
import { readConfig } from '@/lib/config';
import { deviceServices } from '@/lib/device';
import { push } from '@/lib/device/push';
import { createFirebaseClient } from '@/lib/firebase';
import type { Services } from '@/lib/services';

const { firebaseOptions, operator } = readConfig();

const services: Services = {
  ...deviceServices,
  firebase: createFirebaseClient(firebaseOptions, getReactNativePersistence(AsyncStorage)),
  operator,
  push,
  MapView: DeviceMapView,
};

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
