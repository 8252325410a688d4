import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '@/components/toast/toastStore';
import { i18n } from '@/i18n/i18n';
import { useRuntime } from '@/state/RuntimeContext';
import { importShares, type ShareDestination, type ShareProblems } from '@/workflows/importShares';
import type { StackRoutes } from './routes';

function showProblems({ unsupportedCount, failedCount }: ShareProblems): void {
  const messages = [
    failedCount > 0 && i18n.t('capture.importFailed', { count: failedCount }),
    unsupportedCount > 0 && i18n.t('capture.share.unsupported', { count: unsupportedCount }),
  ].filter(Boolean);
  if (messages.length > 0) showToast({ type: 'error', message: messages.join(' ') });
}

/**
 * Imports the share that launched the app and each later one, once `navigation` is ready. A share's
 * screen opens above the current one, so that an open form keeps its input.
 */
export function useIncomingShares(navigation: NavigationContainerRef<StackRoutes> | null): void {
  const runtime = useRuntime();

  useEffect(() => {
    if (!navigation) return;

    const openDestination = (destination: ShareDestination): void => {
      if (destination.type === 'batch') navigation.navigate('BatchReview');
      else navigation.dispatch(StackActions.push('Result', { captureId: destination.captureId }));
    };

    function receiveShares(): void {
      importShares(runtime, openDestination).then(showProblems, (error: unknown) => {
        runtime.reportError(error);
        showToast({ type: 'error', message: i18n.t('capture.share.failed') });
      });
    }

    receiveShares();
    return runtime.services.incomingShares.subscribe(receiveShares);
  }, [navigation, runtime]);
}
