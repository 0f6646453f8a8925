/** Intercepts the app's HTTP requests: callables and Auth. Firestore does not use `fetch`. */

import type { CallableName } from '@/domain/callables';

import { waitUntil } from '../wait-until';

import { device } from './device';

/** The tests' own clients use the loopback address, so they are never intercepted. */
export const APP_HOST = 'localhost';

/** The last segment of the URL's path. */
type RequestName = CallableName | 'accounts:signInWithCustomToken' | 'accounts:lookup' | 'token';
type Interceptor = (sendRequest: () => Promise<Response>) => Promise<Response>;

const nativeFetch = fetch;
const requestNames: string[] = [];
const interceptors = new Map<string, Interceptor>();
const serverResponses: Promise<Response>[] = [];
const abortCallbacks = new Set<() => void>();

function createNetworkError() {
  return new TypeError('Network request failed');
}

function sendToServer(input, init) {
  if (!device.isConnected) return Promise.reject(createNetworkError());
  const response = nativeFetch(input, init);
  serverResponses.push(response);
  return response;
}

function interceptFetch(input, init) {
  const { hostname, pathname } = new URL(String(input));
  if (hostname !== APP_HOST) return nativeFetch(input, init);

  const name = pathname.slice(pathname.lastIndexOf('/') + 1);
  const interceptor = interceptors.get(name);
  const sendRequest = () => sendToServer(input, init);
  requestNames.push(name);
  interceptors.delete(name);
  return new Promise<Response>((resolve, reject) => {
    abortCallbacks.add(() => reject(createNetworkError()));
    (interceptor ? interceptor(sendRequest) : sendRequest()).then(resolve, reject);
  });
}

/** Fails the app's open requests, and resolves when the server has finished those that it got. */
export async function abortRequests() {
  abortCallbacks.forEach((abortRequest) => abortRequest());
  abortCallbacks.clear();
  await Promise.allSettled(serverResponses.splice(0));
}

/** Counts every attempt in the current test, including those that failed. */
export function getRequestCount(name: RequestName) {
  return requestNames.filter((requestName) => requestName === name).length;
}

export function waitForRequest(name: RequestName) {
  return waitUntil(() => getRequestCount(name) > 0);
}

/** The next request does not reach the server. */
export function failNextRequest(name: RequestName) {
  interceptors.set(name, () => Promise.reject(createNetworkError()));
}

/** The server handles the next request, and the app gets a network error. */
export function loseNextResponse(name: RequestName) {
  interceptors.set(name, async (sendRequest) => {
    await (await sendRequest()).text();
    throw createNetworkError();
  });
}

function createGate() {
  const controls = { release: () => {}, fail: () => {} };
  const released = new Promise<void>((resolve, reject) => {
    controls.release = resolve;
    controls.fail = () => reject(createNetworkError());
  });
  return { controls, released };
}

/** The next request reaches the server only after `release()`. `fail()` aborts it. */
export function holdNextRequest(name: RequestName) {
  const { controls, released } = createGate();
  interceptors.set(name, (sendRequest) => released.then(sendRequest));
  return controls;
}

/** The server handles the next request, and the app gets the response only after `release()`. */
export function holdNextResponse(name: RequestName) {
  const { controls, released } = createGate();
  interceptors.set(name, async (sendRequest) => {
    const [response] = await Promise.all([sendRequest(), released]);
    return response;
  });
  return controls;
}

export function setUpRequests() {
  globalThis.fetch = interceptFetch;
  beforeEach(() => {
    requestNames.length = 0;
    interceptors.clear();
  });
}
