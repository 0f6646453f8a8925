import { focusManager, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useWorker } from '@/context/worker-session';
import { type Offer, sortOffers } from '@/domain/matching';
import { HOUR_MS } from '@/domain/time';
import { createFirstItemListener, createListListener } from '@/lib/api/listeners';
import { queryOffer, queryOffers } from '@/lib/api/offers';
import { getSkippedTaskIds } from '@/lib/outbox/task-progress';

import type { QueryState } from './query-state';
import { useClockOffsetMs } from './use-clock-offset';
import { useListener } from './use-listener';
import { useOutboxState } from './use-outbox';

// A clock that is weeks behind would overflow the timer, which then fires at once.
const MAX_TIMER_DELAY_MS = HOUR_MS;

/** The server removes an expired offer up to a minute late. This renders once per expiry. */
function useUnexpiredOffers(offers: Offer[]): Offer[] {
  const [nowMs, setNowMs] = useState(Date.now);
  const clockOffsetMs = useClockOffsetMs();
  const getDeviceExpiryMs = (offer: Offer): number => offer.expiresAt.getTime() - clockOffsetMs;
  const unexpiredOffers = offers.filter((offer) => getDeviceExpiryMs(offer) > nowMs);
  const nextExpiryMs = Math.min(...unexpiredOffers.map(getDeviceExpiryMs));

  useEffect(() => {
    if (nextExpiryMs === Infinity) return;
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setTimeout(updateNow, Math.min(nextExpiryMs - Date.now(), MAX_TIMER_DELAY_MS));
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [nextExpiryMs, nowMs]);

  return unexpiredOffers;
}

/** Returns the worker's offers by pay per minute, without those whose skip is still unsent. */
export function useOffers(): QueryState<Offer[]> {
  const offersQuery = useListener(createListListener(queryOffers(useWorker().id)));
  const skippedTaskIds = getSkippedTaskIds(useOutboxState());
  const offers = useUnexpiredOffers(offersQuery.data ?? []).filter(
    ({ taskId }) => !skippedTaskIds.includes(taskId),
  );
  return { ...offersQuery, data: offersQuery.data && sortOffers(offers) };
}

/** `data` is null when the task is not offered to the worker, or has expired. */
export function useOffer(taskId: string): QueryState<Offer | null> {
  const workerId = useWorker().id;
  const offerQuery = useListener(createFirstItemListener(queryOffer(workerId, taskId)));
  const { data: listedOffers } = useQuery<Offer[]>({
    queryKey: queryOffers(workerId).key,
    queryFn: skipToken,
  });
  // Home's copy opens at once, and with no network. A push can name an offer that Home lacks.
  const listedOffer = listedOffers?.find((offer) => offer.taskId === taskId);
  const offer = offerQuery.data === undefined ? listedOffer : offerQuery.data;
  const [unexpiredOffer = null] = useUnexpiredOffers(offer ? [offer] : []);
  return { ...offerQuery, data: offer && unexpiredOffer };
}
