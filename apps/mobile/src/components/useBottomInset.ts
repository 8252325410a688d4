import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

/** Returns the space to leave below the lowest control, also on a phone without a home bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}
