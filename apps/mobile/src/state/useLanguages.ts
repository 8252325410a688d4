import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from './RuntimeContext';
import { useIsOnline } from './useIsOnline';

/** Queries the ISO 639-1 codes that the server translates. Offline, it waits for a connection. */
export function useLanguages(isEnabled = true): UseQueryResult<string[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['languages'],
    queryFn: async ({ signal }) => (await api.listLanguages({ signal })).languages,
    enabled: useIsOnline() && isEnabled,
    gcTime: Infinity,
  });
}
