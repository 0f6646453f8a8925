import { deleteField, doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import { CITY_IDS } from '@/domain/cities';
import { LANGUAGES } from '@/domain/languages';
import { MAX_NAME_LENGTH } from '@/domain/parsers';
import { TASK_TYPES } from '@/domain/task';
import { createDraftWorker, VEHICLES } from '@/domain/worker';

import { getDecision, RULES, setUpRulesEnvironment } from './environment';

const { clients, seedDocuments } = setUpRulesEnvironment();

const PAST_TIME = new Date('2025-01-01T00:00:00Z');
const LOCATION = { lat: 28.632, lng: 77.217, at: serverTimestamp() };
const STORED_LOCATION = { ...LOCATION, at: PAST_TIME };
const WORKER = {
  ...createDraftWorker({
    id: 'worker-1',
    phone: '9876543210',
    language: 'en',
    createdAt: PAST_TIME,
  }),
  name: 'Raju',
  dob: '1990-01-01',
  city: 'delhi_ncr',
  skills: ['delivery'],
  pushToken: 'stored-token',
  lastLocation: STORED_LOCATION,
};

async function updateWorker(fields, storedFields = {}) {
  await seedDocuments({ 'workers/worker-1': { ...WORKER, ...storedFields } });
  return getDecision(updateDoc(doc(clients.owner, 'workers/worker-1'), fields));
}

test.each([
  ['name', 'Latin text', 'allowed', 'K. Ramesh D’Souza'],
  ['name', 'Hindi text at the length limit', 'allowed', 'कि'.repeat(MAX_NAME_LENGTH / 2)],
  ['name', 'text above the length limit', 'denied', 'a'.repeat(MAX_NAME_LENGTH + 1)],
  ['name', 'spaces', 'denied', '  '],
  ['name', 'null', 'denied', null],
  ['name', 'a list', 'denied', ['Raju']],
  ['dob', 'a calendar date', 'allowed', '1995-08-15'],
  ['dob', 'another date format', 'denied', '15/08/1995'],
  ['dob', 'a date with a suffix', 'denied', '1995-08-15T00:00'],
  ['dob', 'a timestamp', 'denied', PAST_TIME],
  ['skills', 'every task type', 'allowed', TASK_TYPES],
  ['skills', 'an empty list', 'denied', []],
  ['skills', 'an unknown task type', 'denied', ['delivery', 'cooking']],
  ['skills', 'a repeated task type', 'denied', ['queue', 'queue']],
  ['skills', 'a string', 'denied', 'queue'],
  ['pushToken', 'null', 'allowed', null],
  ['pushToken', '4,096 characters', 'allowed', 'a'.repeat(4096)],
  ['pushToken', '4,097 characters', 'denied', 'a'.repeat(4097)],
  ['pushToken', 'an empty string', 'denied', ''],
  ['pushToken', 'a number', 'denied', 1],
  ['lastLocation', "a point with the server's time", 'allowed', LOCATION],
  ['lastLocation', 'the largest coordinates', 'allowed', { ...LOCATION, lat: 90, lng: 180 }],
  ['lastLocation', 'the smallest coordinates', 'allowed', { ...LOCATION, lat: -90, lng: -180 }],
  ['lastLocation', 'a latitude above 90', 'denied', { ...LOCATION, lat: 90.001 }],
  ['lastLocation', 'a longitude below -180', 'denied', { ...LOCATION, lng: -180.001 }],
  ['lastLocation', 'a NaN latitude', 'denied', { ...LOCATION, lat: NaN }],
  ['lastLocation', 'a string latitude', 'denied', { ...LOCATION, lat: '28.632' }],
  ['lastLocation', 'no longitude', 'denied', { lat: 28.632, at: serverTimestamp() }],
  ['lastLocation', 'an extra key', 'denied', { ...LOCATION, speed: 1 }],
  ['lastLocation', "the client's time", 'denied', { ...LOCATION, at: new Date('2099-01-01') }],
  ['lastLocation', 'a new point with the stored time', 'denied', { ...STORED_LOCATION, lat: 19 }],
  ['lastLocation', 'null', 'denied', null],
])('%s: %s is %s', async (field, _description, decision, value) => {
  expect(await updateWorker({ [field]: value })).toBe(decision);
});

describe.each([
  ['city', CITY_IDS],
  ['vehicle', VEHICLES],
  ['language', LANGUAGES],
])('%s', (field, values) => {
  test.each(values)('%s is allowed', async (value) => {
    expect(await updateWorker({ [field]: value }, { [field]: null })).toBe('allowed');
  });

  test.each(['unknown', null])('%s is denied', async (value) => {
    expect(await updateWorker({ [field]: value })).toBe('denied');
  });
});

test.each([
  ['after.city in [', CITY_IDS],
  ['after.vehicle in [', VEHICLES],
  ['after.language in [', LANGUAGES],
  ['skills.hasOnly([', TASK_TYPES],
])('the list after "%s" equals its domain constant', (prefix, values) => {
  const [listText] = RULES.split(prefix)[1].split(']');

  expect(listText.match(/\w+/g)).toEqual(values);
});

describe.each([{ name: 'Asha' }, { dob: '1995-08-15' }])('the identity change %j', (fields) => {
  test.each([
    [{ status: 'draft' }, 'allowed'],
    [{ status: 'rejected' }, 'allowed'],
    [{ status: 'pending_review' }, 'denied'],
    [{ status: 'approved' }, 'denied'],
    [{ status: 'suspended' }, 'denied'],
    [{ status: 'draft', deletionRequestedAt: PAST_TIME }, 'denied'],
  ])('by a worker with %j is %s', async (storedFields, decision) => {
    expect(await updateWorker(fields, storedFields)).toBe(decision);
  });
});

test('an approved worker can change preferences while resending the stored name', async () => {
  const fields = {
    name: 'Raju',
    city: 'pune',
    skills: ['photo'],
    vehicle: 'bicycle',
    language: 'hi',
  };

  expect(await updateWorker(fields, { status: 'approved' })).toBe('allowed');
});

describe('online', () => {
  test.each([
    [{ status: 'approved' }, 'allowed'],
    [{ status: 'draft' }, 'denied'],
    [{ status: 'pending_review' }, 'denied'],
    [{ status: 'rejected' }, 'denied'],
    [{ status: 'suspended' }, 'denied'],
    [{ status: 'approved', deletionRequestedAt: PAST_TIME }, 'denied'],
  ])('true from a worker with %j is %s', async (storedFields, decision) => {
    expect(await updateWorker({ online: true, lastLocation: LOCATION }, storedFields)).toBe(
      decision,
    );
  });

  test.each([null, STORED_LOCATION])(
    'true with the earlier location %j is denied',
    async (lastLocation) => {
      expect(await updateWorker({ online: true }, { status: 'approved', lastLocation })).toBe(
        'denied',
      );
    },
  );

  test.each(['true', 1, null])('the non-boolean %j is denied', async (online) => {
    expect(await updateWorker({ online, lastLocation: LOCATION }, { status: 'approved' })).toBe(
      'denied',
    );
  });

  test('false needs neither approval nor a location', async () => {
    expect(await updateWorker({ online: false }, { status: 'suspended', online: true })).toBe(
      'allowed',
    );
  });
});

test.each([
  ['id', 'worker-2'],
  ['authUserId', 'worker-2'],
  ['phone', '9123456789'],
  ['status', 'approved'],
  ['rejectReason', 'None'],
  ['suspensionHistory', [{ isSuspended: false }]],
  ['idleOfflineAt', PAST_TIME],
  ['activeTaskId', 'task-1'],
  ['payoutMethodId', 'method-1'],
  ['submittedAt', PAST_TIME],
  ['deletionRequestedAt', PAST_TIME],
  ['createdAt', serverTimestamp()],
  ['role', 'reviewer'],
])('writing %s is denied, even beside an allowed change', async (field, value) => {
  expect(await updateWorker({ language: 'hi', [field]: value })).toBe('denied');
});

test.each(Object.keys(WORKER))('deleting the field %s is denied', async (field) => {
  expect(await updateWorker({ [field]: deleteField() })).toBe('denied');
});
