import { screen } from '@testing-library/react-native';
import { getFirestore } from 'firebase-admin/firestore';

import { OfferCard } from '@/components/tasks/offer-card';
import { matchOffer, type Offer } from '@/domain/matching';
import { SECOND_MS } from '@/domain/time';
import { getOffersCollection } from '@/functions/src/firestore';
import { buildTask, createOnlineWorker, pauseTriggers, readById } from '@/test/support';
import { advanceTime, findText, setUpApp, startApp, waitForTextRemoval } from '@/test/support/app';

const OFFER_COUNT = 200;
const COUNTDOWN = / left$/;

// `type` is the function that `memo` wraps, so each call is one render of one card.
const renderCard = jest.spyOn(OfferCard as typeof OfferCard & { type(props): null }, 'type');

setUpApp();

function getRenderedTaskIds() {
  return renderCard.mock.calls.map(([{ offer }]) => offer.taskId);
}

/** Opens Home with offers that have no tasks, so the reconcilers stay paused. */
async function openHomeWithOffers() {
  const user = await createOnlineWorker();
  const worker = await readById('workers', user.id);
  const offers = getOffersCollection(worker.id);
  const batch = getFirestore().batch();
  for (let index = 0; index < OFFER_COUNT; index++) {
    const task = buildTask({
      id: `task-${index}`,
      payPaise: 50_000 - 100 * index,
      expiresInMinutes: 30,
    });
    batch.create(
      offers.doc(task.id),
      matchOffer({ worker, task, hasSkipped: false, now: new Date() }) as Offer,
    );
  }
  await pauseTriggers();
  await batch.commit();
  renderCard.mockClear();
  await startApp({ user });
  await findText('₹500');
  return offers;
}

test('Home with 200 offers first renders only the top ten cards, once each', async () => {
  await openHomeWithOffers();

  expect(getRenderedTaskIds()).toEqual(Array.from({ length: 10 }, (_, index) => `task-${index}`));
});

test('a countdown tick renders no card again', async () => {
  await openHomeWithOffers();
  const [countdown] = screen.getAllByText(COUNTDOWN);
  const previousText = countdown.props.children;
  renderCard.mockClear();

  advanceTime(SECOND_MS);

  expect(countdown).not.toHaveTextContent(previousText);
  expect(getRenderedTaskIds()).toEqual([]);
});

test('one changed offer renders one card', async () => {
  const offers = await openHomeWithOffers();
  renderCard.mockClear();

  await offers.doc('task-3').update({ distanceKm: 3.4 });
  await findText('approx. 3.4 km');

  expect(getRenderedTaskIds()).toEqual(['task-3']);
});

test('a removed offer renders only the card that enters the window', async () => {
  const offers = await openHomeWithOffers();
  renderCard.mockClear();

  await offers.doc('task-0').delete();
  await waitForTextRemoval('₹500');

  expect(getRenderedTaskIds()).toEqual(['task-10']);
});
