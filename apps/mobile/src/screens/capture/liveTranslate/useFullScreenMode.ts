import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Keeps the screen awake, and calls `onClose` for Android's back button. */
export function useFullScreenMode(onClose: () => void): void {
  const { backButton, keepScreenAwake } = useServices();
  useFocusEffect(keepScreenAwake);
  useFocusEffect(useCallback(() => backButton.subscribe(onClose), [backButton, onClose]));
}
