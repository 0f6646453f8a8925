import { skipToken, useQuery } from '@tanstack/react-query';

export const CLOCK_OFFSET_QUERY_KEY = ['clockOffsetMs'];

/** Returns the server's time minus the phone's, as measured by the last location update. */
export function useClockOffsetMs(): number {
  return useQuery<number>({ queryKey: CLOCK_OFFSET_QUERY_KEY, queryFn: skipToken }).data ?? 0;
}
