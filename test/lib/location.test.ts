import { findPosition, requestPosition } from '@/lib/location';
import type { LocationService } from '@/lib/services';

const POSITION = { lat: 28.6315, lng: 77.2167, isMocked: false };

const failingLocation = {
  getPosition: () => Promise.reject(new Error('location services are off')),
} as Partial<LocationService> as LocationService;

function createSlowLocation(delayMs) {
  return {
    getPosition: () => new Promise((resolve) => setTimeout(resolve, delayMs, POSITION)),
  } as LocationService;
}

/** Runs every timer, and resolves to the value or the error of `promise`. */
async function runUntilSettled(promise) {
  const result = promise.catch((error) => error);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => jest.useFakeTimers());

test('requestPosition resolves to a position that arrives within 15 s', async () => {
  const position = await runUntilSettled(requestPosition(createSlowLocation(14_999)));

  expect(position).toEqual(POSITION);
});

test('requestPosition rejects with location_timeout after 15 s', async () => {
  const error = await runUntilSettled(requestPosition(createSlowLocation(15_001)));

  expect(error).toMatchObject({ code: 'location_timeout' });
});

test('requestPosition rejects with location_unavailable when the service fails', async () => {
  await expect(requestPosition(failingLocation)).rejects.toMatchObject({
    code: 'location_unavailable',
  });
});

test('findPosition resolves to null after timeoutMs', async () => {
  const position = await runUntilSettled(findPosition(createSlowLocation(2001), 2000));

  expect(position).toBeNull();
});

test('findPosition resolves to null when the service fails', async () => {
  expect(await findPosition(failingLocation)).toBeNull();
});
