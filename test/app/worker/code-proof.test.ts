import { screen, within } from '@testing-library/react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import {
  createApprovedWorker,
  createTask,
  createTaskAwaitingProof,
  PROOF_CODE,
  readCollection,
} from '@/test/support';
import {
  enterProofCode,
  findRole,
  findText,
  getRequestCount,
  holdNextRequest,
  loseNextResponse,
  pressControl,
  restartApp,
  setAirplaneMode,
  setDeviceSettings,
  setUpApp,
  startApp,
} from '@/test/support/app';

import { startOnProofStep, waitForEmptyOutbox } from './task-screens';

// The library's mock renders a plain `View`, which a query cannot tell from any other.
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardStickyView: 'KeyboardStickyView',
}));

setUpApp();

const SAVED_TEXT = /The code is saved but not checked yet/;

test('the right code completes the task, and the offers return', async () => {
  await createTask({ payPaise: 20_000 });
  await startOnProofStep('code');

  await enterProofCode('४७५ ९३९');

  expect(await findText('You earned ₹150')).toBeOnTheScreen();
  expect(await findRole('button', '₹200')).toBeOnTheScreen();
});

test('an incomplete code uses no attempt', async () => {
  await startOnProofStep('code');

  await enterProofCode('4759');

  expect(await findRole('alert', 'Enter all 6 digits of the code.')).toBeOnTheScreen();
  expect(getRequestCount('submitProof')).toBe(0);
});

test('a wrong code shows the remaining attempts and clears the field', async () => {
  await startOnProofStep('code');

  await enterProofCode('111111');

  expect(await findRole('alert', 'Wrong code. Tries left: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Recipient’s code')).toHaveDisplayValue('');
});

test('the remaining attempts are still shown after a restart', async () => {
  await startOnProofStep('code');
  await enterProofCode('111111');
  await findText('Wrong code. Tries left: 2');

  await restartApp({ url: '/tasks/active' });

  expect(await findText('Wrong code. Tries left: 2')).toBeOnTheScreen();
});

test('no second code can be entered while one is being checked', async () => {
  await startOnProofStep('code');
  holdNextRequest('submitProof');

  await enterProofCode('111111');

  expect(await findText('Checking the code…')).toBeOnTheScreen();
  expect(screen.queryByText('Submit code')).toBeNull();
});

test('a wrong code whose response is lost uses one attempt', async () => {
  await startOnProofStep('code');
  loseNextResponse('submitProof');

  await enterProofCode('111111');

  expect(await findText('Wrong code. Tries left: 2')).toBeOnTheScreen();
  expect(getRequestCount('submitProof')).toBe(2);
});

test('a right code whose response is lost pays once', async () => {
  await startOnProofStep('code');
  loseNextResponse('submitProof');

  await enterProofCode(PROOF_CODE);
  await waitForEmptyOutbox();

  expect(getRequestCount('submitProof')).toBe(2);
  expect(screen.queryByText('An update was not accepted')).toBeNull();
  expect(await readCollection('ledgerEntries')).toMatchObject([{ amountPaise: 15_000 }]);
});

test('a code that is entered with no network is saved, and pays on reconnect', async () => {
  await startOnProofStep('code');
  await setAirplaneMode(true);
  await enterProofCode(PROOF_CODE);
  await findText(SAVED_TEXT);

  await setAirplaneMode(false);

  expect(await findText('You earned ₹150')).toBeOnTheScreen();
});

test('a saved code that proves wrong is reported on Home, and can be corrected', async () => {
  await startOnProofStep('code');
  await setAirplaneMode(true);
  await enterProofCode('111111');
  await findText(SAVED_TEXT);
  await pressControl('Back');

  await setAirplaneMode(false);
  await findText('Wrong code. Tries left: 2');
  await pressControl('Continue task');
  await enterProofCode(PROOF_CODE);

  expect(await findText('You earned ₹150')).toBeOnTheScreen();
});

test('a code completes the task with location switched off', async () => {
  setDeviceSettings({ isLocationEnabled: false });
  await startOnProofStep('code');

  await enterProofCode(PROOF_CODE);

  expect(await findText('You earned ₹150')).toBeOnTheScreen();
});

test('a suspended worker can finish the task in hand', async () => {
  const worker = await createApprovedWorker({ status: 'suspended' });
  await createTaskAwaitingProof(worker, { proofType: 'code' });
  await startApp({ user: worker });

  await pressControl('Continue task');
  await enterProofCode(PROOF_CODE);

  expect(await findText('You earned ₹150')).toBeOnTheScreen();
});

test('the code field and its button are in the view that stays above the keyboard', async () => {
  await startOnProofStep('code');

  const footer = within(screen.UNSAFE_getByType(KeyboardStickyView));

  expect(footer.getByLabelText('Recipient’s code')).toBeOnTheScreen();
  expect(footer.getByRole('button', { name: 'Submit code' })).toBeOnTheScreen();
});
