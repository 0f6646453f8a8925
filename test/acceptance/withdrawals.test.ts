import { screen } from '@testing-library/react-native';

import {
  addBalance,
  createApprovedWorker,
  createReviewer,
  payoutGateway,
  readById,
  readCollection,
} from '@/test/support';
import {
  completeDeliverySteps,
  enterProofCode,
  enterText,
  findRole,
  findText,
  pressControl,
  readSmsCode,
  setUpApp,
  signIn,
  startApp,
  switchDevice,
  waitForScreen,
} from '@/test/support/app';

setUpApp();

async function enterWithdrawal(amount: string) {
  await pressControl('Wallet', 'tab');
  await pressControl('Withdraw');
  await enterText('Amount', amount);
  await pressControl('Continue');
}

async function postCodeTask(recipientPhone: string) {
  await pressControl('New task');
  await enterText('Pickup address', 'Sharma Store, Paharganj');
  await enterText('Pickup coordinates', '28.6448, 77.2167');
  await enterText('Drop address', 'Sadar Bazaar, Gate 2');
  await enterText('Drop coordinates', '28.6580, 77.2120');
  await pressControl('Continue');
  await enterText('Pay', '180');
  await enterText('Estimated minutes', '25');
  await pressControl('Code proof', 'radio');
  await enterText('Recipient’s mobile (optional)', recipientPhone);
  await pressControl('Continue');
  await pressControl('Post task');
  await findRole('heading', 'Task posted');
}

test('a withdrawal from a balance of ₹90 is blocked with "Minimum ₹100"', async () => {
  const worker = await createApprovedWorker();
  await addBalance(worker, 9_000);
  await startApp({ user: worker });

  await enterWithdrawal('90');

  expect(await findRole('alert', 'Minimum ₹100')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('a withdrawal that the provider fails shows the reason, and the balance is restored', async () => {
  const worker = await createApprovedWorker();
  await addBalance(worker, 50_000);
  await payoutGateway.configure({ outcome: 'failed', failureReason: 'Account closed' });
  await startApp({ user: worker });

  await enterWithdrawal('500');
  await pressControl('Confirm');

  expect(await findRole('heading', 'Withdrawal failed')).toBeOnTheScreen();
  expect(screen.getByText('Account closed')).toBeOnTheScreen();
  await pressControl('Back to wallet');
  await pressControl('Home', 'tab');
  await waitForScreen(() =>
    expect(screen.getByRole('button', { name: 'Balance' })).toHaveTextContent('Balance₹500'),
  );
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 50_000 });
});

test('a posted task is accepted, proved and withdrawn by a worker who signs in, and is paid', async () => {
  const worker = await createApprovedWorker();
  const reviewer = await createReviewer();
  await startApp();
  await signIn(reviewer.phone);
  await postCodeTask('9876543210');
  await switchDevice();
  await startApp();

  await signIn(worker.phone);
  await pressControl('Online', 'switch');
  await pressControl('₹180');
  await pressControl('Accept');
  await completeDeliverySteps();
  await enterProofCode(await readSmsCode('9876543210'));
  await findText('You earned ₹180');
  await enterWithdrawal('180');
  await pressControl('Confirm');

  expect(await findRole('heading', '₹180 paid')).toBeOnTheScreen();
  expect(await readCollection('withdrawals')).toMatchObject([
    { amountPaise: 18_000, status: 'paid' },
  ]);
  expect(await payoutGateway.getPayments()).toHaveLength(1);
  expect(await readById('wallets', worker.id)).toMatchObject({ balancePaise: 0 });
});
