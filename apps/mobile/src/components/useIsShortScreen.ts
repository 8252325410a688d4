import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MAX_SHORT_SCREEN_HEIGHT = 720;

/** Whether the phone is so short that decoration should shrink to keep the actions in view. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height <= MAX_SHORT_SCREEN_HEIGHT;
}
