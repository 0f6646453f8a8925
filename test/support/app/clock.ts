/**
 * Jest's fake timers would stop the Firebase SDKs, which share the app's globals. Here timers run
 * in real time, and a test can also move the clock forward.
 */

import { act } from '@testing-library/react-native';

interface Timer {
  callback(): void;
  dueMs: number;
  /** Null for a timeout. */
  intervalMs: number | null;
}

const native = { Date, setTimeout, setInterval, clearTimeout };
const timers = new Map<NodeJS.Timeout, Timer>();
const heldDelaysMs = new Set<number>();
let offsetMs = 0;

function getNowMs() {
  return native.Date.now() + offsetMs;
}

function clearTimer(handle) {
  timers.delete(handle);
  native.clearTimeout(handle);
}

function runTimer(handle: NodeJS.Timeout) {
  const timer = timers.get(handle);
  if (!timer) return;
  if (timer.intervalMs === null) clearTimer(handle);
  else timer.dueMs = getNowMs() + timer.intervalMs;
  timer.callback();
}

function createScheduler(name: 'setTimeout' | 'setInterval') {
  return (callback, delayMs = 0, ...callbackArguments) => {
    const isHeld = heldDelaysMs.has(delayMs);
    const handle = native[name](() => isHeld || runTimer(handle), delayMs);
    timers.set(handle, {
      callback: () => callback(...callbackArguments),
      dueMs: getNowMs() + delayMs,
      intervalMs: name === 'setInterval' ? delayMs : null,
    });
    return handle;
  };
}

/** Later timers with exactly `delayMs` run only in `advanceTime`. */
export function holdTimers(delayMs: number) {
  heldDelaysMs.add(delayMs);
}

/** Moves the clock and runs no timer, as when the app is suspended or the clock is set wrong. */
export function shiftClock(durationMs: number) {
  offsetMs += durationMs;
}

/** Moves the clock, and runs once each timer that is then due. The server's clock does not move. */
export function advanceTime(durationMs: number) {
  // `act` first runs the pending effects, which can start timers.
  act(() => {});
  shiftClock(durationMs);
  const dueTimers = [...timers].filter(([, { dueMs }]) => dueMs <= getNowMs());
  act(() => dueTimers.forEach(([handle]) => runTimer(handle)));
}

export function setUpClock() {
  Object.assign(globalThis, {
    setTimeout: createScheduler('setTimeout'),
    setInterval: createScheduler('setInterval'),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
    Date: new Proxy(native.Date, {
      construct: (target, values) =>
        Reflect.construct(target, values.length ? values : [getNowMs()]),
      get: (target, property) => (property === 'now' ? getNowMs : target[property]),
    }),
  });
  afterEach(() => {
    offsetMs = 0;
    heldDelaysMs.clear();
  });
  // The timeout of a request that never settles would keep Jest's process alive.
  afterAll(() => [...timers.keys()].forEach(clearTimer));
}
