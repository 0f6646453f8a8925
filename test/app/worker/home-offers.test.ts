import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import {
  CENTER,
  createActiveTask,
  createOnlineWorker,
  createTask,
  pauseTriggers,
  runScheduledJob,
  type TaskOptions,
  waitForTriggers,
} from '@/test/support';
import {
  advanceTime,
  findRole,
  findText,
  getTexts,
  moveToBackground,
  pressControl,
  returnToForeground,
  setAirplaneMode,
  setFirestoreConnected,
  setUpApp,
  shiftClock,
  startApp,
} from '@/test/support/app';

setUpApp();

const EMPTY_TEXT = 'No tasks near you right now.';

function getOfferAmounts() {
  return screen
    .getAllByRole('button', { name: / left$/ })
    .flatMap((card) => getTexts(card).filter((text) => text.startsWith('₹')));
}

async function startWithOffers(...taskOptions: TaskOptions[]) {
  const worker = await createOnlineWorker();
  const tasks = await Promise.all(taskOptions.map(createTask));
  await waitForTriggers();
  await startApp({ user: worker });
  await findText(/ left$/);
  return tasks;
}

test('offers are sorted by pay per minute', async () => {
  await startWithOffers(
    { payPaise: 30_000, estMinutes: 120 },
    { payPaise: 10_000, estMinutes: 10 },
    { payPaise: 40_000, estMinutes: 80 },
  );

  expect(getOfferAmounts()).toEqual(['₹100', '₹400', '₹300']);
});

test('a newly posted task replaces the empty state', async () => {
  await startApp({ user: await createOnlineWorker() });
  await findText(EMPTY_TEXT);

  await createTask();

  expect(await findRole('button', 'Sharma Store, Paharganj')).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
});

test('an offer disappears when another worker accepts it', async () => {
  const otherWorker = await createOnlineWorker();
  const [task] = await startWithOffers({});

  await otherWorker.api.acceptTask({ taskId: task.id });

  expect(await findText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('the countdown follows the clock', async () => {
  const [task] = await startWithOffers({ expiresInMinutes: 10 });

  advanceTime(task.expiresAt.getTime() - Date.now() - 210_000);

  expect(screen.getByText(/^3:\d\d left$/)).toBeOnTheScreen();
});

test('an offer disappears at its expiry, before the server removes it', async () => {
  await startWithOffers(
    { payPaise: 10_000, expiresInMinutes: 10 },
    { payPaise: 20_000, expiresInMinutes: 60 },
  );

  advanceTime(11 * MINUTE_MS);

  expect(getOfferAmounts()).toEqual(['₹200']);
});

test('after a long time in the background, the list is current and has no expired offer', async () => {
  await startWithOffers({ payPaise: 10_000, expiresInMinutes: 30 });
  moveToBackground();
  await setFirestoreConnected(false);
  await createTask({ payPaise: 20_000, expiresInMinutes: 120 });
  shiftClock(45 * MINUTE_MS);
  await runScheduledJob('expireTasks');
  await waitForTriggers();

  returnToForeground();

  expect(screen.queryByText('₹100')).toBeNull();
  await setFirestoreConnected(true);
  await findText('₹200');
  expect(getOfferAmounts()).toEqual(['₹200']);
});

test.each([2, -2])(
  'a phone clock that is off by %i hours shows the true countdown',
  async (hours) => {
    const worker = await createOnlineWorker();
    await createTask({ expiresInMinutes: 25 });
    shiftClock(hours * HOUR_MS);

    await startApp({ user: worker });

    expect(await findText(/^2\d:\d\d left$/)).toBeOnTheScreen();
  },
);

test('with no network, the offers stay under the banner and the toggle is disabled', async () => {
  await startWithOffers({});

  await setAirplaneMode(true);

  expect(await findText('No internet connection')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Online' })).toBeDisabled();
  expect(getOfferAmounts()).toEqual(['₹150']);
});

test('going offline hides the offers', async () => {
  await startWithOffers({});

  await pressControl('Online', 'switch');

  expect(await findText('Go online to see tasks near you.')).toBeOnTheScreen();
  expect(screen.queryByText('₹150')).toBeNull();
});

test('a worker who holds a task sees it instead of offers', async () => {
  const worker = await createOnlineWorker();
  await createTask({ payPaise: 20_000 });
  await pauseTriggers();
  await createActiveTask(worker);

  await startApp({ user: worker });

  expect(await findRole('button', 'Continue task')).toBeOnTheScreen();
  expect(screen.queryByText(/Tasks near you|₹200/)).toBeNull();
});

test('a Devanagari address has the line height that its vowel signs need', async () => {
  await startWithOffers({ pickup: { ...CENTER, label: 'पूर्ति हूँ' } });

  const style = StyleSheet.flatten(screen.getByText('पूर्ति हूँ').props.style);

  expect(style.fontFamily).toMatch(/^Devanagari/);
  expect(style.lineHeight / style.fontSize).toBeGreaterThanOrEqual(1.5);
  expect(style).not.toHaveProperty('letterSpacing');
});
