import { getIndiaTime } from '@/domain/time';
import type { Worker } from '@/domain/worker';
import { getRef } from '@/functions/src/firestore';
import { computeSha256 } from '@/functions/src/hashing';
import {
  createDraftWorker,
  createReviewer,
  getMediaKeys,
  getRefusalCode,
  readById,
  readCollection,
  setGatewayFailure,
  setUpBackend,
  uploadPhoto,
} from '@/test/support';

import { getOutcome } from '../call-outcomes';
import { findCollectionsContaining } from '../search-database';

import { createApplicant } from './applicants';
import { reviewProfile } from './reviews';

setUpBackend();

let applicant: Awaited<ReturnType<typeof createApplicant>>;

beforeEach(async () => {
  applicant = await createApplicant();
});

function submitApplication(fields = {}, { api, application } = applicant) {
  return api.submitVerification({ ...application, ...fields });
}

async function rejectApplication() {
  await reviewProfile(await createReviewer(), applicant, {
    decision: 'reject',
    reason: 'ID blurry',
  });
}

describe('a first submission', () => {
  test('puts the profile in the review queue with its photos and the time of consent', async () => {
    const { idFrontKey, idBackKey, selfieKey } = applicant.application;

    await submitApplication();

    expect(await readById('workers', applicant.id)).toMatchObject({
      status: 'pending_review',
      submittedAt: expect.any(Date),
    });
    expect(await readById('verifications', applicant.id)).toMatchObject({
      idFrontKey,
      idBackKey,
      selfieKey,
      consentedAt: new Date('2026-03-11T04:30:00.000Z'),
      reviewedBy: null,
    });
  });

  test.each([
    ['aadhaar', '234123412346', 'XXXXXXXX2346'],
    ['pan', 'ABCPE1234F', 'XXXXXX234F'],
    ['driving_licence', 'DL1420110012345', 'XXXXXXXXXXX2345'],
  ])(
    'stores the %s number only masked and as a keyed hash',
    async (idType, idNumber, idNumberMasked) => {
      await submitApplication({ idType, idNumber });

      expect(await readById('verifications', applicant.id)).toMatchObject({
        idType,
        idNumberMasked,
      });
      expect(await findCollectionsContaining(idNumber)).toEqual([]);
      expect(await findCollectionsContaining(computeSha256(idNumber))).toEqual([]);
    },
  );

  test.each<[string, Partial<Worker>]>([
    ['profile_incomplete', { skills: [] }],
    ['name_characters', { name: '12345' }],
    ['dob_invalid', { dob: '1994-02-30' }],
    [
      'under_age',
      { dob: getIndiaTime(new Date()).subtract(18, 'year').add(2, 'day').format('YYYY-MM-DD') },
    ],
    ['payout_method_missing', { payoutMethodId: null }],
    ['profile_already_submitted', { status: 'suspended' }],
    ['deletion_requested', { deletionRequestedAt: new Date() }],
  ])('is refused with %s for a profile in that state', async (expected, fields) => {
    await getRef('workers', applicant.id).update(fields);

    expect(await getRefusalCode(submitApplication())).toBe(expected);
    expect(await readCollection('verifications')).toEqual([]);
  });

  test.each([
    [{ idNumber: '234123412347' }, 'aadhaar_checksum'],
    [{ idNumber: null }, 'field_required'],
    [{ consentedAt: null }, 'invalid_request'],
  ])('with %j is refused with %s', async (fields, expected) => {
    expect(await getRefusalCode(submitApplication(fields))).toBe(expected);
  });

  test.each(['idFrontKey', 'idBackKey', 'selfieKey'])(
    "cannot use another worker's image as %s",
    async (field) => {
      const otherKey = await uploadPhoto(await createDraftWorker());

      expect(await getRefusalCode(submitApplication({ [field]: otherKey }))).toBe(
        'permission_denied',
      );
    },
  );

  test('cannot use an image whose upload did not finish', async () => {
    await getRef('uploads', applicant.application.selfieKey).update({ isStored: false });

    expect(await getRefusalCode(submitApplication())).toBe('photo_missing');
  });
});

describe('while the profile is pending', () => {
  test('a repeated submission succeeds and keeps its position in the queue', async () => {
    await submitApplication();
    const worker = await readById('workers', applicant.id);

    await submitApplication();

    expect(await readById('workers', applicant.id)).toEqual(worker);
  });

  test('a submission with another photo is refused', async () => {
    await submitApplication();
    const selfieKey = await uploadPhoto(applicant);

    expect(await getRefusalCode(submitApplication({ selfieKey }))).toBe(
      'profile_already_submitted',
    );
  });

  test('a retry deletes the retaken photo that the first call failed to delete', async () => {
    const retakenKey = await uploadPhoto(applicant);
    await setGatewayFailure('media.delete');
    await getOutcome(submitApplication());
    await setGatewayFailure('media.delete', false);

    await submitApplication();

    expect(await getMediaKeys()).not.toContain(retakenKey);
  });
});

describe('a resubmission after a rejection', () => {
  beforeEach(async () => {
    await submitApplication();
    await rejectApplication();
  });

  test('returns the profile to the queue', async () => {
    await submitApplication();

    expect(await readById('workers', applicant.id)).toMatchObject({
      status: 'pending_review',
      rejectReason: null,
    });
    expect(await readById('verifications', applicant.id)).toMatchObject({ reviewedBy: null });
  });

  test('keeps the number when idNumber is null', async () => {
    const storedHash = await readById('idNumberHashes', applicant.id);

    await submitApplication({ idNumber: null });

    expect(await readById('verifications', applicant.id)).toMatchObject({
      idNumberMasked: 'XXXXXXXX2346',
    });
    expect(await readById('idNumberHashes', applicant.id)).toEqual(storedHash);
    expect(await readCollection('idChecks')).toMatchObject([{ otherWorkerIds: [] }]);
  });

  test('needs a number when the ID type changes', async () => {
    expect(await getRefusalCode(submitApplication({ idType: 'pan', idNumber: null }))).toBe(
      'field_required',
    );
  });

  test('deletes the replaced image and no other', async () => {
    const { idBackKey, selfieKey } = applicant.application;
    const otherWorkerKey = await uploadPhoto(await createDraftWorker());
    const idFrontKey = await uploadPhoto(applicant);

    await submitApplication({ idFrontKey });

    expect(await getMediaKeys()).toEqual([idBackKey, selfieKey, otherWorkerKey, idFrontKey]);
  });
});

describe('when two accounts submit the same ID number', () => {
  let laterApplicant: typeof applicant;

  beforeEach(async () => {
    laterApplicant = await createApplicant();
    await submitApplication({ idNumber: '2341 2341 2346' });
    await submitApplication({ idNumber: '२३४१-२३४१-२३४६' }, laterApplicant);
  });

  test("each account's ID check names the other", async () => {
    expect((await readById('idChecks', applicant.id)).otherWorkerIds).toEqual([laterApplicant.id]);
    expect((await readById('idChecks', laterApplicant.id)).otherWorkerIds).toEqual([applicant.id]);
  });

  test('a resubmission with another number clears both warnings', async () => {
    await rejectApplication();

    await submitApplication({ idType: 'pan', idNumber: 'ABCPE1234F' });

    expect(await readCollection('idChecks')).toMatchObject([
      { otherWorkerIds: [] },
      { otherWorkerIds: [] },
    ]);
  });
});
