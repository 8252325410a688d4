import { useWindowDimensions } from 'react-native';

const MAX_SHORT_SCREEN_HEIGHT = 720;

/** Whether the phone is so short, for its text size, that decoration should shrink to keep the actions in view. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale <= MAX_SHORT_SCREEN_HEIGHT;
}
