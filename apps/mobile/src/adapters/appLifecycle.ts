import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/system';

export const appLifecycle: AppLifecycle = {
  // iOS reports `inactive` under a permission prompt, while the app is still on the screen.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
