import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import type { AppRuntime } from '@/workflows/appRuntime';
import { startBackgroundWork } from '@/workflows/runtime';
import { invalidateDatabaseQueries } from './databaseQueries';
import { RuntimeContext } from './RuntimeContext';

type RuntimeProviderProps = { runtime: AppRuntime; children: ReactNode };

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      runtime.database.subscribeToWrites(
        (scope) => void invalidateDatabaseQueries(queryClient, scope),
      ),
    [runtime, queryClient],
  );
  useEffect(() => startBackgroundWork(runtime), [runtime]);

  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}
