import { collection, getDocs } from 'firebase/firestore';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getRef } from '@/functions/src/firestore';
import { firestoreMediaStore } from '@/functions/src/gateways/firestore-media-store';
import { staffPayoutGateway } from '@/functions/src/gateways/staff-payout-gateway';
import { grantReviewerRole, revokeReviewerRole } from '@/scripts/reviewer/reviewer-role';
import {
  AUTH_HOST,
  createDraftWorker,
  createJpeg,
  createPendingWorker,
  createReviewer,
  createTask,
  FIRESTORE_HOST,
  getRefusalCode,
  PROJECT_ID,
  readById,
  setUpBackend,
  uploadPhoto,
} from '@/test/support';

import { runScript } from './run-script';

setUpBackend();

const PHONE = '9876543210';

async function getRole() {
  return (await getAuth().getUserByPhoneNumber('+919876543210')).customClaims?.role;
}

describe('grantReviewerRole', () => {
  test('creates a reviewer for a number that never signed in', async () => {
    await grantReviewerRole(PHONE);

    expect(await getRole()).toBe('reviewer');
  });

  test('leaves no document of a draft worker', async () => {
    const worker = await createDraftWorker({ phone: PHONE });
    const details = { kind: 'upi', upiId: 'ravi@okbank' };
    await firestoreMediaStore.put(await uploadPhoto(worker), createJpeg());
    await worker.api.savePayoutMethod(details);
    await staffPayoutGateway.validate({ workerId: worker.id, details });
    await getRef('supportTickets', 'ticket-1').set({ workerId: worker.id });
    await getRef('deletionRequests', worker.id).set({ workerId: worker.id });

    await grantReviewerRole(PHONE);

    expect((await getFirestore().listCollections()).map(({ id }) => id)).toEqual([]);
  });

  test("stops the former draft worker's token from storing data", async () => {
    const worker = await createDraftWorker({ phone: PHONE });

    await grantReviewerRole(PHONE);

    expect(await getRefusalCode(uploadPhoto(worker))).toBe('not_found');
  });

  test.each(['pending_review', 'approved', 'rejected', 'suspended'])(
    'refuses a worker with status %s and changes nothing',
    async (status) => {
      const { id } = await createPendingWorker({ phone: PHONE, status });
      const storedWorker = await readById('workers', id);

      await expect(grantReviewerRole(PHONE)).rejects.toThrow('has a submitted worker profile');

      expect(await getRole()).toBeUndefined();
      expect(await readById('workers', id)).toEqual(storedWorker);
    },
  );

  test('refuses a submitted profile that a deletion request returned to draft', async () => {
    const worker = await createPendingWorker({ phone: PHONE });
    await worker.api.requestDeletion({});

    await expect(grantReviewerRole(PHONE)).rejects.toThrow('has a submitted worker profile');
  });

  test('restores the access of a revoked reviewer', async () => {
    const reviewer = await createReviewer({ phone: PHONE });
    await createTask();
    await revokeReviewerRole(PHONE);

    await grantReviewerRole(PHONE);

    expect(await getRole()).toBe('reviewer');
    expect((await getDocs(collection(reviewer.firestore, 'tasks'))).size).toBe(1);
  });
});

describe('revokeReviewerRole', () => {
  test('makes the rules refuse a token that still has the claim', async () => {
    const reviewer = await createReviewer({ phone: PHONE });

    await revokeReviewerRole(PHONE);

    await expect(getDocs(collection(reviewer.firestore, 'tasks'))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('makes a callable refuse a token that still has the claim', async () => {
    const reviewer = await createReviewer({ phone: PHONE });
    const task = await createTask();

    await revokeReviewerRole(PHONE);

    const refusalCode = await getRefusalCode(
      reviewer.api.cancelTask({ taskId: task.id, reason: 'Duplicate' }),
    );
    expect(refusalCode).toBe('permission_denied');
  });

  test('refuses a number that has no account', async () => {
    await expect(revokeReviewerRole(PHONE)).rejects.toThrow('does not belong to a reviewer');
  });

  test("refuses a worker's number", async () => {
    await createDraftWorker({ phone: PHONE });

    await expect(revokeReviewerRole(PHONE)).rejects.toThrow('does not belong to a reviewer');
  });
});

describe('the command', () => {
  function runCommand(args, projectId = PROJECT_ID) {
    return runScript('scripts/set-reviewer.mts', args, {
      GOOGLE_CLOUD_PROJECT: projectId,
      FIREBASE_AUTH_EMULATOR_HOST: AUTH_HOST,
      FIRESTORE_EMULATOR_HOST: FIRESTORE_HOST,
    });
  }

  test('grant accepts a number with a country code and spaces', async () => {
    const { exitCode } = await runCommand(['grant', '+91', '98765', '43210']);

    expect(exitCode).toBe(0);
    expect(await getRole()).toBe('reviewer');
  });

  test('revoke removes the claim', async () => {
    await createReviewer({ phone: PHONE });

    const { exitCode } = await runCommand(['revoke', PHONE]);

    expect(exitCode).toBe(0);
    expect(await getRole()).toBeUndefined();
  });

  test.each([
    [['promote', PHONE], PROJECT_ID, 'usage:'],
    [['grant'], PROJECT_ID, 'usage:'],
    [['grant', '98765'], PROJECT_ID, 'phone_length'],
    [['grant', PHONE], '', 'GOOGLE_CLOUD_PROJECT is not set'],
  ])('%j in project "%s" fails with "%s"', async (args, projectId, message) => {
    const result = await runCommand(args, projectId);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
  });
});
