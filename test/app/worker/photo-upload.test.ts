import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { CENTER, readCollection, setGatewayFailure } from '@/test/support';
import {
  device,
  findText,
  getRequestCount,
  holdNextResponse,
  moveDevice,
  moveToBackground,
  pressControl,
  restartApp,
  returnToForeground,
  setAirplaneMode,
  setUpApp,
  shiftClock,
  startApp,
  stopApp,
  takeProofPhoto,
  waitForRequest,
  waitForScreen,
} from '@/test/support/app';

import { startOnProofStep, waitForEmptyOutbox } from './task-screens';

setUpApp();

async function queuePhotoOffline() {
  await startOnProofStep('photo');
  await setAirplaneMode(true);
  await takeProofPhoto();
  await findText('Updates waiting to be sent: 1');
}

test('a queued photo keeps the position and the time of its capture', async () => {
  await queuePhotoOffline();
  const queuedAtMs = Date.now();
  moveDevice(CENTER);
  shiftClock(20 * MINUTE_MS);

  await setAirplaneMode(false);
  await waitForEmptyOutbox();

  const [proof] = await readCollection('proofs');
  expect(proof).toMatchObject({ flag: null, status: 'accepted' });
  expect(proof.capturedAt.getTime()).toBeLessThanOrEqual(queuedAtMs);
});

test('a queued photo is sent after the app is killed and its cache directory is cleared', async () => {
  await queuePhotoOffline();
  await stopApp();
  device.cacheFiles.clear();
  await setAirplaneMode(false);

  await startApp();

  expect(await findText('You earned ₹150')).toBeOnTheScreen();
  await waitForScreen(() => expect(device.documentFiles.size).toBe(0));
});

test('an upload that is aborted in the background is retried, and one proof exists', async () => {
  await startOnProofStep('photo');
  const response = holdNextResponse('uploadMedia');
  await takeProofPhoto();
  await waitForRequest('uploadMedia');

  moveToBackground();
  response.fail();
  returnToForeground();
  await waitForEmptyOutbox();

  expect(getRequestCount('uploadMedia')).toBeGreaterThan(1);
  expect(await readCollection('proofs')).toMatchObject([{ status: 'accepted' }]);
});

test('while the media store fails, the photo is kept and the cause is shown', async () => {
  await startOnProofStep('photo');
  await setGatewayFailure('media.put');
  await takeProofPhoto();
  await findText(/Your photo is saved/);
  expect(screen.getByText(/Try again/)).toBeOnTheScreen();
  expect(device.documentFiles.size).toBe(1);

  await setGatewayFailure('media.put', false);

  expect(await findText('You earned ₹150')).toBeOnTheScreen();
});

test('a proof whose response arrives after the app is killed pays once', async () => {
  await startOnProofStep('photo');
  holdNextResponse('submitProof');
  await takeProofPhoto();
  await findText('You earned ₹150');

  await restartApp();
  await waitForEmptyOutbox();

  expect(getRequestCount('submitProof')).toBe(2);
  expect(screen.queryByText('An update was not accepted')).toBeNull();
  expect(await readCollection('ledgerEntries')).toMatchObject([{ amountPaise: 15_000 }]);
});

test('a queued photo whose file is lost is reported until a new photo replaces it', async () => {
  await queuePhotoOffline();
  device.documentFiles.clear();
  await setAirplaneMode(false);
  await findText('A photo was not saved. Take it again.');

  await pressControl('Continue task');
  await takeProofPhoto();
  await waitForEmptyOutbox();

  expect(await findText('You earned ₹150')).toBeOnTheScreen();
  expect(screen.queryByText('A photo was not saved. Take it again.')).toBeNull();
});
