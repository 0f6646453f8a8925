import { createOnlineWorker, readById, waitUntil } from '@/test/support';
import { moveDevice, startApp } from '@/test/support/app';

export const TIMEOUT_TEXT = /Finding your location took too long/;
export const START_POINT = { lat: 28.65, lng: 77.2 };

export function waitForLatitude(worker, latitude: number) {
  return waitUntil(async () => {
    const { lastLocation } = await readById('workers', worker.id);
    return lastLocation?.lat === latitude ? lastLocation : null;
  });
}

/** Resolves once the app has stored `START_POINT` and watches the position. */
export async function startTracking() {
  const worker = await createOnlineWorker();
  moveDevice(START_POINT);
  await startApp({ user: worker });
  await waitForLatitude(worker, START_POINT.lat);
  return worker;
}
