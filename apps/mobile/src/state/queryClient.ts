import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

/** Passes the error of every failed query and mutation to `reportError`. */
export function createQueryClient(reportError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    mutationCache: new MutationCache({ onError: reportError }),
    // Most queries are local, and each request handles being offline itself.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
