import type { PayoutDetails } from '@/domain/payout-method';
import {
  createApprovedWorker,
  createDraftWorker,
  getRefusalCode,
  payoutGateway,
  readById,
  readCollection,
  setUpBackend,
} from '@/test/support';

import { findCollectionsContaining } from '../search-database';
import { createOpenWithdrawal } from '../wallet/withdrawals';

import { BANK_DETAILS } from './applicants';

setUpBackend();

async function readSavedMethod(worker: { id: string }) {
  const { payoutMethodId } = await readById('workers', worker.id);
  return readById('payoutMethods', payoutMethodId!);
}

test('a bank account is parsed, validated and saved with its last four digits', async () => {
  const worker = await createDraftWorker();

  await worker.api.savePayoutMethod({
    ...BANK_DETAILS,
    accountNumber: '0012 3456 7890 ',
    ifsc: 'sbino001234',
  });

  expect(await readSavedMethod(worker)).toMatchObject({
    workerId: worker.id,
    kind: 'bank',
    accountLast4: '7890',
    ifsc: 'SBIN0001234',
    holderName: 'K. Deshmukh',
    validated: true,
  });
});

test('a UPI ID is parsed, validated and saved', async () => {
  const worker = await createDraftWorker();

  await worker.api.savePayoutMethod({ kind: 'upi', upiId: ' Kavya@YBL' });

  expect(await readSavedMethod(worker)).toMatchObject({
    kind: 'upi',
    upiId: 'kavya@ybl',
    validated: true,
  });
});

test("the full account number is only in the gateway's collection, which no client reads", async () => {
  const worker = await createDraftWorker();

  await worker.api.savePayoutMethod(BANK_DETAILS);

  expect(await findCollectionsContaining('001234567890')).toEqual(['fundAccounts']);
});

test.each<[string, PayoutDetails]>([
  ['ifsc_format', { ...BANK_DETAILS, ifsc: 'SBIN1001234' }],
  ['upi_is_email', { kind: 'upi', upiId: 'kavya@gmail.com' }],
])('malformed details are refused with %s', async (expected, details) => {
  const worker = await createDraftWorker();

  expect(await getRefusalCode(worker.api.savePayoutMethod(details))).toBe(expected);
  expect(await readCollection('payoutMethods')).toEqual([]);
});

test('a method that the gateway refuses does not replace the saved one', async () => {
  const worker = await createApprovedWorker();
  const earlierMethod = await readSavedMethod(worker);
  await payoutGateway.configure({ isMethodValid: false });

  expect(await getRefusalCode(worker.api.savePayoutMethod(BANK_DETAILS))).toBe(
    'payout_method_invalid',
  );
  expect(await readSavedMethod(worker)).toEqual(earlierMethod);
});

test('a change creates a new method and does not edit the earlier one', async () => {
  const worker = await createApprovedWorker();
  const earlierMethod = await readSavedMethod(worker);

  await worker.api.savePayoutMethod(BANK_DETAILS);

  expect(await readSavedMethod(worker)).toMatchObject({ accountLast4: '7890' });
  expect(await readById('payoutMethods', earlierMethod.id)).toEqual(earlierMethod);
});

test('a change is refused while a withdrawal is open', async () => {
  const { worker } = await createOpenWithdrawal();

  expect(await getRefusalCode(worker.api.savePayoutMethod(BANK_DETAILS))).toBe(
    'withdrawal_already_open',
  );
  expect(await findCollectionsContaining('SBIN0001234')).toEqual([]);
});
