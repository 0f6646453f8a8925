import type { Services } from '@/lib/services';

import { camera } from './camera';
import { DatePicker } from './date-picker';
import { files } from './files';
import { imagePicker } from './image-picker';
import { links } from './links';
import { location } from './location';
import { network } from './network';
import { photos } from './photos';
import { speech } from './speech';

/**
 * `push` is left out because importing expo-notifications throws in Expo Go on Android.
 * The phone's `MapView` is `DeviceMapView` in components/map.
 */
export const deviceServices: Omit<Services, 'firebase' | 'operator' | 'push' | 'MapView'> = {
  location,
  camera,
  imagePicker,
  photos,
  files,
  network,
  speech,
  links,
  DatePicker,
};
