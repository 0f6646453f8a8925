import { registerRootComponent } from 'expo';
import { browserSessionPersistence } from 'firebase/auth';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { speech } from '@/lib/device/speech';
import type { Services } from '@/lib/services';

import { createEmulatorClient } from '../emulators/client-sdk';
import { DEV_EMULATORS } from '../environment';
import { createActiveTaskStore } from '../fakes/device/active-task';
import { files, imagePicker, links, network, photos } from '../fakes/device/browser-services';
import { initializeBrowserSettings } from '../fakes/device/browser-settings';
import { createFakeCamera } from '../fakes/device/camera';
import { BrowserDatePicker } from '../fakes/device/date-picker';
import { createFakeLocation } from '../fakes/device/location';
import { BrowserMapView } from '../fakes/device/map-view';
import { createFakePush } from '../fakes/device/push';
import { FAKE_OPERATOR } from '../fakes/operator';

initializeBrowserSettings();

const firebase = createEmulatorClient(DEV_EMULATORS, browserSessionPersistence);
const activeTaskStore = createActiveTaskStore(firebase);

const services: Services = {
  firebase,
  operator: FAKE_OPERATOR,
  location: createFakeLocation(activeTaskStore),
  camera: createFakeCamera(activeTaskStore),
  imagePicker,
  photos,
  files,
  network,
  push: createFakePush(firebase.auth),
  speech,
  links,
  MapView: BrowserMapView,
  DatePicker: BrowserDatePicker,
};

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
