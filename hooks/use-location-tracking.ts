import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsConnected } from '@/context/network';
import { useServices } from '@/context/services';
import { useWorker } from '@/context/worker-session';
import type { Coordinates } from '@/domain/geo';
import { SECOND_MS } from '@/domain/time';
import { fetchIsOnline, storeLocation } from '@/lib/api/workers';
import { requestPosition } from '@/lib/location';

import { CLOCK_OFFSET_QUERY_KEY } from './use-clock-offset';
import { canReadLocation, useLocationAccess } from './use-location-access';

const UPDATE_INTERVAL_MS = 60 * SECOND_MS;
const UPDATE_DISTANCE_METERS = 200;

function useStorePosition(): (position: Coordinates) => void {
  const { firestore } = useServices().firebase;
  const worker = useWorker();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(position: Coordinates) {
      // At startup, `worker` comes from the phone's cache and can predate being set offline.
      if (!(await fetchIsOnline(firestore, worker.id))) return;
      const clockOffsetMs = await storeLocation(firestore, worker, position);
      queryClient.setQueryData(CLOCK_OFFSET_QUERY_KEY, clockOffsetMs);
    },
  }).mutate;
}

function useIsTracking(): boolean {
  const { online } = useWorker();
  const isConnected = useIsConnected();
  const locationAccess = useLocationAccess();
  return online && isConnected && canReadLocation(locationAccess);
}

/** Stores an online worker's location every 60 s. Returns the error of the last attempt, or null. */
export function usePeriodicLocation(): Error | null {
  const { location } = useServices();
  const isTracking = useIsTracking();
  const storePosition = useStorePosition();

  const { error } = useQuery({
    queryKey: ['position'],
    enabled: isTracking,
    refetchInterval: UPDATE_INTERVAL_MS,
    async queryFn({ signal }) {
      const position = await requestPosition(location);
      if (!signal.aborted) storePosition(position);
      return position;
    },
  });
  return isTracking ? error : null;
}

/** Stores an online worker's location every 60 s and after 200 m, while the app is in use. */
export function useLocationTracking(): void {
  const { location } = useServices();
  const isTracking = useIsTracking();
  const storePosition = useStorePosition();
  usePeriodicLocation();

  useEffect(() => {
    if (!isTracking) return;
    const subscription = location
      .watchPosition(UPDATE_DISTANCE_METERS, (position) => storePosition(position))
      // The periodic request fails for the same cause, and Home shows its error.
      .catch(() => null);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isTracking, location, storePosition]);
}
