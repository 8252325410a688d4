import { useWindowDimensions } from 'react-native';

const MAX_SHORT_SCREEN_HEIGHT = 720;

/** Whether the phone is so short that decoration should shrink to keep the actions in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT;
}
