import { screen } from '@testing-library/react-native';

import { hi } from '@/locales/hi';
import { hinglish } from '@/locales/hinglish';
import { createDraftWorker, readById } from '@/test/support';
import {
  enterText,
  findText,
  pickDate,
  pressControl,
  setUpApp,
  startApp,
  waitForTextRemoval,
  waitForScreen,
} from '@/test/support/app';

import { findErrorTexts } from '../screen-helpers';

import { PROFILE } from './onboarding-flows';

setUpApp();

test('Continue saves the profile and opens step 2', async () => {
  const worker = await createDraftWorker();
  await startApp({ user: worker });
  await enterText('Full name', '  काव्य   शर्मा ');
  await pickDate('Date of birth', '1998-02-28');
  await pressControl('Pune', 'radio');
  await pressControl('Delivery', 'checkbox');
  await pressControl('Wait in a queue', 'checkbox');
  await pressControl('Bicycle', 'radio');

  await pressControl('Continue');
  await findText('Step 2 of 3');

  expect(await readById('workers', worker.id)).toMatchObject({
    name: 'काव्य शर्मा',
    dob: '1998-02-28',
    city: 'pune',
    skills: ['delivery', 'queue'],
    vehicle: 'bicycle',
  });
});

test('an empty form shows the error of each required field in Hinglish', async () => {
  const { errors, common, profile } = hinglish;
  await startApp({ user: await createDraftWorker({ language: 'hinglish' }) });
  await findText(profile.setupTitle);

  await pressControl(common.continue);

  expect(await findErrorTexts(4)).toEqual([
    errors.field_required,
    errors.field_required,
    errors.choice_required,
    errors.skills_required,
  ]);
  expect(await findText(common.fixFields)).toBeOnTheScreen();
});

test('an invalid name and age are reported in Hindi, and the input is kept', async () => {
  await startApp({ user: await createDraftWorker({ language: 'hi' }) });
  await enterText(hi.profile.name, 'Ravi 123');
  await pickDate(hi.profile.dob, `${new Date().getFullYear() - 16}-01-01`);
  await pressControl('मुंबई', 'radio');
  await pressControl(hi.taskTypes.delivery, 'checkbox');

  await pressControl(hi.common.continue);

  expect(await findErrorTexts(2)).toEqual([hi.errors.name_characters, hi.errors.under_age]);
  expect(screen.getByLabelText(hi.profile.name)).toHaveDisplayValue('Ravi 123');
  expect(screen.getByRole('radio', { name: 'मुंबई' })).toBeChecked();
});

test('the error summary disappears once the last field is corrected', async () => {
  await startApp({ user: await createDraftWorker({ ...PROFILE, name: null }) });
  await pressControl('Continue');
  await findText('Fix the fields marked in red.');

  await enterText('Full name', 'Ravi Kumar');
  await waitForTextRemoval('Fix the fields marked in red.');

  expect(await findErrorTexts(0)).toEqual([]);
});

test('changing the language translates a visible error and keeps the input', async () => {
  await startApp({ user: await createDraftWorker({ ...PROFILE, name: null }) });
  await enterText('Full name', 'Ravi 123');
  await pressControl('Continue');
  await findErrorTexts();

  await pressControl('हिं', 'radio');

  expect(await waitForScreen(() => screen.getByLabelText(hi.profile.name))).toHaveDisplayValue(
    'Ravi 123',
  );
  expect(await findErrorTexts()).toEqual([hi.errors.name_characters]);
});
