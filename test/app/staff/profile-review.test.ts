import { screen } from '@testing-library/react-native';

import {
  createApprovedWorker,
  createDraftWorker,
  createPendingWorker,
  createReviewer,
  readById,
  uploadPhoto,
} from '@/test/support';
import {
  enterText,
  failNextRequest,
  findRole,
  findText,
  holdNextRequest,
  pressControl,
  setUpApp,
  waitForScreen,
} from '@/test/support/app';

import { BANK_DETAILS, findDetail, findErrorTexts, getMatchingTexts } from '../screen-helpers';

import { startStaffApp, submitReason } from './staff-flows';

setUpApp();

const ALREADY_DECIDED_TEXT = 'This has already been decided.';

async function submitApplicant(name, { holderName = name, idNumber = 'ABCPE1234F' } = {}) {
  const worker = await createDraftWorker({
    name,
    dob: '1995-04-12',
    city: 'pune',
    skills: ['photo'],
  });
  await worker.api.savePayoutMethod({ ...BANK_DETAILS, holderName });
  await worker.api.submitVerification({
    idType: 'pan',
    idNumber,
    idFrontKey: await uploadPhoto(worker),
    idBackKey: await uploadPhoto(worker),
    selfieKey: await uploadPhoto(worker),
    consentedAt: new Date().toISOString(),
  });
  return worker;
}

async function openProfile(worker) {
  const reviewer = await startStaffApp(`/staff/profiles/${worker.id}`);
  await findText('Name match');
  return reviewer;
}

async function rejectAsOtherReviewer({ id: workerId }) {
  const otherReviewer = await createReviewer();
  const submittedAt = (await readById('verifications', workerId)).submittedAt.toISOString();
  await otherReviewer.api.reviewWorker({
    workerId,
    submittedAt,
    decision: 'reject',
    reason: 'id_blurry',
  });
}

test('the queue lists the pending profiles oldest first', async () => {
  await createPendingWorker({ name: 'Zoya Khan' });
  await createApprovedWorker({ name: 'Imran Khan' });
  await createPendingWorker({ name: 'Amir Khan' });

  await startStaffApp('/staff/profiles');
  await findText(/Khan/);

  expect(getMatchingTexts(/Khan/)).toEqual(['Zoya Khan', 'Amir Khan']);
});

test.each([
  ['Mr. KUMAR RAVI', 'Match'],
  ['Sunita Devi', 'Different'],
])('the account holder %s of Ravi Kumar reads %s', async (holderName, expected) => {
  await openProfile(await submitApplicant('Ravi Kumar', { holderName }));

  expect(await findDetail('Account holder')).toBe(holderName);
  expect(await findDetail('Name match')).toBe(expected);
});

test('a first application by UPI has a masked ID, no name to compare and no warning', async () => {
  await openProfile(await createPendingWorker());

  expect(await findDetail('PAN')).toBe('XXXXXX234F');
  expect(await findDetail('Name match')).toBe('Cannot compare');
  expect(screen.queryByText('Another account has used this ID number.')).not.toBeOnTheScreen();
});

test('a reused ID shows a warning and the other account', async () => {
  await submitApplicant('Sunita Devi');

  await openProfile(await submitApplicant('Ravi Kumar', { idNumber: 'abcpe 1234 f' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Another account has used this ID number.');
  expect(await findRole('button', 'Sunita Devi')).toBeOnTheScreen();
});

test('an ID photo opens in the zoomable viewer', async () => {
  const worker = await createPendingWorker();
  const { idBackKey } = await readById('verifications', worker.id);
  const { url } = await worker.api.getMediaUrl({ key: idBackKey });
  await openProfile(worker);

  await pressControl('Enlarge: ID back');
  await findRole('button', 'Zoom in');

  expect(screen.getByLabelText('ID back').props.source).toMatchObject([{ uri: url }]);
});

test('a photo that fails to load can be retried', async () => {
  failNextRequest('getMediaUrl');
  await openProfile(await createPendingWorker());

  await pressControl('Retry');

  await waitForScreen(() =>
    expect(screen.getAllByRole('button', { name: /^Enlarge/ })).toHaveLength(3),
  );
});

test('each decision opens the next profile, and the last one returns to the queue', async () => {
  const firstWorker = await createPendingWorker({ name: 'Zoya Khan' });
  const secondWorker = await createPendingWorker({ name: 'Amir Khan' });
  await startStaffApp('/staff/profiles');
  await pressControl('Zoya Khan');

  await pressControl('Approve');
  await findText('Amir Khan');
  await submitReason('Reject', 'Name does not match', 'Reject profile');
  await findText('No profiles are waiting.');

  expect(await readById('workers', firstWorker.id)).toMatchObject({ status: 'approved' });
  expect(await readById('workers', secondWorker.id)).toMatchObject({
    status: 'rejected',
    rejectReason: 'name_mismatch',
  });
});

test('a rejection needs a reason', async () => {
  await openProfile(await createPendingWorker());

  await pressControl('Reject');
  await pressControl('Reject profile');

  expect(await findErrorTexts()).toEqual(['Choose one.']);
});

test('a rejection can have a free-text reason', async () => {
  const worker = await createPendingWorker();
  await openProfile(worker);
  await pressControl('Reject');
  await pressControl('Another reason', 'radio');
  await enterText('Write the reason', 'The card has expired');

  await pressControl('Reject profile');
  await findText('No profiles are waiting.');

  expect(await readById('workers', worker.id)).toMatchObject({
    rejectReason: 'The card has expired',
  });
});

test('the decision of another reviewer replaces the buttons with a link to the next profile', async () => {
  const worker = await createPendingWorker();
  await createPendingWorker({ name: 'Amir Khan' });
  await openProfile(worker);

  await rejectAsOtherReviewer(worker);
  await findText(ALREADY_DECIDED_TEXT);
  await pressControl('Open the next one');

  expect(await findText('Amir Khan')).toBeOnTheScreen();
});

test('of two concurrent decisions the first commits, and the other reviewer sees already_reviewed', async () => {
  const worker = await createPendingWorker();
  await openProfile(worker);
  const approval = holdNextRequest('reviewWorker');
  await pressControl('Approve');

  await rejectAsOtherReviewer(worker);
  approval.release();

  expect(await findText(ALREADY_DECIDED_TEXT)).toBeOnTheScreen();
  expect(await readById('workers', worker.id)).toMatchObject({ status: 'rejected' });
});
