import { screen } from '@testing-library/react-native';

import { createApprovedWorker, payoutGateway } from '@/test/support';
import {
  enterText,
  findRole,
  findText,
  pressControl,
  setUpApp,
  startApp,
} from '@/test/support/app';

import { createWithdrawal, enterBankDetails, findDetail, findErrorTexts } from '../screen-helpers';

setUpApp();

async function openPayoutMethod(worker) {
  await startApp({ user: worker, url: '/profile' });
  await pressControl('Payout method');
  await findText('ravi@okbank');
}

test('a saved bank account replaces the current method', async () => {
  await openPayoutMethod(await createApprovedWorker());
  await enterBankDetails();

  await pressControl('Save');

  expect(await findDetail('Account ••7890')).toBe('Ravi Kumar · SBIN0001234');
  expect(screen.queryByText('ravi@okbank')).not.toBeOnTheScreen();
});

test('OK after a save returns to Profile without a question', async () => {
  await openPayoutMethod(await createApprovedWorker());
  await enterBankDetails();
  await pressControl('Save');
  await findRole('heading', 'Saved');

  await pressControl('OK');

  expect(await findText('Your details')).toBeOnTheScreen();
});

test('a method that the gateway refuses leaves the current one in use', async () => {
  await payoutGateway.configure({ isMethodValid: false });
  await openPayoutMethod(await createApprovedWorker());
  await enterText('UPI ID', 'ravi@newbank');

  await pressControl('Save');

  expect(await findErrorTexts()).toEqual([
    'These details could not be verified. Check them and try again.',
  ]);
  expect(await findDetail('Your pay goes to')).toBe('ravi@okbank');
});

test('the method cannot be changed while a withdrawal is open', async () => {
  const worker = await createApprovedWorker();
  await createWithdrawal(worker, 20_000);

  await openPayoutMethod(worker);

  expect(
    screen.getByText('You can change this after your withdrawal is finished.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});
