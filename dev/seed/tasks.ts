import type { RequestOf } from '@/domain/callables';
import type { TaskPoint } from '@/domain/task';

import { SEED_CITY } from './city';

export type SeedTask = Omit<RequestOf<'postTask'>, 'requestId'>;

const MINUTES_PER_HOUR = 60;

/** Each point is within the match radius of the seed's center. */
export const POINTS = {
  banglaSahib: { lat: 28.6264, lng: 77.2091, label: 'Gole Dak Khana, near Bangla Sahib' },
  barakhamba: { lat: 28.6298, lng: 77.2243, label: 'Statesman House, Barakhamba Road' },
  bengaliMarket: { lat: 28.6295, lng: 77.2322, label: 'Bengali Market, near the roundabout' },
  chandniChowk: { lat: 28.6562, lng: 77.2301, label: 'Chandni Chowk, opposite Town Hall' },
  daryaganj: { lat: 28.6448, lng: 77.2405, label: 'Daryaganj, next to Golcha Cinema' },
  goleMarket: { lat: 28.6339, lng: 77.2056, label: 'Sharma General Store, Gole Market' },
  ito: { lat: 28.6318, lng: 77.2413, label: 'Passport Seva Kendra, Herald House, ITO' },
  janpath: { lat: 28.6257, lng: 77.2193, label: 'Janpath Market, Metro Gate 1' },
  karolBagh: { lat: 28.6494, lng: 77.1908, label: 'Gaffar Market, Karol Bagh' },
  khanMarket: { lat: 28.6003, lng: 77.227, label: 'Khan Market, Middle Lane' },
  lodhiRoad: { lat: 28.5897, lng: 77.225, label: 'India Habitat Centre, Lodhi Road' },
  paharganj: { lat: 28.6413, lng: 77.2134, label: 'Main Bazaar, Paharganj' },
  railwayStation: { lat: 28.6392, lng: 77.2182, label: 'Rail Reservation Centre, Chelmsford Road' },
} satisfies Record<string, TaskPoint>;

export function defineTask(
  task: Pick<SeedTask, 'type' | 'pickup' | 'payPaise' | 'estMinutes'> & Partial<SeedTask>,
): SeedTask {
  return {
    city: SEED_CITY,
    drop: null,
    customSteps: [],
    proofType: task.proofCode ? 'code' : 'photo',
    proofCode: null,
    recipientPhone: null,
    expiresInMinutes: 30 * MINUTES_PER_HOUR,
    ...task,
  };
}

export const OPEN_TASKS = {
  delivery: defineTask({
    type: 'delivery',
    pickup: POINTS.janpath,
    drop: POINTS.khanMarket,
    payPaise: 18_000,
    estMinutes: 25,
    proofCode: '482916',
    recipientPhone: '9000000101',
  }),
  pickupDrop: defineTask({
    type: 'pickup_drop',
    pickup: POINTS.karolBagh,
    drop: POINTS.barakhamba,
    payPaise: 22_000,
    estMinutes: 40,
    customSteps: [{ point: 'pickup', text: 'Ask for the repaired laptop, job card 5127' }],
    proofCode: '730254',
    recipientPhone: '9000000102',
    expiresInMinutes: 36 * MINUTES_PER_HOUR,
  }),
  buyDeliver: defineTask({
    type: 'buy_deliver',
    pickup: POINTS.bengaliMarket,
    drop: POINTS.daryaganj,
    payPaise: 15_000,
    estMinutes: 30,
    customSteps: [{ point: 'pickup', text: 'Ask for order 214: two boxes of kaju katli' }],
    recipientPhone: '9000000103',
    expiresInMinutes: 26 * MINUTES_PER_HOUR,
  }),
  queue: defineTask({
    type: 'queue',
    pickup: POINTS.railwayStation,
    payPaise: 30_000,
    estMinutes: 90,
    expiresInMinutes: 48 * MINUTES_PER_HOUR,
  }),
  photo: defineTask({
    type: 'photo',
    pickup: POINTS.paharganj,
    payPaise: 10_000,
    estMinutes: 15,
    expiresInMinutes: 72 * MINUTES_PER_HOUR,
  }),
};

export const PAST_TASKS = {
  documents: defineTask({
    type: 'delivery',
    pickup: POINTS.barakhamba,
    drop: POINTS.lodhiRoad,
    payPaise: 19_000,
    estMinutes: 35,
  }),
  passportQueue: defineTask({
    type: 'queue',
    pickup: POINTS.ito,
    payPaise: 35_000,
    estMinutes: 100,
  }),
  books: defineTask({
    type: 'buy_deliver',
    pickup: POINTS.daryaganj,
    drop: POINTS.banglaSahib,
    payPaise: 16_000,
    estMinutes: 35,
  }),
  clothes: defineTask({
    type: 'pickup_drop',
    pickup: POINTS.chandniChowk,
    drop: POINTS.karolBagh,
    payPaise: 24_000,
    estMinutes: 45,
  }),
  signboard: defineTask({
    type: 'photo',
    pickup: POINTS.khanMarket,
    payPaise: 12_000,
    estMinutes: 20,
  }),
};

export const OVERDUE_TASK = defineTask({
  type: 'delivery',
  pickup: POINTS.banglaSahib,
  drop: POINTS.ito,
  payPaise: 14_000,
  estMinutes: 30,
});
