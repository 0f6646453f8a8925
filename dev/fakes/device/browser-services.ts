import type {
  FileService,
  ImagePickerService,
  LinkService,
  NetworkService,
  PhotoService,
} from '@/lib/services';

import { setDeviceSettings } from './browser-settings';
import { captureScene, getIdScene } from './scenes';

const FILE_CACHE_NAME = 'files';

function getFileUrl(fileName: string): string {
  return `/${encodeURIComponent(fileName)}`;
}

export const files: FileService = {
  async writeFile(fileName, base64) {
    const cache = await caches.open(FILE_CACHE_NAME);
    await cache.put(getFileUrl(fileName), new Response(base64));
  },

  async readFile(fileName) {
    const cache = await caches.open(FILE_CACHE_NAME);
    const response = await cache.match(getFileUrl(fileName));
    return response ? response.text() : null;
  },

  async deleteFile(fileName) {
    const cache = await caches.open(FILE_CACHE_NAME);
    await cache.delete(getFileUrl(fileName));
  },
};

export const imagePicker: ImagePickerService = {
  pickImage: () => captureScene(getIdScene()),
  getPendingImage: async () => null,
};

export const photos: PhotoService = {
  // A capture exists only in memory.
  deleteOriginals: async () => {},

  // The bundled images are already within the size limits.
  async compressPhoto(uri) {
    const response = await fetch(uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
};

export const network: NetworkService = {
  watchConnection(onChange) {
    const controller = new AbortController();
    const reportState = (): void => onChange(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

export const links: LinkService = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },

  async openAppSettings() {
    if (!window.confirm('Settings: allow location, camera and notifications?')) return;
    setDeviceSettings({
      locationPermission: 'granted',
      cameraPermission: 'granted',
      pushPermission: 'granted',
      isLocationApproximate: false,
    });
  },

  async openLocationSettings() {
    if (window.confirm('Settings: turn location on?'))
      setDeviceSettings({ isLocationEnabled: true });
  },
};
