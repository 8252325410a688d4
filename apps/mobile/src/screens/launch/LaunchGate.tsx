import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { RuntimeProvider } from '@/state/RuntimeProvider';
import { NewerDatabaseError } from '@/storage/database';
import { fontAssets } from '@/theme/typography';
import { openRuntime } from '@/workflows/runtime';
import { LaunchErrorScreen, UpdateRequiredScreen } from './FailureScreens';

/** Keeps the splash screen up until the fonts and the stored state have loaded. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const launch = useQuery({
    queryKey: ['runtime'],
    queryFn: () => openRuntime(services),
    staleTime: 'static',
  });
  const isSettled = (areFontsLoaded || fontError !== null) && launch.isFetched;

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  if (launch.error instanceof NewerDatabaseError) return <UpdateRequiredScreen />;
  if (!launch.data) return <LaunchErrorScreen onRetry={() => void launch.refetch()} />;
  return <RuntimeProvider runtime={launch.data}>{children}</RuntimeProvider>;
}
