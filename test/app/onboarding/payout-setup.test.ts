import { screen } from '@testing-library/react-native';

import { hi } from '@/locales/hi';
import { createDraftWorker, payoutGateway, readCollection } from '@/test/support';
import {
  enterText,
  findRole,
  findText,
  getTexts,
  pressControl,
  setUpApp,
  startApp,
} from '@/test/support/app';

import { enterBankDetails, findErrorTexts } from '../screen-helpers';

import { createApplicant, openPayoutForm, PROFILE } from './onboarding-flows';

setUpApp();

test('the data notice precedes the payout form', async () => {
  await startApp({ user: await createDraftWorker(PROFILE) });

  await findRole('button', 'I agree');

  expect(getTexts()).toEqual(
    expect.arrayContaining(['What we collect', 'Why', 'Who receives it', 'How to delete it']),
  );
  expect(screen.queryByLabelText('UPI ID')).not.toBeOnTheScreen();
});

test('bank details are saved in canonical form, with only the last four digits', async () => {
  await openPayoutForm();
  await enterBankDetails();

  await pressControl('Continue');
  await findText('Step 3 of 3');

  expect(await readCollection('payoutMethods')).toMatchObject([
    { kind: 'bank', accountLast4: '7890', ifsc: 'SBIN0001234', holderName: 'Ravi Kumar' },
  ]);
});

test('invalid bank details are reported in Hindi, and the input is kept', async () => {
  const { errors, payout } = hi;
  await startApp({ user: await createDraftWorker({ ...PROFILE, language: 'hi' }) });
  await pressControl(hi.verification.consent);
  await pressControl(hi.payoutKinds.bank, 'radio');
  await enterText(payout.accountNumber, '001234567890');
  await enterText(payout.repeatAccountNumber, '001234567891');
  await enterText(payout.ifsc, 'SBIN1234');

  await pressControl(hi.common.continue);

  expect(await findErrorTexts(3)).toEqual([
    errors.account_number_mismatch,
    errors.ifsc_format,
    errors.field_required,
  ]);
  expect(screen.getByLabelText(payout.repeatAccountNumber)).toHaveDisplayValue('001234567891');
});

test('correcting the first account number removes the mismatch error', async () => {
  await openPayoutForm();
  await enterBankDetails();
  await enterText('Account number', '001234567899');
  await pressControl('Continue');
  await findText('The two account numbers are different.');

  await enterText('Account number', '001234567890');

  expect(await findErrorTexts(0)).toEqual([]);
});

test('an email address is refused as a UPI ID, in Hindi', async () => {
  await startApp({ user: await createDraftWorker({ ...PROFILE, language: 'hi' }) });
  await pressControl(hi.verification.consent);
  await enterText(hi.payout.upiId, 'ravi@gmail.com');

  await pressControl(hi.common.continue);

  expect(await findErrorTexts()).toEqual([hi.errors.upi_is_email]);
});

test('errors in the bank fields do not block a UPI ID', async () => {
  await openPayoutForm();
  await pressControl('Bank account', 'radio');
  await pressControl('Continue');
  await findErrorTexts(4);

  await pressControl('UPI', 'radio');
  await enterText('UPI ID', '9876543210-2@YBL');
  await pressControl('Continue');
  await findText('Step 3 of 3');

  expect(await readCollection('payoutMethods')).toMatchObject([{ upiId: '9876543210-2@ybl' }]);
});

test('a method that the gateway refuses is reported, and the input is kept', async () => {
  await payoutGateway.configure({ isMethodValid: false });
  await openPayoutForm();
  await enterText('UPI ID', 'ravi@okbank');

  await pressControl('Continue');

  expect(await findErrorTexts()).toEqual([
    'These details could not be verified. Check them and try again.',
  ]);
  expect(screen.getByLabelText('UPI ID')).toHaveDisplayValue('ravi@okbank');
});

test('Back with unsaved input asks first, and Discard opens step 1', async () => {
  await openPayoutForm();
  await enterText('UPI ID', 'ravi@');

  await pressControl('Back');
  await pressControl('Discard');

  expect(await findText('Step 1 of 3')).toBeOnTheScreen();
});

test('cancelling a change keeps the saved method', async () => {
  await startApp({ user: await createApplicant(), url: '/payout-setup' });
  await pressControl('I agree');
  await pressControl('Change payout method');
  await enterText('UPI ID', 'other@');

  await pressControl('Cancel');
  await pressControl('Continue');
  await findText('Step 3 of 3');

  expect(await readCollection('payoutMethods')).toMatchObject([{ upiId: 'ravi@okbank' }]);
});
