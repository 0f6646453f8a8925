import { hi } from '@/locales/hi';
import { createApprovedWorker, readById } from '@/test/support';
import {
  findRole,
  findText,
  getTexts,
  pressControl,
  restartApp,
  setAirplaneMode,
  setUpApp,
  startApp,
  waitForScreen,
} from '@/test/support/app';

import { findErrorTexts } from '../screen-helpers';

setUpApp();

async function openProfile() {
  const worker = await createApprovedWorker({ phone: '9876543210', skills: ['delivery'] });
  await startApp({ user: worker });
  await pressControl('Profile', 'tab');
  return worker;
}

test('Profile shows the details and the status of the worker', async () => {
  await openProfile();

  await findText('Your details');

  expect(getTexts()).toEqual(
    expect.arrayContaining([
      'Ravi Kumar',
      '+91 98765 43210',
      'Approved',
      '12 April 1995',
      'Delhi NCR',
      'Bicycle',
      'Delivery',
    ]),
  );
});

test('changed work details are saved and shown on Profile', async () => {
  const worker = await openProfile();
  await pressControl('Skills, vehicle and city');
  await pressControl('Jaipur', 'radio');
  await pressControl('Take photos', 'checkbox');
  await pressControl('Two-wheeler', 'radio');

  await pressControl('Save');
  await findText('Delivery, Take photos');

  expect(await readById('workers', worker.id)).toMatchObject({
    city: 'jaipur',
    skills: ['delivery', 'photo'],
    vehicle: 'two_wheeler',
  });
});

test('work details with no skill are refused', async () => {
  await openProfile();
  await pressControl('Skills, vehicle and city');
  await pressControl('Delivery', 'checkbox');

  await pressControl('Save');

  expect(await findErrorTexts()).toEqual(['Choose at least one type of task.']);
});

test('a chosen language applies at once and is saved to the profile', async () => {
  const worker = await openProfile();

  await pressControl('हिं', 'radio');

  expect(await findRole('tab', hi.tabs.wallet)).toBeOnTheScreen();
  await waitForScreen(async () =>
    expect(await readById('workers', worker.id)).toMatchObject({ language: 'hi' }),
  );
});

test('a language that is chosen with no network is saved after a restart and a reconnect', async () => {
  const worker = await openProfile();
  await setAirplaneMode(true);
  await pressControl('हिं', 'radio');
  await findRole('tab', hi.tabs.wallet);

  await restartApp();
  await findRole('tab', hi.tabs.wallet);
  await setAirplaneMode(false);

  await waitForScreen(async () =>
    expect(await readById('workers', worker.id)).toMatchObject({ language: 'hi' }),
  );
});

test('a phone with no chosen language adopts the language of the profile', async () => {
  await startApp({ user: await createApprovedWorker({ language: 'hi' }) });

  expect(await findRole('tab', hi.tabs.wallet)).toBeOnTheScreen();
});
