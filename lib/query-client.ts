import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With no network, a request fails and its error is shown; it is not paused and sent later.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, structuralSharing: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
