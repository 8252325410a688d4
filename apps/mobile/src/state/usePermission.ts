import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { PermissionName, PermissionStatus } from '@/services/system';

type Permission = {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  requestPermission: () => void;
  openSettings: () => void;
};

export function usePermission(name: PermissionName): Permission {
  const { permissions, appLifecycle } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: status, refetch } = useQuery({
    queryKey,
    queryFn: () => permissions.getStatus(name),
  });
  const request = useMutation({
    mutationFn: () => permissions.requestPermission(name),
    onSuccess: (newStatus) => queryClient.setQueryData(queryKey, newStatus),
  });

  // The user may have changed the permission in the system settings.
  useEffect(() => appLifecycle.subscribe(() => void refetch()), [appLifecycle, refetch]);

  return {
    status,
    requestPermission: () => request.mutate(),
    // Android also reports an expired one-time grant as denied, and then still shows its prompt.
    openSettings: () =>
      request.mutate(undefined, {
        onSuccess: (newStatus) => newStatus === 'denied' && void permissions.openSettings(),
      }),
  };
}
