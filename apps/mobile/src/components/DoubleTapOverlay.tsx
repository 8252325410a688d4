import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { DOUBLE_TAP_INTERVAL_MS } from './DoubleTapGuard';

const useOverlayStore = create(() => ({ isActive: false }));

/** For a press that closes its screen: the second tap of a double tap then presses nothing. */
export function ignoreSecondTap(): void {
  useOverlayStore.setState({ isActive: true });
}

/** Covers the whole app for a moment after `ignoreSecondTap`. */
export function DoubleTapOverlay(): ReactNode {
  const { isActive } = useOverlayStore();

  useEffect(() => {
    if (!isActive) return;
    const deactivate = (): void => useOverlayStore.setState({ isActive: false });
    const timer = setTimeout(deactivate, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isActive]);

  return isActive && <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} />;
}
