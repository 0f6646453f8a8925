import { screen } from '@testing-library/react-native';

import {
  getSmsMessages,
  hashProofCode,
  readById,
  readCollection,
  setGatewayFailure,
} from '@/test/support';
import {
  device,
  enterText,
  findRole,
  findText,
  holdNextRequest,
  loseNextResponse,
  moveDevice,
  pressControl,
  setDeviceSettings,
  setUpApp,
  waitForScreen,
} from '@/test/support/app';

import {
  findDetail,
  findErrorTexts,
  NETWORK_ERROR_TEXT,
  pressHardwareBack,
} from '../screen-helpers';

import { enterLocations, enterTerms, openReviewStep, postTask } from './new-task-flows';
import { startStaffApp } from './staff-flows';

setUpApp();

beforeEach(async () => {
  await startStaffApp();
  await pressControl('New task');
  await enterLocations();
});

describe('points', () => {
  test('coordinates are read from a pasted maps link', async () => {
    await enterText('Drop coordinates', 'https://maps.example/?q=28.6502%2C77.2303');
    await enterTerms();

    const task = await postTask();

    expect(task.drop).toEqual({ lat: 28.6502, lng: 77.2303, label: 'Sadar Bazaar' });
  });

  test('Use my location fills in the position of the phone', async () => {
    moveDevice({ lat: 28.61291234567, lng: 77.22951234567 });

    await pressControl('Pickup: Use my location');

    expect(
      await waitForScreen(() => screen.getByDisplayValue('28.612912, 77.229512')),
    ).toHaveAccessibleName('Pickup coordinates');
  });

  test('Use my location with no permission shows the cause and keeps the input', async () => {
    setDeviceSettings({ locationPermission: 'denied' });

    await pressControl('Pickup: Use my location');

    expect(await findErrorTexts()).toEqual([
      'Could not get your location. Check that location is on and allowed.',
    ]);
    expect(screen.getByLabelText('Pickup coordinates')).toHaveDisplayValue('28.6315, 77.2167');
  });

  test('swapped coordinates and a short link each get their own error', async () => {
    await enterText('Pickup coordinates', '77.2167, 28.6315');
    await enterText('Drop coordinates', 'https://maps.example/abc');

    await pressControl('Continue');

    expect(await findErrorTexts(2)).toEqual([
      'This point is outside the chosen city. Latitude comes first.',
      expect.stringMatching(/^This link has no coordinates/),
    ]);
  });

  test('correcting the city removes the errors of its points', async () => {
    await pressControl('Mumbai', 'radio');
    await pressControl('Continue');
    await findErrorTexts(2);

    await pressControl('Delhi NCR', 'radio');

    expect(await findErrorTexts(0)).toEqual([]);
  });

  test('a queue task ignores an invalid drop that was entered for another type', async () => {
    await enterText('Drop coordinates', 'unknown');
    await pressControl('Wait in a queue', 'radio');
    await enterTerms();

    const task = await postTask();

    expect(task).toMatchObject({ type: 'queue', drop: null });
  });
});

test('custom steps are posted at their points, without a removed one', async () => {
  await enterTerms();
  await pressControl('Add a step');
  await pressControl('Remove step');
  await pressControl('Add a step');
  await enterText('Extra step 1', 'Ring twice');
  await pressControl('Drop', 'radio');
  await pressControl('Add a step');
  await enterText('Extra step 2', 'Ask for order 42');

  const task = await postTask();

  expect(task.steps.map(({ text }) => text)).toEqual([
    'go_to_pickup',
    'Ask for order 42',
    'collect_parcel',
    'go_to_drop',
    'Ring twice',
    'hand_over',
    'take_photo',
  ]);
});

describe('back navigation', () => {
  test.each([
    ['the Back button', () => pressControl('Back')],
    ['the hardware back button', pressHardwareBack],
  ])('%s returns one step at a time and keeps the input', async (_, goBack) => {
    await enterTerms();
    await openReviewStep();

    await goBack();
    expect(await waitForScreen(() => screen.getByLabelText('Pay'))).toHaveDisplayValue('150');
    await goBack();
    expect(await waitForScreen(() => screen.getByLabelText('Drop address'))).toHaveDisplayValue(
      'Sadar Bazaar',
    );
  });

  test('an invalid pay does not block step 1, and is refused again on step 2', async () => {
    await enterTerms();
    await enterText('Pay', '9');
    await pressControl('Back');
    await pressControl('Continue');
    await findText('Step 2 of 3');

    await pressControl('Continue');

    expect(await findErrorTexts()).toEqual(['A task pays ₹10 to ₹10,000.']);
  });

  test('Back from step 1 asks first, and Discard leaves the form', async () => {
    await pressControl('Back');
    await pressControl('Discard');

    expect(await findRole('heading', 'Waiting for you')).toBeOnTheScreen();
  });

  test('Back after posting leaves without a question', async () => {
    await enterTerms();
    await postTask();

    await pressControl('Back');

    expect(await findRole('heading', 'Waiting for you')).toBeOnTheScreen();
  });
});

describe('with code proof', () => {
  beforeEach(async () => {
    await enterTerms();
    await pressControl('Code proof', 'radio');
    await enterText('Recipient’s mobile (optional)', '+91 98765 43210');
  });

  async function losePostResponse() {
    await openReviewStep();
    loseNextResponse('postTask');
    await pressControl('Post task');
    await findRole('alert', NETWORK_ERROR_TEXT);
  }

  test.each([
    ['', 1],
    ['9876543210', 0],
  ])('the recipient "%s" has %i warnings on the review step', async (phone, warningCount) => {
    await enterText('Recipient’s mobile (optional)', phone);

    await openReviewStep();

    expect(screen.queryAllByText(/give them the proof code yourself/)).toHaveLength(warningCount);
  });

  test('a failed SMS is reported, and the code can be copied', async () => {
    await setGatewayFailure('sms.send');
    const task = await postTask();

    await pressControl('Copy Proof code');

    expect(await findText(/^The SMS failed/)).toBeOnTheScreen();
    expect(await readById('taskSecrets', task.id)).toMatchObject({
      proofCodeHash: hashProofCode(task.id, device.clipboardText),
    });
  });

  test('a retry after a lost response posts one task and shows the texted code', async () => {
    await losePostResponse();

    await pressControl('Post task');
    const code = await findDetail('Proof code');

    expect(await readCollection('tasks')).toHaveLength(1);
    expect(await getSmsMessages()).toMatchObject([{ code }]);
  });

  test('going back after a lost response and posting the same values posts one task', async () => {
    await losePostResponse();

    await pressControl('Back');
    await postTask();

    expect(await readCollection('tasks')).toHaveLength(1);
    expect(await getSmsMessages()).toMatchObject([{ code: await findDetail('Proof code') }]);
  });

  test('Back is ignored during the request, so that the code is shown', async () => {
    await openReviewStep();
    const request = holdNextRequest('postTask');
    await pressControl('Post task');
    await findRole('button', 'Post task', { busy: true });

    await pressControl('Back');
    request.release();

    expect(await findDetail('Proof code')).toMatch(/^\d{6}$/);
  });
});
