import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Most queries are local, and each request handles being offline itself.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
