import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { addAirports } from '@/domain/fields/editing';
import { listUnresolvedAirportCodes } from '@/domain/fields/flight';
import { useRuntime } from '@/state/RuntimeContext';
import { useIsOnline } from '@/state/useIsOnline';
import { useCard, useCardEditor } from './CardContext';

/** Asks the server for an edited route's airports. Until it answers, the card flags their zones. */
export function useAirportLookup(): void {
  const { api } = useRuntime();
  const { saveChanges } = useCardEditor();
  const isOnline = useIsOnline();
  const codes = useCard(listUnresolvedAirportCodes) ?? [];
  const { data } = useQuery({
    queryKey: ['airports', codes],
    queryFn: ({ signal }) => api.findAirports({ codes }, { signal }),
    enabled: isOnline && codes.length > 0,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (data) saveChanges((capture) => addAirports(capture, data.airports));
  }, [data, saveChanges]);
}
