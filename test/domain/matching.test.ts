import {
  getWorkerMatchKey,
  hasDistanceDrifted,
  type MatchInput,
  matchOffer,
  sortOffers,
} from '@/domain/matching';
import { TASK_STATUSES } from '@/domain/task';
import type { Worker } from '@/domain/worker';

import { buildTask, buildWorker, DELHI_CENTER, getPointNorth, NOW } from './fixtures';

function findOffer(overrides: Partial<MatchInput> = {}) {
  return matchOffer({
    worker: buildWorker(),
    task: buildTask(),
    hasSkipped: false,
    now: NOW,
    ...overrides,
  });
}

const INELIGIBLE_WORKERS: [string, Partial<Worker>][] = [
  ['is offline', { online: false }],
  ['is a draft', { status: 'draft' }],
  ['is pending review', { status: 'pending_review' }],
  ['is rejected', { status: 'rejected' }],
  ['is suspended', { status: 'suspended' }],
  ['requested deletion', { deletionRequestedAt: NOW }],
  ['holds a task', { activeTaskId: 'task-2' }],
  ['has no location', { lastLocation: null }],
  ['is too far north', { lastLocation: { ...getPointNorth(10), at: NOW } }],
  ['is too far east', { lastLocation: { ...DELHI_CENTER, lng: 77.3, at: NOW } }],
  ['has another city', { city: 'jaipur' }],
  ['lacks the skill', { skills: ['queue', 'photo'] }],
];

describe('matchOffer', () => {
  test("returns the task's pay and duration with the worker's distance to the pickup", () => {
    expect(findOffer()).toMatchObject({
      taskId: 'task-1',
      workerId: 'worker-1',
      payPaise: 12_000,
      estMinutes: 30,
      distanceKm: expect.closeTo(2),
    });
  });

  test("omits the recipient's phone number", () => {
    expect(JSON.stringify(findOffer())).not.toContain('9123456780');
  });

  test.each(INELIGIBLE_WORKERS)('returns null for a worker who %s', (_, overrides) => {
    expect(findOffer({ worker: buildWorker(overrides) })).toBeNull();
  });

  test('returns null for a task that the worker skipped', () => {
    expect(findOffer({ hasSkipped: true })).toBeNull();
  });

  test('matches a task that other workers called unsafe', () => {
    expect(findOffer({ task: buildTask({ unsafeSkipCount: 9 }) })).not.toBeNull();
  });

  test('matches only an open task', () => {
    expect(TASK_STATUSES.filter((status) => findOffer({ task: buildTask({ status }) }))).toEqual([
      'open',
    ]);
  });

  test.each([
    [0, true],
    [4.999, true],
    [5.001, false],
    [8, false],
  ])('a pickup at %d km is offered: %s', (distanceKm, expected) => {
    const task = buildTask({ pickup: getPointNorth(distanceKm) });

    expect(findOffer({ task }) !== null).toBe(expected);
  });

  test.each([
    [1, true],
    [0, false],
  ])('a task that expires in %d ms is offered: %s', (remainingMs, expected) => {
    const task = buildTask({ expiresAt: new Date(NOW.getTime() + remainingMs) });

    expect(findOffer({ task }) !== null).toBe(expected);
  });
});

describe('getWorkerMatchKey', () => {
  test.each(INELIGIBLE_WORKERS)('differs for a worker who %s', (_, overrides) => {
    expect(getWorkerMatchKey(buildWorker(overrides))).not.toBe(getWorkerMatchKey(buildWorker()));
  });

  test.each<Partial<Worker>>([
    { language: 'hi' },
    { pushToken: 'token' },
    { vehicle: 'bicycle' },
    { lastLocation: { ...DELHI_CENTER, at: new Date(0) } },
  ])('is unchanged by %j', (overrides) => {
    expect(getWorkerMatchKey(buildWorker(overrides))).toBe(getWorkerMatchKey(buildWorker()));
  });

  test('is unchanged by the movement of a worker who holds a task', () => {
    const worker = buildWorker({ activeTaskId: 'task-2' });
    const movedWorker = { ...worker, lastLocation: { ...getPointNorth(1), at: NOW } };

    expect(getWorkerMatchKey(movedWorker)).toBe(getWorkerMatchKey(worker));
  });
});

test.each([
  [2.29, false],
  [2.31, true],
  [1.71, false],
  [1.69, true],
])('hasDistanceDrifted from 2 km to %d km is %s', (currentKm, expected) => {
  expect(hasDistanceDrifted(2, currentKm)).toBe(expected);
});

describe('sortOffers', () => {
  function buildOffers() {
    return [
      { taskId: 'highest-pay', payPaise: 30_000, estMinutes: 120, distanceKm: 1 },
      { taskId: 'farther', payPaise: 12_000, estMinutes: 30, distanceKm: 3 },
      { taskId: 'nearer', payPaise: 8_000, estMinutes: 20, distanceKm: 2 },
      { taskId: 'highest-rate', payPaise: 5_000, estMinutes: 10, distanceKm: 4 },
    ].map((fields) => ({ ...findOffer()!, ...fields }));
  }

  test('orders by pay per minute, then by distance', () => {
    const taskIds = sortOffers(buildOffers()).map(({ taskId }) => taskId);

    expect(taskIds).toEqual(['highest-rate', 'nearer', 'farther', 'highest-pay']);
  });

  test('does not mutate its argument', () => {
    const offers = buildOffers();

    sortOffers(offers);

    expect(offers).toEqual(buildOffers());
  });
});
